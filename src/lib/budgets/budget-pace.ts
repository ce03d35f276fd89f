import { countDays, type LocalDate } from '@/lib/dates/local-date';
import type { DateRange } from '@/lib/dates/periods';

import type { BudgetUsage } from './budget-usage';

export interface BudgetPace {
  /** Includes today. */
  remainingDayCount: number;
  /** The share of the period that has passed by the end of today. */
  elapsedPct: number;
  /** Rounded down, so that spending it every day stays within the limit. */
  dailyAllowanceMinor: number;
}

/** range must contain today. */
export function calculatePace(usage: BudgetUsage, range: DateRange, today: LocalDate): BudgetPace {
  const remainingDayCount = countDays(today, range.end);
  const remainingMinor = Math.max(usage.limitMinor - usage.spentMinor, 0);
  return {
    remainingDayCount,
    elapsedPct: (countDays(range.start, today) / countDays(range.start, range.end)) * 100,
    dailyAllowanceMinor: Math.floor(remainingMinor / remainingDayCount),
  };
}
