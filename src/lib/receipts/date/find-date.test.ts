import { createRows } from '@test/receipt-lines';

import { findDate } from './find-date';

function readDate(text, order = 'dayFirst') {
  return findDate(createRows(text), '2026-04-10', order);
}

test.each([
  '18/03/2026',
  '03/18/26',
  '18. 3. 2026',
  '2026-03-18',
  '26/03/18 14:02',
  '20260318',
  '18MAR26',
  "Mar18'26",
  'March 18th, 2026',
  '18. März 2026',
  '18 de marzo de 2026',
  '18 maaliskuuta 2026',
  '18 Mar 14:02',
  '18/03 14:02',
  'DATE 180326',
  '2026年3月18日',
  '18/03/2569',
])('reads the format %j', (text) => {
  expect(readDate(text)).toBe('2026-03-18');
});

test.each([
  '18/03/202614:02',
  '18/03/2614:02',
  'WedMar18,2026',
  'l8/O3/2O26',
  '18,03.2026',
  '18/03/2076',
  '18-03-2)26 14:02',
  'ThursMar1820267:03PM',
  'ClosedMar1807:03PM',
  '441218MAR202644122',
])('repairs the misread %j', (text) => {
  expect(readDate(text)).toBe('2026-03-18');
});

test.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
])('reads an ambiguous date in %s order', (order, expectedDate) => {
  expect(readDate('03/04/2026', order)).toBe(expectedDate);
});

test('uses the other order when the expected one is in the future', () => {
  expect(readDate('03/11/2026')).toBe('2026-03-11');
});

test('prefers the purchase date to a deadline', () => {
  expect(readDate('Return by 01/04/2026\n18/03/2026')).toBe('2026-03-18');
});

test('reads an ambiguous date in yearFirst order', () => {
  expect(readDate('26-03-21', 'yearFirst')).toBe('2026-03-21');
});

test('prefers the purchase date to a deadline on the same row', () => {
  expect(readDate('18/03/26 Return by 01/04/26')).toBe('2026-03-18');
});

test('keeps a legible year before a time', () => {
  expect(readDate('18/03/2019 14:02')).toBe('2019-03-18');
});

test('keeps the year of an old receipt', () => {
  expect(readDate('18/03/2024')).toBe('2024-03-18');
});

test('accepts the next day, which has begun in a later time zone', () => {
  expect(readDate('11/04/2026')).toBe('2026-04-11');
});

test.each(['30/02/2026', '25/12/2026', 'Tel 01.02.26.55.01', '2 Mac | 7.00'])(
  'finds no date in %j',
  (text) => {
    expect(readDate(text)).toBeUndefined();
  },
);
