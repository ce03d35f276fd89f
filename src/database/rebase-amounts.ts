import { sql } from 'kysely';

import { multiplyRates } from '@/lib/money/conversion';
import {
  type BaseCurrencyChange,
  rebaseAmount,
  type RebasedAmount,
  rebaseLimit,
  type SourceAmount,
} from '@/lib/money/rebase-amount';

import type { Database } from './database';
import { clearLastRates, getLastRates, setLastRate } from './last-rates';

// The JavaScript thread is free between batches, so this bounds the longest UI stall.
const BATCH_SIZE = 500;

/** True when the amount or rate of any record depends on the base currency. */
export async function hasStoredAmounts(database: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM transactions
    UNION ALL SELECT 1 FROM budgets
    UNION ALL SELECT 1 FROM recurrenceRules
    LIMIT 1
  `.execute(database);
  return rows.length > 0;
}

/** Returns the amount of the transaction with the largest baseAmountMinor outside a currency. */
export function findLargestAmount(
  database: Database,
  excludedCurrency: string,
): Promise<SourceAmount | undefined> {
  return database
    .selectFrom('transactions')
    .select(['amountMinor', 'currency', 'rateToBase'])
    .where('currency', '!=', excludedCurrency)
    .orderBy('baseAmountMinor', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * Converts every transaction, budget revision and last rate. database must be an open database
 * transaction: a result above MAX_BASE_AMOUNT_MINOR fails a CHECK constraint partway through.
 */
export async function rebaseStoredAmounts(
  database: Database,
  change: BaseCurrencyChange,
): Promise<void> {
  await rebaseTransactions(database, change);
  await rebaseBudgetRevisions(database, change);
  await rebaseLastRates(database, change);
}

async function rebaseTransactions(database: Database, change: BaseCurrencyChange): Promise<void> {
  // Amounts repeat, and decimal arithmetic is the largest JavaScript cost of a row.
  const resultCache = new Map<string, RebasedAmount>();
  let previousRowid = 0;
  while (true) {
    const rows = await database
      .selectFrom('transactions')
      .select(['rowid', 'amountMinor', 'currency', 'rateToBase'])
      .where('rowid', '>', previousRowid)
      .orderBy('rowid')
      .limit(BATCH_SIZE)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) return;

    const updates = rows.map((row) => {
      const cacheKey = `${row.amountMinor} ${row.currency} ${row.rateToBase}`;
      const result = resultCache.get(cacheKey) ?? rebaseAmount(row, change);
      resultCache.set(cacheKey, result);
      return [row.rowid, result.rateToBase, result.baseAmountMinor];
    });
    await sql`
      UPDATE transactions SET rateToBase = value ->> 1, baseAmountMinor = value ->> 2
      FROM json_each(${JSON.stringify(updates)})
      WHERE transactions.rowid = value ->> 0
    `.execute(database);
    previousRowid = lastRow.rowid;
  }
}

async function rebaseBudgetRevisions(
  database: Database,
  change: BaseCurrencyChange,
): Promise<void> {
  const revisions = await database
    .selectFrom('budgetRevisions')
    .select(['id', 'limitMinor'])
    .execute();
  for (const { id, limitMinor } of revisions) {
    await database
      .updateTable('budgetRevisions')
      .set({ limitMinor: rebaseLimit(limitMinor, change) })
      .where('id', '=', id)
      .execute();
  }
}

async function rebaseLastRates(database: Database, change: BaseCurrencyChange): Promise<void> {
  // Recurrence rules in previousCurrency read its rate from lastRates from now on.
  const previousRates = { ...(await getLastRates(database)), [change.previousCurrency]: '1' };
  await clearLastRates(database);
  for (const [currency, rateToBase] of Object.entries(previousRates)) {
    if (currency === change.baseCurrency) continue;
    await setLastRate(database, currency, multiplyRates(rateToBase, change.rate));
  }
}
