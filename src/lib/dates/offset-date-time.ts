import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './local-date';

/**
 * A wall-clock time with its UTC offset: 2027-01-31T23:30:00+01:00. The date and time are read
 * from the text, so they do not change when the device moves to another time zone.
 */
export type OffsetDateTime = string;

/** A wall-clock time as HH:mm:ss. */
export type LocalTime = string;

/** Formats instant in the device's time zone, truncating milliseconds. */
export function formatOffsetDateTime(instant: Date): OffsetDateTime {
  return formatISO(instant).replace('Z', '+00:00');
}

export function getDatePart(dateTime: OffsetDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: OffsetDateTime): LocalTime {
  return dateTime.slice(11, 19);
}

/** Uses the offset that the device's time zone has at that date and time. */
export function combineDateAndTime(date: LocalDate, time: LocalTime): OffsetDateTime {
  return formatOffsetDateTime(parseISO(`${date}T${time}`));
}
