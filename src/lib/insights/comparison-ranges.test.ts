import { getComparisonRanges } from './comparison-ranges';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

test.each([
  ['2027-03-01', '2027-03-01', '2027-02-01'],
  ['2027-03-18', '2027-03-18', '2027-02-18'],
  ['2027-03-30', '2027-03-30', '2027-02-28'],
  ['2027-04-02', '2027-03-31', '2027-02-28'],
])('on %s, compares March up to %s with February up to %s', (today, end, previousEnd) => {
  expect(getComparisonRanges(MARCH, today)).toMatchObject({
    range: { start: '2027-03-01', end },
    previousRange: { start: '2027-02-01', end: previousEnd },
  });
});

test('a future month has no comparison', () => {
  expect(getComparisonRanges(MARCH, '2027-02-28')).toBeNull();
});
