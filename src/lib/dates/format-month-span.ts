import { format } from 'date-fns/format';

import { parseLocalDate } from './local-date';
import type { DateRange } from './periods';

/** Names the months that ranges cover: "Oct 2026 – Mar 2027". ranges is sorted oldest first. */
export function formatMonthSpan(ranges: readonly DateRange[]): string {
  const labels = [ranges[0]?.start, ranges.at(-1)?.end]
    .filter((date) => date !== undefined)
    .map((date) => format(parseLocalDate(date), 'MMM yyyy'));
  return [...new Set(labels)].join(' – ');
}
