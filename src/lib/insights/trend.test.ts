import { getMonthRange } from '@/lib/dates/periods';

import { calculateMonthlyAverage, listTrendMonths } from './trend';

function listMonthKeys(date: string) {
  return listTrendMonths(date, '2026-03-31').map(({ start }) => start.slice(0, 7));
}

test('on 31 March the trend has six distinct months, October to March', () => {
  expect(listMonthKeys('2026-03-31')).toEqual([
    '2025-10',
    '2025-11',
    '2025-12',
    '2026-01',
    '2026-02',
    '2026-03',
  ]);
});

test.each([
  ['2025-10-01', '2026-03'],
  ['2025-09-01', '2025-09'],
  ['2025-04-01', '2025-09'],
  ['2026-05-01', '2026-05'],
])('the trend for %s ends in %s', (date, expectedLastMonth) => {
  expect(listMonthKeys(date).at(-1)).toBe(expectedLastMonth);
});

test('the average leaves out the current month and months with no spending', () => {
  const months = [0, 1000, 2001, 50].map((spentMinor, index) => ({
    range: getMonthRange('2026-12-01', index),
    spentMinor,
  }));
  expect(calculateMonthlyAverage(months, '2027-03-31')).toBe(1501);
});

test('there is no average before a month has finished', () => {
  const months = [{ range: getMonthRange('2027-03-01'), spentMinor: 450 }];
  expect(calculateMonthlyAverage(months, '2027-03-18')).toBeNull();
});
