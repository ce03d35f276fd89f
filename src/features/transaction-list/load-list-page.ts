import type { Database } from '@/database/database';
import type { TransactionFilter } from '@/database/transaction-filter';
import {
  getTransactionPage,
  type PageOptions,
  type TransactionPage,
} from '@/database/transaction-pages';
import {
  type DayBalances,
  getDayBalances,
  getListSummary,
  type ListSummary,
} from '@/database/transaction-totals';

export interface ListPage extends TransactionPage {
  /** For whole days, including their archived transactions and those on other pages. */
  dayBalances: DayBalances;
  /** Covers every match. It is null on every page but the first. */
  summary: ListSummary | null;
}

/** Reads everything that a list needs to show one more page. */
export async function loadListPage(
  database: Database,
  filter: TransactionFilter,
  options: PageOptions = {},
): Promise<ListPage> {
  const summary = options.cursor ? null : await getListSummary(database, filter);
  if (summary?.transactionCount === 0) {
    return { transactions: [], nextCursor: null, dayBalances: {}, summary };
  }
  const page = await getTransactionPage(database, filter, options);
  const dates = new Set(page.transactions.map(({ localDate }) => localDate));
  return { ...page, dayBalances: await getDayBalances(database, filter, [...dates]), summary };
}
