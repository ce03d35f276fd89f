import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { type LocalDate, parseLocalDate } from '@/lib/dates/local-date';
import { type DateRange, getMonthRange } from '@/lib/dates/periods';

const TREND_MONTH_COUNT = 6;

/**
 * Returns six consecutive months that include date, oldest first. Past months are grouped in blocks
 * that count back from today's month, so that selecting a bar does not move the other bars.
 */
export function listTrendMonths(date: LocalDate, today: LocalDate): DateRange[] {
  const monthOffset = differenceInCalendarMonths(parseLocalDate(date), parseLocalDate(today));
  const lastOffset =
    monthOffset > 0 ? monthOffset : Math.ceil(monthOffset / TREND_MONTH_COUNT) * TREND_MONTH_COUNT;
  const firstOffset = lastOffset - TREND_MONTH_COUNT + 1;
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    getMonthRange(today, firstOffset + index),
  );
}

/**
 * Returns the mean spending of the finished months, or null when there is none. A month with no
 * spending is left out, because it was most likely not tracked.
 */
export function calculateMonthlyAverage(
  months: readonly { range: DateRange; spentMinor: number }[],
  today: LocalDate,
): number | null {
  const trackedMonths = months.filter(
    ({ range, spentMinor }) => range.end < today && spentMinor > 0,
  );
  if (trackedMonths.length === 0) return null;
  const totalMinor = trackedMonths.reduce((sum, { spentMinor }) => sum + spentMinor, 0);
  return Math.round(totalMinor / trackedMonths.length);
}
