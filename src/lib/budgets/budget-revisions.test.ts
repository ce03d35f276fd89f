import { getLimitInForce } from './budget-revisions';

const REVISIONS = [
  { limitMinor: 150, effectiveFrom: '2027-03-01' },
  { limitMinor: 100, effectiveFrom: '2027-01-01' },
  { limitMinor: 200, effectiveFrom: '2027-05-01' },
];

test.each([
  ['2026-12-01', 100],
  ['2027-02-01', 100],
  ['2027-03-01', 150],
  ['2027-04-01', 150],
  ['2028-01-01', 200],
])('the limit in force on %s is %i', (periodStart, expectedLimitMinor) => {
  expect(getLimitInForce(REVISIONS, periodStart)).toBe(expectedLimitMinor);
});
