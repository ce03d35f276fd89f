import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { getISODay } from 'date-fns/getISODay';

import { formatLocalDate, type LocalDate, parseLocalDate, shiftDate } from './local-date';

/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** Both start and end are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

const ADD_UNITS: Record<PeriodUnit, (date: Date, count: number) => Date> = {
  day: addDays,
  week: addWeeks,
  month: addMonths,
  year: addYears,
};

export function getPeriodStart(unit: PeriodUnit, date: LocalDate, weekStart: Weekday): LocalDate {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return shiftDate(date, -((getISODay(parseLocalDate(date)) - weekStart + 7) % 7));
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}

/** Returns the period that contains date, or the one that is periodOffset periods after it. */
export function getPeriodRange(
  unit: PeriodUnit,
  date: LocalDate,
  weekStart: Weekday,
  periodOffset = 0,
): DateRange {
  const addUnits = ADD_UNITS[unit];
  const start = addUnits(parseLocalDate(getPeriodStart(unit, date, weekStart)), periodOffset);
  return { start: formatLocalDate(start), end: formatLocalDate(addDays(addUnits(start, 1), -1)) };
}

/** getPeriodRange for months, which do not depend on the week start. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  return getPeriodRange('month', date, 1, monthOffset);
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}
