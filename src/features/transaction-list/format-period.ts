import { formatDateRange, formatMonthAndYear, formatRelativeDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import type { DateRange, PeriodUnit } from '@/lib/dates/periods';
import type { Region } from '@/lib/region/region';

/** "Today", "15 Mar – 21 Mar", "March 2027" or "2027" */
export function formatPeriod(
  unit: PeriodUnit,
  range: DateRange,
  today: LocalDate,
  region: Region,
): string {
  switch (unit) {
    case 'day':
      return formatRelativeDate(range.start, today, region);
    case 'week':
      return formatDateRange(range, today, region);
    case 'month':
      return formatMonthAndYear(range.start);
    case 'year':
      return range.start.slice(0, 4);
  }
}
