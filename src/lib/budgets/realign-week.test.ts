import { assert, integer, property, record } from 'fast-check';

import { shiftDate } from '@/lib/dates/local-date';
import { getPeriodRange, getPeriodStart } from '@/lib/dates/periods';

import { realignWeek } from './realign-week';

test.each([
  { weekStart: 4, periodStart: '2026-02-02', expectedStart: '2026-02-05' },
  { weekStart: 5, periodStart: '2026-02-02', expectedStart: '2026-01-30' },
  { weekStart: 7, periodStart: '2026-02-02', expectedStart: '2026-02-01' },
  { weekStart: 4, periodStart: '2026-03-09', expectedStart: '2026-03-05' },
  { weekStart: 4, periodStart: '2026-03-02', expectedStart: '2026-02-26' },
])(
  'on 10 March 2026, Monday $periodStart maps to $expectedStart for weekStart $weekStart',
  ({ weekStart, periodStart, expectedStart }) => {
    const change = { previousWeekStart: 1, weekStart, today: '2026-03-10' };

    expect(realignWeek(periodStart, change)).toBe(expectedStart);
  },
);

test('a past, current or future week stays past, current or future', () => {
  const weekday = integer({ min: 1, max: 7 });
  const today = integer({ min: 0, max: 365 }).map((dayCount) => shiftDate('2026-01-01', dayCount));
  const anyChange = record({ previousWeekStart: weekday, weekStart: weekday, today });

  assert(
    property(anyChange, integer({ min: -3, max: 3 }), (change, weekOffset) => {
      const { start } = getPeriodRange('week', change.today, change.previousWeekStart, weekOffset);
      const currentStart = getPeriodStart('week', change.today, change.weekStart);

      expect(realignWeek(start, change).localeCompare(currentStart)).toBe(Math.sign(weekOffset));
    }),
    { numRuns: 1000 },
  );
});
