import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD, with no time zone. String order is chronological order. */
export type LocalDate = string;

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the start of the day in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the calendar day of instant in the device's time zone. */
export function formatLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): LocalDate {
  return formatLocalDate(new Date());
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Counts the days from start to end, including both. */
export function countDays(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start)) + 1;
}
