import type { PeriodUnit } from '@/lib/dates/periods';

export const BUDGET_PERIODS = ['weekly', 'monthly', 'yearly'] as const;

export type BudgetPeriod = (typeof BUDGET_PERIODS)[number];

export const BUDGET_PERIOD_UNITS: Record<BudgetPeriod, PeriodUnit> = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
