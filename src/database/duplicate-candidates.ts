import { sql } from 'kysely';

import type { Database } from './database';
import type { Transaction } from './transaction-queries';

export type TransactionContent = Pick<
  Transaction,
  'occurredAt' | 'type' | 'amountMinor' | 'currency' | 'note' | 'categoryName'
>;

// CROSS JOIN makes the list the outer loop, so the cost does not depend on the table's size.

/** Returns the transactions at any of localDateTimes, which are distinct YYYY-MM-DDTHH:mm:ss values. */
export async function listTransactionsAtTimes(
  database: Database,
  localDateTimes: readonly string[],
): Promise<(TransactionContent & { rowid: number })[]> {
  // "~" sorts after the sign of every UTC offset.
  const { rows } = await sql<TransactionContent & { rowid: number }>`
    SELECT transactions.rowid, occurredAt, transactions.type, amountMinor, currency, note,
      categories.name AS categoryName
    FROM json_each(${JSON.stringify(localDateTimes)})
    CROSS JOIN transactions
      ON localDate = substr(value, 1, 10) AND occurredAt BETWEEN value AND value || '~'
    CROSS JOIN categories ON categories.id = categoryId
  `.execute(database);
  return rows;
}

/** Returns the transactions that have any of importKeys, which are distinct. */
export async function listTransactionsByImportKey(
  database: Database,
  importKeys: readonly string[],
): Promise<{ rowid: number; importKey: string }[]> {
  const { rows } = await sql<{ rowid: number; importKey: string }>`
    SELECT transactions.rowid, importKey
    FROM json_each(${JSON.stringify(importKeys)}) CROSS JOIN transactions ON importKey = value
  `.execute(database);
  return rows;
}
