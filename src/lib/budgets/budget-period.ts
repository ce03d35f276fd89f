import type { LocalDate } from '@/lib/dates/local-date';
import { type DateRange, getPeriodRange, type PeriodUnit, type Weekday } from '@/lib/dates/periods';

export const BUDGET_PERIODS = ['weekly', 'monthly', 'yearly'] as const;

export type BudgetPeriod = (typeof BUDGET_PERIODS)[number];

export const BUDGET_PERIOD_UNITS: Record<BudgetPeriod, PeriodUnit> = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

/** Returns the period that contains date, or the one that is periodOffset periods after it. */
export function getBudgetRange(
  period: BudgetPeriod,
  date: LocalDate,
  weekStart: Weekday,
  periodOffset = 0,
): DateRange {
  return getPeriodRange(BUDGET_PERIOD_UNITS[period], date, weekStart, periodOffset);
}
