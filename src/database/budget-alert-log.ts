import type { AlertLevel } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';

import type { Database } from './database';

/** The primary key of the alert log. */
export interface AlertKey {
  budgetId: string;
  periodStart: LocalDate;
  level: AlertLevel;
}

/** Logs keys and returns those that were not logged before. */
export async function logBudgetAlerts(database: Database, keys: AlertKey[]): Promise<AlertKey[]> {
  if (keys.length === 0) return [];
  const sentAt = new Date().toISOString();
  return database
    .insertInto('budgetAlertLog')
    .values(keys.map((key) => ({ ...key, sentAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['budgetId', 'periodStart', 'level'])
    .execute();
}

/** Also logs a level that was reached without a save, such as by an import or a lower limit. */
export async function markAlertDismissed(database: Database, key: AlertKey): Promise<void> {
  await database
    .insertInto('budgetAlertLog')
    .values({ ...key, sentAt: new Date().toISOString(), isDismissed: 1 })
    .onConflict((conflict) => conflict.doUpdateSet({ isDismissed: 1 }))
    .execute();
}

export async function isAlertDismissed(database: Database, key: AlertKey): Promise<boolean> {
  const row = await database
    .selectFrom('budgetAlertLog')
    .select('isDismissed')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return Boolean(row?.isDismissed);
}
