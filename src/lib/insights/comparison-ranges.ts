import { subMonths } from 'date-fns/subMonths';

import { formatLocalDate, type LocalDate, parseLocalDate } from '@/lib/dates/local-date';
import { type DateRange, getMonthRange } from '@/lib/dates/periods';

export interface ComparisonRanges {
  range: DateRange;
  previousRange: DateRange;
  /** True when both ranges stop at today's day of the month. */
  isMonthToDate: boolean;
}

/** Returns the days of month and of the month before it to compare, or null for a future month. */
export function getComparisonRanges(month: DateRange, today: LocalDate): ComparisonRanges | null {
  if (today < month.start) return null;
  const previousMonth = getMonthRange(month.start, -1);
  if (month.end < today)
    return { range: month, previousRange: previousMonth, isMonthToDate: false };
  return {
    range: { start: month.start, end: today },
    // subMonths clamps to the last day of a shorter month.
    previousRange: {
      start: previousMonth.start,
      end: formatLocalDate(subMonths(parseLocalDate(today), 1)),
    },
    isMonthToDate: true,
  };
}
