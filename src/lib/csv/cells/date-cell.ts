import { isLocalDate, type LocalDate } from '@/lib/dates/local-date';
import { getDatePart, getTimePart } from '@/lib/dates/offset-date-time';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import type { DateOrder } from '../csv-types';
import { memoize } from '../memoize';
import { normalizeCell } from './normalize-cell';
import { parseTimeCell, type TimeCell } from './time-cell';
import { findMonthNumber, isDateFiller } from '../vocabulary/date-words';

/** The date in each order, or null where it is not valid. A spelling with one reading repeats it. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

export interface DateCell extends Partial<TimeCell> {
  text: string;
  readings: DateReadings;
}

const MAX_CELL_LENGTH = 80;
const TWO_DIGIT_YEAR_PIVOT = 70;

// The start of a time: "17:42" anywhere, or "17.42" and "17h42" after a year.
const TIME_START_PATTERN = /(?<!\d)\d{1,2}:\d{2}|(?<=\D\d{4},? )\d{1,2}[.h]\d{2}/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const COMPACT_YEAR_LAST_PATTERN = /^(\d{2})(\d{2})((?:19|20)\d{2})$/;
// 1982 to 2064 as a spreadsheet's day count, and 2001 to 2033 as Unix time.
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
const UNIX_TIME_PATTERN = /^1\d{9}(\d{3})?$/;
const UNIX_EPOCH_SERIAL = 25_569;
const SECONDS_PER_DAY = 86_400;

/** Returns a parser of dates with an optional time. It caches the readings of each distinct day. */
export function createDateCellParser(): (text: string) => DateCell | null {
  const readDate = memoize(parseDateReadings);
  return (text) => {
    if (text.length > MAX_CELL_LENGTH) return null;
    const normalizedText = normalizeCell(text);
    const timeIndex = normalizedText.search(TIME_START_PATTERN);
    const dateText = timeIndex === -1 ? normalizedText : normalizedText.slice(0, timeIndex);
    const readings = readDate(dateText);
    if (!readings) return parseNumericDate(text);
    const timeCell = parseTimeCell(normalizedText.slice(dateText.length));
    return { text, readings, time: timeCell?.time, utcOffset: timeCell?.utcOffset };
  };
}

export function parseDateCell(text: string): DateCell | null {
  return createDateCellParser()(text);
}

/** Excludes day counts and Unix times, which only a header can tell from amounts and ids. */
export function isWrittenDate(text: string): boolean {
  return parseNumericDate(text) === null && parseDateCell(text) !== null;
}

function parseDateReadings(dateText: string): DateReadings | null {
  const numbers = dateText.match(/\d+/g) ?? [];
  if (numbers.length === 0 || numbers.length > 3) return null;
  const words: string[] = normalizeSearchText(dateText).match(/\p{L}+/gu) ?? [];
  // The last match is the month, because "mar" before it is a Tuesday in French and Spanish.
  const monthName = numbers.length === 2 ? words.filter(findMonthNumber).at(-1) : undefined;
  if (!words.every((word) => word === monthName || isDateFiller(word))) return null;

  const [first = '', second = '', third] = numbers;
  if (monthName) {
    const month = String(findMonthNumber(monthName));
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return repeatReading(createDate(year, month, day));
  }
  if (numbers.length === 1) return parseCompactDate(first);
  return third === undefined ? null : readNumbers(first, second, third);
}

function parseCompactDate(digits: string): DateReadings | null {
  for (const pattern of [COMPACT_DATE_PATTERN, COMPACT_YEAR_LAST_PATTERN]) {
    const [, first = '', second = '', third = ''] = pattern.exec(digits) ?? [];
    const readings = readNumbers(first, second, third);
    if (readings) return readings;
  }
  return null;
}

function readNumbers(first: string, second: string, third: string): DateReadings | null {
  const yearFirst = createDate(first, second, third);
  if (first.length === 4) return repeatReading(yearFirst);
  const dayFirst = createDate(third, second, first);
  const monthFirst = createDate(third, first, second);
  return (dayFirst ?? monthFirst ?? yearFirst) ? { dayFirst, monthFirst, yearFirst } : null;
}

function createDate(year: string, month: string, day: string): LocalDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

function repeatReading(date: LocalDate | null): DateReadings | null {
  return date === null ? null : { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNumericDate(text: string): DateCell | null {
  if (UNIX_TIME_PATTERN.test(text)) {
    return { ...createCellFromSeconds(text, Number(text.slice(0, 10))), utcOffset: '+00:00' };
  }
  if (!SERIAL_DATE_PATTERN.test(text)) return null;
  const dayCount = Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL;
  const cell = createCellFromSeconds(text, Math.round(dayCount * SECONDS_PER_DAY));
  return Number.isInteger(dayCount) ? { ...cell, time: undefined } : cell;
}

function createCellFromSeconds(text: string, unixSeconds: number): DateCell {
  const dateTime = new Date(unixSeconds * 1000).toISOString();
  const date = getDatePart(dateTime);
  return {
    text,
    readings: { dayFirst: date, monthFirst: date, yearFirst: date },
    time: getTimePart(dateTime),
  };
}
