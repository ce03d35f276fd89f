import { type AlertKey, logBudgetAlert } from '@/database/budget-alert-log';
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

  const alerts: BudgetAlert[] = [];
  for (const budget of affectedBudgets) {
    const progress = await getBudgetProgress(database, budget, getToday(), weekStart);
    if (!isDateInRange(getDatePart(transaction.occurredAt), progress.range)) continue;
    const level = await logReachedLevels(database, progress);
    if (level) alerts.push({ ...progress, level });
  }
  return alerts;
}

async function logReachedLevels(
  database: Database,
  progress: BudgetProgress,
): Promise<AlertLevel | null> {
  let highestNewLevel: AlertLevel | null = null;
  for (const key of listReachedAlertKeys(progress)) {
    if (await logBudgetAlert(database, key)) highestNewLevel = key.level;
  }
  return highestNewLevel;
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
