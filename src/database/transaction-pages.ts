import { sql } from 'kysely';

import type { Database } from './database';
import { filterTransactions, type TransactionFilter } from './transaction-filter';
import { readTransactions, type Transaction } from './transaction-queries';

const DEFAULT_PAGE_SIZE = 50;

/** The sort key of the previous page's last row. That row does not have to exist any more. */
export type PageCursor = Pick<Transaction, 'localDate' | 'occurredAt' | 'rowid'>;

export interface PageOptions {
  includeArchived?: boolean;
  /** null or omitted for the first page. */
  cursor?: PageCursor | null;
  pageSize?: number;
}

export interface TransactionPage {
  transactions: Transaction[];
  /** null on the last page. */
  nextCursor: PageCursor | null;
}

/** Returns the matching transactions after cursor, ordered by local date and time, newest first. */
export async function getTransactionPage(
  database: Database,
  filter: TransactionFilter,
  { includeArchived = false, cursor, pageSize = DEFAULT_PAGE_SIZE }: PageOptions = {},
): Promise<TransactionPage> {
  // SQLite seeks by one upper bound only, so the range must end at the cursor too.
  const range = filter.range && cursor ? { ...filter.range, end: cursor.localDate } : filter.range;
  let query = filterTransactions(database, { ...filter, range })
    .orderBy('localDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .orderBy('transactions.rowid', 'desc')
    // The extra row shows whether another page follows.
    .limit(pageSize + 1);
  if (!includeArchived) query = query.where('archived', '=', 0);
  if (cursor) {
    query = query.where(sql<boolean>`(localDate, occurredAt, transactions.rowid)
      < (${cursor.localDate}, ${cursor.occurredAt}, ${cursor.rowid})`);
  }

  const rows = await readTransactions(query);
  const transactions = rows.slice(0, pageSize);
  const lastRow = transactions.at(-1);
  if (!lastRow || rows.length <= pageSize) return { transactions, nextCursor: null };
  const { localDate, occurredAt, rowid } = lastRow;
  return { transactions, nextCursor: { localDate, occurredAt, rowid } };
}
