import { sql } from 'kysely';

import { BUDGET_PERIOD_UNITS, type BudgetPeriod } from '@/lib/budgets/budget-period';
import { type BudgetRevision, getLimitInForce } from '@/lib/budgets/budget-revisions';
import type { BudgetUsage } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';
import { type DateRange, getPeriodRange, type Weekday } from '@/lib/dates/periods';

import type { Database } from './database';
import { getTotals } from './transaction-totals';

export interface Budget {
  id: string;
  name: string;
  period: BudgetPeriod;
  thresholdPct: number;
  /** False while paused, and after it has ended. */
  active: boolean;
  endedOn: LocalDate | null;
  /** Empty means all expenses. */
  categoryIds: string[];
  revisions: BudgetRevision[];
}

export interface BudgetProgress extends BudgetUsage {
  budget: Budget;
  range: DateRange;
}

const CATEGORY_IDS_JSON = sql<string>`(
  SELECT json_group_array(categoryId) FROM budgetCategories WHERE budgetId = budgets.id
)`;

const REVISIONS_JSON = sql<string>`(
  SELECT json_group_array(json_object('limitMinor', limitMinor, 'effectiveFrom', effectiveFrom))
  FROM budgetRevisions WHERE budgetId = budgets.id
)`;

/** Returns every budget, including paused and ended ones, oldest first. */
export async function listBudgets(database: Database): Promise<Budget[]> {
  const rows = await database
    .selectFrom('budgets')
    .select(['id', 'name', 'period', 'thresholdPct', 'active', 'endedOn'])
    .select([CATEGORY_IDS_JSON.as('categoryIds'), REVISIONS_JSON.as('revisions')])
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    active: Boolean(row.active),
    categoryIds: JSON.parse(row.categoryIds) as string[],
    revisions: JSON.parse(row.revisions) as BudgetRevision[],
  }));
}

/** Returns the budget's spending and limit for the period that contains date. */
export async function getBudgetProgress(
  database: Database,
  budget: Budget,
  date: LocalDate,
  weekStart: Weekday,
): Promise<BudgetProgress> {
  const range = getPeriodRange(BUDGET_PERIOD_UNITS[budget.period], date, weekStart);
  const { expenseMinor } = await getTotals(database, { range, categoryIds: budget.categoryIds });
  return {
    budget,
    range,
    spentMinor: expenseMinor,
    limitMinor: getLimitInForce(budget.revisions, range.start),
  };
}
