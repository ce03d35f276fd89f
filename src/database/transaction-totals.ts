import { sql } from 'kysely';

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

export async function getTotals(database: Database, filter: TransactionFilter): Promise<Totals> {
  const { incomeMinor, expenseMinor } = await filterTransactions(database, filter)
    .select([INCOME_SUM.as('incomeMinor'), EXPENSE_SUM.as('expenseMinor')])
    .executeTakeFirstOrThrow();
  return { incomeMinor, expenseMinor, balanceMinor: incomeMinor - expenseMinor };
}
