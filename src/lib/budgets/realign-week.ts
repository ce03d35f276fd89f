import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import { getPeriodStart, type Weekday } from '@/lib/dates/periods';

const DAYS_PER_WEEK = 7;
// The nearest occurrence of any weekday is at most this many days away.
const MAX_DISTANCE_DAYS = 3;

export interface WeekStartChange {
  previousWeekStart: Weekday;
  weekStart: Weekday;
  today: LocalDate;
}

/**
 * Maps the first day of a week under previousWeekStart to the nearest first day under weekStart.
 * The current week maps to the new current week, and no other week does.
 */
export function realignWeek(
  periodStart: LocalDate,
  { previousWeekStart, weekStart, today }: WeekStartChange,
): LocalDate {
  const previousCurrentStart = getPeriodStart('week', today, previousWeekStart);
  const currentStart = getPeriodStart('week', today, weekStart);
  if (periodStart === previousCurrentStart) return currentStart;

  const nearestStart = getPeriodStart('week', shiftDate(periodStart, MAX_DISTANCE_DAYS), weekStart);
  if (nearestStart !== currentStart) return nearestStart;
  const isEarlierWeek = periodStart < previousCurrentStart;
  return shiftDate(currentStart, isEarlierWeek ? -DAYS_PER_WEEK : DAYS_PER_WEEK);
}
