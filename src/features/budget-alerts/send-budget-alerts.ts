import { BUDGET_PERIOD_UNITS } from '@/lib/budgets/budget-period';
import { calculateUsagePct } from '@/lib/budgets/budget-usage';
import type { LocalNotification, Notifications } from '@/services/notifications';

import type { BudgetAlert } from './record-budget-alerts';

export function formatAlertTitle(alert: BudgetAlert): string {
  const { name } = alert.budget;
  const subject = /budget\b/i.test(name) ? name : `${name} budget`;
  return alert.level === 'exceeded'
    ? `${subject} exceeded`
    : `${subject}: ${calculateUsagePct(alert)}% used`;
}

// The body has no amount, because notifications can appear on the lock screen.
function createAlertNotification(alert: BudgetAlert): LocalNotification {
  return {
    title: formatAlertTitle(alert),
    body: `Tap to see this ${BUDGET_PERIOD_UNITS[alert.budget.period]}'s spending.`,
    path: `/budget/${alert.budget.id}`,
  };
}

/** Never rejects: the save that raised the alerts has already been committed. */
export async function sendBudgetAlerts(
  notifications: Notifications,
  alerts: readonly BudgetAlert[],
): Promise<void> {
  await Promise.allSettled(
    alerts.map((alert) => notifications.send(createAlertNotification(alert))),
  );
}
