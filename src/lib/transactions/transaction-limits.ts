import { addYears } from 'date-fns/addYears';

import { formatLocalDate, type LocalDate, parseLocalDate } from '@/lib/dates/local-date';
import type { DateRange } from '@/lib/dates/periods';

/** In code points. */
export const MAX_NOTE_LENGTH = 500;

const MIN_TRANSACTION_DATE: LocalDate = '1970-01-01';

/** Returns the dates that a transaction may have: up to one year after today. */
export function getAllowedDateRange(today: LocalDate): DateRange {
  return { start: MIN_TRANSACTION_DATE, end: formatLocalDate(addYears(parseLocalDate(today), 1)) };
}
