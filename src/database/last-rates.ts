import { sql } from 'kysely';

import type { Database } from './database';

/** Maps a currency code to its default rateToBase. */
export type LastRates = Record<string, string>;

export async function getLastRates(database: Database): Promise<LastRates> {
  const rows = await database.selectFrom('lastRates').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.currency, row.rateToBase]));
}

export async function setLastRate(
  database: Database,
  currency: string,
  rateToBase: string,
): Promise<void> {
  await database
    .insertInto('lastRates')
    .values({ currency, rateToBase })
    .onConflict((conflict) => conflict.column('currency').doUpdateSet({ rateToBase }))
    .execute();
}

/**
 * Copies the rate that the owner saved on the latest-dated transaction in currency. Does nothing
 * for the base currency, or when there is no such transaction.
 */
export async function refreshLastRate(database: Database, currency: string): Promise<void> {
  const latestTransaction = await database
    .selectFrom('transactions')
    .select('rateToBase')
    .where('currency', '=', sql<string>`nullif(${currency}, (SELECT baseCurrency FROM settings))`)
    .where('isRateInherited', '=', 0)
    .orderBy(sql`unixepoch(occurredAt)`, 'desc')
    .orderBy('rowid', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latestTransaction) await setLastRate(database, currency, latestTransaction.rateToBase);
}

export async function clearLastRates(database: Database): Promise<void> {
  await database.deleteFrom('lastRates').execute();
}
