import { sql } from 'kysely';

import type { LocalDate } from '@/lib/dates/local-date';

import type { Database } from './database';
import { filterTransactions, type TransactionFilter } from './transaction-filter';

/** Amounts are in base-currency minor units. */
export interface Totals {
  incomeMinor: number;
  expenseMinor: number;
  balanceMinor: number;
}

export const INCOME_SUM = sql<number>`coalesce(sum(baseAmountMinor) FILTER (WHERE type = 'income'), 0)`;
export const EXPENSE_SUM = sql<number>`coalesce(sum(baseAmountMinor) FILTER (WHERE type = 'expense'), 0)`;

/** Equals expenseMinor of getTotals, without the cost of its second sum. */
export async function getExpenseTotal(
  database: Database,
  filter: Omit<TransactionFilter, 'type'>,
): Promise<number> {
  const { expenseMinor } = await filterTransactions(database, { ...filter, type: 'expense' })
    .select(sql<number>`coalesce(sum(baseAmountMinor), 0)`.as('expenseMinor'))
    .executeTakeFirstOrThrow();
  return expenseMinor;
}

export async function getTotals(database: Database, filter: TransactionFilter): Promise<Totals> {
  const { incomeMinor, expenseMinor } = await filterTransactions(database, filter)
    .select([INCOME_SUM.as('incomeMinor'), EXPENSE_SUM.as('expenseMinor')])
    .executeTakeFirstOrThrow();
  return { incomeMinor, expenseMinor, balanceMinor: incomeMinor - expenseMinor };
}

export interface ListSummary extends Totals {
  /** Includes archived transactions. */
  transactionCount: number;
  archivedCount: number;
}

/** Returns the totals and row counts of filter from one scan. */
export async function getListSummary(
  database: Database,
  filter: TransactionFilter,
): Promise<ListSummary> {
  const row = await filterTransactions(database, filter)
    .select([
      INCOME_SUM.as('incomeMinor'),
      EXPENSE_SUM.as('expenseMinor'),
      sql<number>`count(*)`.as('transactionCount'),
      sql<number>`count(*) FILTER (WHERE archived)`.as('archivedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...row, balanceMinor: row.incomeMinor - row.expenseMinor };
}

/** Maps a date to its income minus expenses, in base-currency minor units. */
export type DayBalances = Record<LocalDate, number>;

/** Returns the balance of each of dates that has a match. dates replaces filter.range. */
export async function getDayBalances(
  database: Database,
  filter: TransactionFilter,
  dates: readonly LocalDate[],
): Promise<DayBalances> {
  const rows = await filterTransactions(database, { ...filter, range: undefined })
    .where('localDate', 'in', dates)
    .select(['localDate', sql<number>`${INCOME_SUM} - ${EXPENSE_SUM}`.as('balanceMinor')])
    .groupBy('localDate')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.localDate, row.balanceMinor]));
}
