import { GERMANY_REGION, US_REGION } from '@test/regions';

import { formatDateRange, formatRelativeDate, formatTime } from './format-date';

test.each([
  ['2027-03-18', 'Today'],
  ['2027-03-17', 'Yesterday'],
  ['2027-03-19', 'Tomorrow'],
  ['2027-03-15', 'Mon, 15 Mar'],
  ['2026-12-24', 'Thu, 24 Dec 2026'],
])('formatRelativeDate formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-03-18', GERMANY_REGION)).toBe(expectedText);
});

test('formatDateRange names the start year when the range crosses a year', () => {
  expect(formatDateRange({ start: '2026-12-28', end: '2027-01-03' }, '2027-01-01', US_REGION)).toBe(
    'Dec 28, 2026 – Jan 3',
  );
});

test.each([
  ['00:05:00', '12:05 AM', US_REGION],
  ['17:42:00', '5:42 PM', US_REGION],
  ['17:42:00', '17:42', GERMANY_REGION],
])('formatTime formats %s as "%s"', (time, expectedText, region) => {
  expect(formatTime(time, region)).toBe(expectedText);
});
