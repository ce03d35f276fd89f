import { isAlertDismissed, markAlertDismissed } from '@/database/budget-alert-log';
import { listActiveBudgetProgress } from '@/database/budget-queries';
import { type Database, runAtomically } from '@/database/database';
import type { LocalDate } from '@/lib/dates/local-date';
import type { Weekday } from '@/lib/dates/periods';

import { type BudgetAlert, listReachedAlertKeys } from './record-budget-alerts';

/** Returns each active budget's highest reached level, unless the owner has dismissed it. */
export async function listBannerAlerts(
  database: Database,
  today: LocalDate,
  weekStart: Weekday,
): Promise<BudgetAlert[]> {
  const alerts: BudgetAlert[] = [];
  for (const progress of await listActiveBudgetProgress(database, today, weekStart)) {
    const key = listReachedAlertKeys(progress).at(-1);
    if (key && !(await isAlertDismissed(database, key)))
      alerts.push({ ...progress, level: key.level });
  }
  return alerts;
}

/** Also dismisses the lower level, so that the banner stays hidden when spending drops back to it. */
export function dismissBannerAlerts(
  database: Database,
  alerts: readonly BudgetAlert[],
): Promise<void> {
  return runAtomically(database, async (database) => {
    for (const key of alerts.flatMap(listReachedAlertKeys)) await markAlertDismissed(database, key);
  });
}
