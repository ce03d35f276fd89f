import type { AlertLevel } from '@/lib/budgets/budget-usage';
import type { LocalDate } from '@/lib/dates/local-date';

import type { Database } from './database';

/** Logs an alert level for a budget's period. Returns false when it was already logged. */
export async function logBudgetAlert(
  database: Database,
  alert: { budgetId: string; periodStart: LocalDate; level: AlertLevel },
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('budgetAlertLog')
    .values({ ...alert, sentAt: new Date().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('level')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
