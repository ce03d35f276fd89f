import { createRegion } from '@/lib/region/region';
import { US_REGION } from '@test/regions';

import { formatMoney } from './format-money';

test.each([
  ['en-US', -450, 'EUR', '−€4.50'],
  ['en-US', 1500, 'JPY', '¥1,500'],
  ['en-US', 150_000, 'HUF', 'Ft\u00a01,500.00'],
  ['en-US', 99_999_999_999_999, 'USD', '$999,999,999,999.99'],
  ['de-DE', 123_456, 'EUR', '1.234,56\u00a0€'],
  ['fr-FR', 123_456, 'EUR', '1\u202f234,56\u00a0€'],
  ['nl-NL', 450, 'EUR', '€\u00a04,50'],
  ['en-IN', 1_234_567_800, 'INR', '₹1,23,45,678.00'],
])('%s formats %i minor %s as %s', (locale, amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency, createRegion({ locale }))).toBe(expectedText);
});

test('showCode replaces the symbol with the ISO code', () => {
  expect(formatMoney(1235, 'BHD', US_REGION, { showCode: true })).toBe('BHD\u00a01.235');
});

test.each([
  [450, '+€4.50'],
  [0, '€0.00'],
])('showPlusSign formats %i as %s', (amountMinor, expectedText) => {
  expect(formatMoney(amountMinor, 'EUR', US_REGION, { showPlusSign: true })).toBe(expectedText);
});
