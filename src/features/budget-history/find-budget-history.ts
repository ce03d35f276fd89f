import { type Budget, findBudget } from '@/database/budget-queries';
import type { Database } from '@/database/database';
import { getRangeTotals } from '@/database/spending-queries';
import { getLimitInForce } from '@/lib/budgets/budget-revisions';
import { listBudgetRanges } from '@/lib/budgets/budget-timeline';
import type { BudgetUsage } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';
import type { DateRange, Weekday } from '@/lib/dates/periods';

export interface PeriodUsage extends BudgetUsage {
  range: DateRange;
  isFinished: boolean;
}

export interface BudgetHistory {
  budget: Budget;
  /** Newest first, and never empty. */
  periods: PeriodUsage[];
}

/** Takes two queries, whatever the number of periods. Returns null when no budget has this id. */
export async function findBudgetHistory(
  database: Database,
  id: string,
  today: LocalDate,
  weekStart: Weekday,
): Promise<BudgetHistory | null> {
  const budget = await findBudget(database, id);
  if (!budget) return null;
  const ranges = listBudgetRanges(budget, today, weekStart);
  const totals = await getRangeTotals(database, ranges, budget.categoryIds);
  const periods = totals.map(({ range, spentMinor }) => ({
    range,
    spentMinor,
    limitMinor: getLimitInForce(budget.revisions, range.start),
    isFinished: range.end < today,
  }));
  return { budget, periods };
}
