import type { MoneyFormatter } from '@/features/data/use-money-formatter';
import type { BudgetPeriod } from '@/lib/budgets/budget-period';
import type { BudgetUsage } from '@/lib/budgets/budget-usage';

export const PERIOD_LABELS: Record<BudgetPeriod, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** "€340.20 of €400.00" */
export function formatUsage(usage: BudgetUsage, formatBaseMoney: MoneyFormatter): string {
  return `${formatBaseMoney(usage.spentMinor)} of ${formatBaseMoney(usage.limitMinor)}`;
}

/** "€59.80 left", "€24.60 over", or "€94.90 under" for a finished period. */
export function formatRemainder(
  { spentMinor, limitMinor, isFinished }: BudgetUsage & { isFinished?: boolean },
  formatBaseMoney: MoneyFormatter,
): string {
  if (spentMinor === limitMinor) return 'Limit reached';
  if (spentMinor > limitMinor) return `${formatBaseMoney(spentMinor - limitMinor)} over`;
  return `${formatBaseMoney(limitMinor - spentMinor)} ${isFinished ? 'under' : 'left'}`;
}
