import { parseDateCell } from './date-cell';

test.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '04032026',
  '4.3.2026',
  '04-03-26',
  '4-Mar-26',
  '04MAR2026',
  'March 4th, 2026',
  'Wed, 4 Mar 2026',
  '4. März 2026',
  '4 de marzo de 2026',
  '2026年3月4日',
  '46085',
  '1772625600',
])('reads %s as 4 March 2026', (text) => {
  expect(parseDateCell(text).readings.dayFirst).toBe('2026-03-04');
});

test.each([
  ['2026-03-04T17:42:10.500', '17:42:10', undefined],
  ['3/4/2026 5:42 PM', '17:42:00', undefined],
  ['3/4/2026 12:05\u202fa.m.', '00:05:00', undefined],
  ['4.3.2026 17.42', '17:42:00', undefined],
  ['2026-03-04 17:42:10 +0530', '17:42:10', '+05:30'],
  ['2026-03-04T17:42:10Z', '17:42:10', '+00:00'],
])('reads the time of %s', (text, time, utcOffset) => {
  expect(parseDateCell(text)).toMatchObject({ time, utcOffset });
});

test.each([
  '',
  '31/02/2026',
  '4 March',
  'March 2026',
  '4.50',
  '1,234.56',
  '1.050,00',
  'Total to 31/03/2026',
])('rejects "%s"', (text) => {
  expect(parseDateCell(text)).toBeNull();
});
