import type { Transaction } from '@/database/transaction-queries';
import type { DayBalances } from '@/database/transaction-totals';
import type { LocalDate } from '@/lib/dates/local-date';

import type { ListPage } from './load-list-page';

export type ListItem =
  | { kind: 'day'; key: string; date: LocalDate; balanceMinor: number }
  | {
      kind: 'transaction';
      key: string;
      transaction: Transaction;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens pages into rows with one heading for each day, also when a day spans pages. */
export function createListItems(pages: readonly ListPage[]): ListItem[] {
  const transactions = pages.flatMap((page) => page.transactions);
  const dayBalances: DayBalances = Object.assign({}, ...pages.map((page) => page.dayBalances));

  return transactions.flatMap((transaction, index): ListItem[] => {
    const date = transaction.localDate;
    const isFirst = transactions[index - 1]?.localDate !== date;
    const isLast = transactions[index + 1]?.localDate !== date;
    const row: ListItem = {
      kind: 'transaction',
      key: transaction.id,
      transaction,
      isFirst,
      isLast,
    };
    if (!isFirst) return [row];
    return [{ kind: 'day', key: date, date, balanceMinor: dayBalances[date] ?? 0 }, row];
  });
}
