import { format } from 'date-fns/format';

import type { Region } from '@/lib/region/region';

import { type LocalDate, parseLocalDate, shiftDate } from './local-date';
import type { LocalTime } from './offset-date-time';
import type { DateRange } from './periods';

/** "March" */
export function formatMonthName(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMMM');
}

/** "Mar" */
export function formatShortMonthName(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMM');
}

/** "March 2027" */
export function formatMonthAndYear(date: LocalDate): string {
  return format(parseLocalDate(date), 'MMMM yyyy');
}

/** "18 Mar" or "Mar 18" */
export function formatDayAndMonth(date: LocalDate, region: Region): string {
  return format(parseLocalDate(date), region.isDayFirst ? 'd MMM' : 'MMM d');
}

/** "18 Mar 2027" or "Mar 18, 2027" */
export function formatFullDate(date: LocalDate, region: Region): string {
  return format(parseLocalDate(date), region.isDayFirst ? 'd MMM yyyy' : 'MMM d, yyyy');
}

/** Includes the year only when it differs from today's. */
export function formatShortDate(date: LocalDate, today: LocalDate, region: Region): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatDayAndMonth(date, region) : formatFullDate(date, region);
}

/** "Today", "Yesterday", "Tomorrow" or "Mon, 15 Mar" */
export function formatRelativeDate(date: LocalDate, today: LocalDate, region: Region): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  return `${format(parseLocalDate(date), 'EEE')}, ${formatShortDate(date, today, region)}`;
}

/** "15 Mar – 21 Mar"; start has a year only when it differs from end's. */
export function formatDateRange(range: DateRange, today: LocalDate, region: Region): string {
  const startText = formatShortDate(range.start, range.end, region);
  return `${startText} – ${formatShortDate(range.end, today, region)}`;
}

/** "17:42" or "5:42 PM" */
export function formatTime(time: LocalTime, region: Region): string {
  if (region.uses24HourClock) return time.slice(0, 5);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}
