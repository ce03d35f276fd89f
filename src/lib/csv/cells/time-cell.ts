import type { LocalTime } from '@/lib/dates/offset-date-time';

import { normalizeCell } from './normalize-cell';

export interface TimeCell {
  time: LocalTime;
  /** As ±HH:mm. */
  utcOffset?: string;
}

// Hour, minute, second, half of the day, and the remaining text.
const TIME_PATTERN =
  /^(\d{1,2})[:.h](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\b\.?)?(?!\d)(.*)$/i;
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4]):?([0-5]\d)?(?!\d)/i;
const UTC_PATTERN = /^(z|utc|gmt)$/i;

/** Parses "17:42", "5:42:10 PM" or "17:42:10.500+01:00". A zone name, such as CET, is ignored. */
export function parseTimeCell(text: string): TimeCell | null {
  const match = TIME_PATTERN.exec(normalizeCell(text));
  if (!match) return null;
  const [, hourText, minute = '', second = '00', halfOfDay, zoneText = ''] = match;
  let hour = Number(hourText);
  if (halfOfDay) hour = (hour % 12) + (halfOfDay.toLowerCase() === 'p' ? 12 : 0);
  if (hour > 23 || minute > '59' || second > '59') return null;
  return {
    time: `${String(hour).padStart(2, '0')}:${minute}:${second}`,
    utcOffset: parseUtcOffset(zoneText.trim()),
  };
}

/** Converts "Z", "+0800" or "UTC-5" to ±HH:mm. */
export function parseUtcOffset(text: string): string | undefined {
  if (UTC_PATTERN.test(text)) return '+00:00';
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) return undefined;
  const [, sign, hours = '', minutes = '00'] = match;
  return `${sign}${hours.padStart(2, '0')}:${minutes}`;
}
