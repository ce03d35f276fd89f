import { calculatePace } from './budget-pace';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const USAGE = { spentMinor: 34_020, limitMinor: 40_000 };

test('the remaining days include today', () => {
  expect(calculatePace(USAGE, MARCH, '2027-03-18').remainingDayCount).toBe(14);
});

test('rounds the daily allowance down', () => {
  expect(calculatePace(USAGE, MARCH, '2027-03-26').dailyAllowanceMinor).toBe(996);
});

test('the last day allows the whole remainder', () => {
  expect(calculatePace(USAGE, MARCH, '2027-03-31')).toEqual({
    remainingDayCount: 1,
    elapsedPct: 100,
    dailyAllowanceMinor: 5980,
  });
});

test('an exceeded budget has no daily allowance', () => {
  const usage = { spentMinor: 12_460, limitMinor: 10_000 };
  expect(calculatePace(usage, MARCH, '2027-03-18').dailyAllowanceMinor).toBe(0);
});
