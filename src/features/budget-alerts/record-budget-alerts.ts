import { type AlertKey, logBudgetAlerts } from '@/database/budget-alert-log';
import { type BudgetProgress, getBudgetProgress, listBudgets } from '@/database/budget-queries';
import type { Database } from '@/database/database';
import type { TransactionInput } from '@/database/transactions';
import { type AlertLevel, getReachedAlertLevels } from '@/lib/budgets/budget-usage';
import { getToday } from '@/lib/dates/local-date';
import { getDatePart } from '@/lib/dates/offset-date-time';
import { isDateInRange, type Weekday } from '@/lib/dates/periods';

export interface BudgetAlert extends BudgetProgress {
  level: AlertLevel;
}

/**
 * Logs the alert levels newly reached by the active budgets whose current period includes the saved
 * transaction. Returns the highest new level of each budget.
 */
export async function recordBudgetAlerts(
  database: Database,
  transaction: TransactionInput,
  weekStart: Weekday,
): Promise<BudgetAlert[]> {
  if (transaction.type !== 'expense') return [];
  const affectedBudgets = (await listBudgets(database)).filter(
    ({ active, categoryIds }) =>
      active && (categoryIds.length === 0 || categoryIds.includes(transaction.categoryId)),
  );

  const today = getToday();
  const progressList = await Promise.all(
    affectedBudgets.map((budget) => getBudgetProgress(database, budget, today, weekStart)),
  );
  const reachedKeys = progressList
    .filter(({ range }) => isDateInRange(getDatePart(transaction.occurredAt), range))
    .flatMap(listReachedAlertKeys);
  const newKeys = await logBudgetAlerts(database, reachedKeys);

  return progressList.flatMap((progress): BudgetAlert[] => {
    const levels = newKeys
      .filter((key) => key.budgetId === progress.budget.id)
      .map((key) => key.level);
    if (levels.length === 0) return [];
    return [{ ...progress, level: levels.includes('exceeded') ? 'exceeded' : 'threshold' }];
  });
}

/** Returns the log keys of the levels that progress has reached, lowest first. */
export function listReachedAlertKeys(progress: BudgetProgress): AlertKey[] {
  const { budget, range } = progress;
  return getReachedAlertLevels(progress, budget.thresholdPct).map((level) => ({
    budgetId: budget.id,
    periodStart: range.start,
    level,
  }));
}
