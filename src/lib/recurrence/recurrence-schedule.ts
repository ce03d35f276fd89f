import { add } from 'date-fns/add';

import { formatLocalDate, type LocalDate, parseLocalDate } from '@/lib/dates/local-date';

export const RECURRENCE_FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'yearly'] as const;

export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

export interface RecurrenceSchedule {
  frequency: RecurrenceFrequency;
  /** The first occurrence. Later ones are offsets from it, so the 31st returns after February. */
  anchorDate: LocalDate;
}

const INTERVALS: Record<RecurrenceFrequency, { weeks: number; months: number }> = {
  weekly: { weeks: 1, months: 0 },
  biweekly: { weeks: 2, months: 0 },
  monthly: { weeks: 0, months: 1 },
  yearly: { weeks: 0, months: 12 },
};

function getOccurrenceDate(schedule: RecurrenceSchedule, index: number): LocalDate {
  const { weeks, months } = INTERVALS[schedule.frequency];
  const offset = { weeks: weeks * index, months: months * index };
  return formatLocalDate(add(parseLocalDate(schedule.anchorDate), offset));
}

/** Returns the first occurrence that is later than date. */
export function getOccurrenceAfter(schedule: RecurrenceSchedule, date: LocalDate): LocalDate {
  let index = 0;
  while (getOccurrenceDate(schedule, index) <= date) index += 1;
  return getOccurrenceDate(schedule, index);
}
