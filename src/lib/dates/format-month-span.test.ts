import { formatMonthSpan } from './format-month-span';
import { getMonthRange } from './periods';

test('names the first and the last month', () => {
  expect(formatMonthSpan([getMonthRange('2026-12-01'), getMonthRange('2027-01-01')])).toBe(
    'Dec 2026 – Jan 2027',
  );
});

test('names a single month once', () => {
  expect(formatMonthSpan([{ start: '2027-03-08', end: '2027-03-14' }])).toBe('Mar 2027');
});
