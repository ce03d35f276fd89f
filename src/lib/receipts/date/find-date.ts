import { countDays, isLocalDate, type LocalDate } from '@/lib/dates/local-date';
import { calculateWeightedSum, findMaxBy } from '@/lib/math/statistics';

import { type DateOrder, type DateReading, findDateReadings } from './date-readings';
import type { Row } from '../layout/rows';
import { isWithinOneEdit } from '../text/edit-distance';
import { compileTerms } from '../text/term-pattern';
import { OTHER_DATE_TERMS, PURCHASE_DATE_TERMS } from '../vocabulary/date-terms';

interface DateCandidate extends Pick<DateReading, 'order' | 'isWeak' | 'prefix'> {
  date: LocalDate;
  /** Days from date to capturedOn. */
  age: number;
}

const PURCHASE_DATE_PATTERN = compileTerms(PURCHASE_DATE_TERMS);
const OTHER_DATE_PATTERN = compileTerms(OTHER_DATE_TERMS);
const TIME_PATTERN = /\d[:h][0-5]\d/;

// Ages are in days. The device can be in an earlier time zone than the merchant.
const MIN_AGE = -1;
const MAX_RECENT_AGE = 60;
// An older date is more likely a misread year.
const MAX_TRUSTED_AGE = 4 * 365;
const MAX_AGE = 20 * 365;
// Thai receipts print 2569 for 2026.
const BUDDHIST_ERA_OFFSET = 543;

const WEIGHTS = {
  isRecent: 4,
  ageInYears: -0.2,
  hasTime: 1.5,
  hasPurchaseLabel: 1.5,
  isRepeated: 1,
  hasOtherLabel: -5,
  contradictsOrder: -2.5,
  isWeak: -3.5,
  relativePosition: -0.5,
};

/** Returns the most likely purchase date that is not after capturedOn. */
export function findDate(
  rows: Row[],
  capturedOn: LocalDate,
  expectedOrder?: DateOrder,
): LocalDate | undefined {
  const candidates = rows.flatMap(({ text }, rowIndex) =>
    findCandidates(text, capturedOn).map((candidate) => ({ ...candidate, text, rowIndex })),
  );
  return findMaxBy(candidates, ({ date, age, order, isWeak, prefix, text, rowIndex }) => {
    const label = getLabel(prefix, text, rows[rowIndex - 1]?.text ?? '');
    return calculateWeightedSum(WEIGHTS, {
      isRecent: age <= MAX_RECENT_AGE,
      ageInYears: age / 365,
      hasTime: TIME_PATTERN.test(text),
      hasPurchaseLabel: PURCHASE_DATE_PATTERN.test(label),
      isRepeated: candidates.some((other) => other.date === date && other.rowIndex !== rowIndex),
      hasOtherLabel: OTHER_DATE_PATTERN.test(label),
      contradictsOrder:
        order !== undefined && expectedOrder !== undefined && order !== expectedOrder,
      // YY/MM/DD is well-formed: contradictsOrder is its only penalty.
      isWeak: isWeak && order !== 'yearFirst',
      relativePosition: rowIndex / rows.length,
    });
  })?.date;
}

/**
 * Returns prefix from the end of any earlier date. A date alone on its row continues the row above,
 * unless that row has a date of its own.
 */
function getLabel(prefix: string, text: string, previousText: string): string {
  const isAlone = !TIME_PATTERN.test(text) && !/[a-z]{4}/.test(text);
  const label = prefix.replace(/^.*\d[./-]\d\d?[./-]\d+/, '');
  return isAlone && !/\d[./-]\d/.test(previousText) ? `${previousText} ${label}` : label;
}

/**
 * A weak format or a repaired year must give a recent date. Apart from YY/MM/DD, they apply only to
 * a row without a well-formed, plausible date.
 */
function findCandidates(text: string, capturedOn: LocalDate): DateCandidate[] {
  // Without a year, a time or a label, "2 mayo" is an item.
  const readings = findDateReadings(text).filter(
    ({ year }) => year !== '' || TIME_PATTERN.test(text) || PURCHASE_DATE_PATTERN.test(text),
  );
  const strongCandidates = readings
    .filter(({ isWeak }) => !isWeak)
    .flatMap((reading) => createCandidate(reading, capturedOn, MAX_AGE) ?? []);
  const hasTrustedDate = strongCandidates.some(({ age }) => age <= MAX_TRUSTED_AGE);
  const captureYear = Number(capturedOn.slice(0, 4));
  const weakCandidates = readings
    .filter(({ order }) => !hasTrustedDate || order === 'yearFirst')
    .flatMap((reading) =>
      [String(captureYear), String(captureYear - 1)]
        .filter((year) => canBeYear(reading, year))
        .flatMap(
          (year) =>
            createCandidate({ ...reading, year, isWeak: true }, capturedOn, MAX_RECENT_AGE) ?? [],
        ),
    );
  return [...strongCandidates, ...weakCandidates];
}

function canBeYear(reading: DateReading, year: string): boolean {
  return reading.isWeak
    ? year.endsWith(reading.year)
    : isWithinOneEdit(expandYear(reading.year), year);
}

function expandYear(year: string): string {
  const isBuddhistEra = /^25[5-9]\d$/.test(year);
  return isBuddhistEra ? String(Number(year) - BUDDHIST_ERA_OFFSET) : year.padStart(4, '20');
}

function createCandidate(
  { year, month, day, order, isWeak, prefix }: DateReading,
  capturedOn: LocalDate,
  maxAge: number,
): DateCandidate | undefined {
  const date = [expandYear(year), month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  if (!isLocalDate(date)) return undefined;
  const age = countDays(date, capturedOn) - 1;
  return age >= MIN_AGE && age <= maxAge ? { date, age, order, isWeak, prefix } : undefined;
}
