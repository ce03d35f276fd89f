import { type SelectQueryBuilder, sql } from 'kysely';

import { type BudgetPace, calculatePace } from '@/lib/budgets/budget-pace';
import { type BudgetPeriod, getBudgetRange } from '@/lib/budgets/budget-period';
import { type BudgetRevision, getLimitInForce } from '@/lib/budgets/budget-revisions';
import { type BudgetUsage, compareUsageDescending } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';
import type { DateRange, Weekday } from '@/lib/dates/periods';

import type { Database } from './database';
import type { DatabaseSchema } from './schema';
import { getExpenseTotal } from './transaction-totals';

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

export interface BudgetProgress extends BudgetUsage, BudgetPace {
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

async function readBudgets(
  query: SelectQueryBuilder<DatabaseSchema, 'budgets', object>,
): Promise<Budget[]> {
  const rows = await query
    .select(['id', 'name', 'period', 'thresholdPct', 'active', 'endedOn'])
    .select([CATEGORY_IDS_JSON.as('categoryIds'), REVISIONS_JSON.as('revisions')])
    .execute();
  return rows.map((row) => ({
    ...row,
    active: Boolean(row.active),
    categoryIds: JSON.parse(row.categoryIds) as string[],
    revisions: JSON.parse(row.revisions) as BudgetRevision[],
  }));
}

/** Returns every budget, including paused and ended ones, oldest first. */
export function listBudgets(database: Database): Promise<Budget[]> {
  return readBudgets(database.selectFrom('budgets').orderBy('createdAt'));
}

export async function findBudget(database: Database, id: string): Promise<Budget | null> {
  const [budget] = await readBudgets(database.selectFrom('budgets').where('id', '=', id));
  return budget ?? null;
}

/** Returns the budget's spending and limit for the period that contains date. */
export async function getBudgetProgress(
  database: Database,
  budget: Budget,
  date: LocalDate,
  weekStart: Weekday,
): Promise<BudgetProgress> {
  const range = getBudgetRange(budget.period, date, weekStart);
  const usage = {
    spentMinor: await getExpenseTotal(database, { range, categoryIds: budget.categoryIds }),
    limitMinor: getLimitInForce(budget.revisions, range.start),
  };
  return { budget, range, ...usage, ...calculatePace(usage, range, date) };
}

/** Returns the progress of every active budget, highest spent/limit first. */
export async function listActiveBudgetProgress(
  database: Database,
  today: LocalDate,
  weekStart: Weekday,
): Promise<BudgetProgress[]> {
  const activeBudgets = (await listBudgets(database)).filter((budget) => budget.active);
  const progressList = await Promise.all(
    activeBudgets.map((budget) => getBudgetProgress(database, budget, today, weekStart)),
  );
  return progressList.sort(compareUsageDescending);
}
