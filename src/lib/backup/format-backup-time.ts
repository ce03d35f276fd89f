import { formatShortDate, formatTime } from '@/lib/dates/format-date';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import { formatOffsetDateTime, getDatePart, getTimePart } from '@/lib/dates/offset-date-time';
import type { Region } from '@/lib/region/region';

/** "today at 08:12", "yesterday at 08:12" or "15 Mar at 08:12", in the device's time zone. */
export function formatBackupTime(timestamp: string, today: LocalDate, region: Region): string {
  const dateTime = formatOffsetDateTime(new Date(timestamp));
  const date = getDatePart(dateTime);
  const relativeNames = { [today]: 'today', [shiftDate(today, -1)]: 'yesterday' };
  const dateText = relativeNames[date] ?? formatShortDate(date, today, region);
  return `${dateText} at ${formatTime(getTimePart(dateTime), region)}`;
}
