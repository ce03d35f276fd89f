import { getExpectedDateOrder } from './date-order';

test.each([
  ['en-US', undefined, 'monthFirst'],
  ['zh-Hans-US', undefined, 'monthFirst'],
  ['en-GB', undefined, 'dayFirst'],
  ['de', undefined, 'dayFirst'],
  ['en-CA', undefined, undefined],
  ['en-US', 'EUR', 'dayFirst'],
  ['de-DE', 'USD', 'monthFirst'],
])('locale %s with stated currency %s expects %s', (locale, currency, expectedOrder) => {
  expect(getExpectedDateOrder(locale, currency)).toBe(expectedOrder);
});

test('expects the year first in Sweden', () => {
  expect(getExpectedDateOrder('sv-SE')).toBe('yearFirst');
});
