import { BUDGET_PERIOD_UNITS, type BudgetPeriod } from '@/lib/budgets/budget-period';
import { getUsageStatus } from '@/lib/budgets/budget-usage';
import {
  formatDateRange,
  formatDayAndMonth,
  formatMonthAndYear,
  formatMonthName,
  formatShortMonthName,
} from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import type { Region } from '@/lib/region/region';

import type { BudgetHistory, PeriodUsage } from './find-budget-history';

// With the current period, these are the bars on the chart's first page.
const SUMMARIZED_PERIOD_COUNT = 5;

/** "March so far", "December 2026", "8 Mar – 14 Mar" or "2026" */
export function formatPeriodTitle(
  period: BudgetPeriod,
  { range, isFinished }: Pick<PeriodUsage, 'range' | 'isFinished'>,
  today: LocalDate,
  region: Region,
): string {
  const year = range.start.slice(0, 4);
  const names: Record<BudgetPeriod, string> = {
    weekly: isFinished ? formatDateRange(range, today, region) : 'This week',
    monthly: today.startsWith(year)
      ? formatMonthName(range.start)
      : formatMonthAndYear(range.start),
    yearly: year,
  };
  return isFinished ? names[period] : `${names[period]} so far`;
}

/** "8 Mar", "Mar" or "2027" */
export function formatAxisLabel(
  period: BudgetPeriod,
  periodStart: LocalDate,
  region: Region,
): string {
  switch (period) {
    case 'weekly':
      return formatDayAndMonth(periodStart, region);
    case 'monthly':
      return formatShortMonthName(periodStart);
    case 'yearly':
      return periodStart.slice(0, 4);
  }
}

/** Names the newest period after a word such as "Left": "in March" or "this week". */
export function formatLatestPeriod(
  period: BudgetPeriod,
  { range, isFinished }: PeriodUsage,
): string {
  const unit = BUDGET_PERIOD_UNITS[period];
  if (isFinished) return `in its last ${unit}`;
  return period === 'monthly' ? `in ${formatMonthName(range.start)}` : `this ${unit}`;
}

/** "Under budget in 3 of the last 5 months" */
export function formatHistorySummary({ budget, periods }: BudgetHistory): string {
  const unit = BUDGET_PERIOD_UNITS[budget.period];
  const recentPeriods = periods
    .filter(({ isFinished }) => isFinished)
    .slice(0, SUMMARIZED_PERIOD_COUNT);
  const underCount = recentPeriods.filter((usage) => getUsageStatus(usage) !== 'exceeded').length;

  if (recentPeriods.length === 0) return `This is its first ${unit}`;
  if (recentPeriods.length === 1) {
    return `${underCount === 1 ? 'Under budget' : 'Reached the limit'} in its first ${unit}`;
  }
  return `Under budget in ${underCount} of the last ${recentPeriods.length} ${unit}s`;
}
