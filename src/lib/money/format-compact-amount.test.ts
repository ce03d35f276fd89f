import { GERMANY_REGION, IRELAND_REGION } from '@test/regions';

import { formatCompactAmount } from './format-compact-amount';

test.each([
  [0, 'EUR', '0'],
  [49, 'EUR', '<1'],
  [124_850, 'EUR', '1,249'],
  [999_950, 'EUR', '10K'],
  [12_549, 'JPY', '12.5K'],
  [999_500, 'JPY', '1M'],
  [3_456_789_000, 'IDR', '34.6M'],
  [1e14, 'VND', '100T'],
])('formats %i minor units of %s as "%s"', (amountMinor, currency, expectedText) => {
  expect(formatCompactAmount(amountMinor, currency, IRELAND_REGION)).toBe(expectedText);
});

test("uses the region's decimal separator", () => {
  expect(formatCompactAmount(1_250_000, 'EUR', GERMANY_REGION)).toBe('12,5K');
});
