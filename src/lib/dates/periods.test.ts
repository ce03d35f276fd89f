/**
 * Daylight saving time starts at midnight in this zone, so some days have no 00:00.
 *
 * @timezone America/Santiago
 */
import fc from 'fast-check';

import { countDays, shiftDate } from './local-date';
import { getPeriodRange, isDateInRange } from './periods';

const anyUnit = fc.constantFrom('day', 'week', 'month', 'year');
const anyDate = fc.nat(15_000).map((dayCount) => shiftDate('2000-01-01', dayCount));
const anyWeekStart = fc.integer({ min: 1, max: 7 });

test.each([
  [1, { start: '2026-03-02', end: '2026-03-08' }],
  [7, { start: '2026-03-08', end: '2026-03-14' }],
])('with weekStart %i, Sunday 8 March 2026 is in %j', (weekStart, expectedRange) => {
  expect(getPeriodRange('week', '2026-03-08', weekStart)).toEqual(expectedRange);
});

test('February of a leap year ends on the 29th', () => {
  expect(getPeriodRange('month', '2028-02-10', 1).end).toBe('2028-02-29');
});

test('the month before 31 March is February', () => {
  expect(getPeriodRange('month', '2026-03-31', 1, -1)).toEqual({
    start: '2026-02-01',
    end: '2026-02-28',
  });
});

test('a year is the calendar year', () => {
  expect(getPeriodRange('year', '2026-07-04', 1)).toEqual({
    start: '2026-01-01',
    end: '2026-12-31',
  });
});

test('every date is inside its own period', () => {
  fc.assert(
    fc.property(anyUnit, anyDate, anyWeekStart, (unit, date, weekStart) => {
      expect(isDateInRange(date, getPeriodRange(unit, date, weekStart))).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('consecutive periods have no gap and no overlap', () => {
  fc.assert(
    fc.property(anyUnit, anyDate, anyWeekStart, (unit, date, weekStart) => {
      const dayAfterPeriod = shiftDate(getPeriodRange(unit, date, weekStart).end, 1);
      expect(getPeriodRange(unit, dayAfterPeriod, weekStart).start).toBe(dayAfterPeriod);
      expect(getPeriodRange(unit, date, weekStart, 1).start).toBe(dayAfterPeriod);
    }),
    { numRuns: 1000 },
  );
});

test('every week has seven days', () => {
  fc.assert(
    fc.property(anyDate, anyWeekStart, (date, weekStart) => {
      const { start, end } = getPeriodRange('week', date, weekStart);
      expect(countDays(start, end)).toBe(7);
    }),
    { numRuns: 1000 },
  );
});
