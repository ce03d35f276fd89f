import { getOccurrenceAfter } from './recurrence-schedule';

test.each([
  ['weekly', '2027-03-01', '2027-03-01', '2027-03-08'],
  ['biweekly', '2027-03-01', '2027-03-09', '2027-03-15'],
  ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['yearly', '2024-02-29', '2024-02-29', '2025-02-28'],
  ['yearly', '2024-02-29', '2027-02-28', '2028-02-29'],
  ['monthly', '2027-06-01', '2027-03-01', '2027-06-01'],
])('%s from %s: the occurrence after %s is %s', (frequency, anchorDate, date, expectedDate) => {
  expect(getOccurrenceAfter({ frequency, anchorDate }, date)).toBe(expectedDate);
});
