import fc from 'fast-check';

import { currencies } from './currencies';
import { convertToDecimal, convertToMinorUnits, getMaxAmountMinor } from './minor-units';

test.each([
  ['4.5', 'EUR', 450],
  ['4.', 'EUR', 400],
  ['1.235', 'BHD', 1235],
  ['1500.00', 'JPY', 1500],
])('convertToMinorUnits converts %s %s to %i', (decimal, currency, expectedMinor) => {
  expect(convertToMinorUnits(decimal, currency)).toBe(expectedMinor);
});

test('convertToMinorUnits never rounds excess digits', () => {
  expect(convertToMinorUnits('4.5', 'JPY')).toBeUndefined();
});

test.each([
  ['EUR', 99_999_999_999],
  ['JPY', 999_999_999],
  ['KWD', 999_999_999_990],
])('the maximum amount in %s is %i minor units', (currency, expectedMinor) => {
  expect(getMaxAmountMinor(currency)).toBe(expectedMinor);
});

test('any amount in any currency survives a round trip through a decimal string', () => {
  fc.assert(
    fc.property(fc.nat(1e14), fc.constantFrom(...currencies), (amountMinor, { code }) => {
      expect(convertToMinorUnits(convertToDecimal(amountMinor, code), code)).toBe(amountMinor);
    }),
  );
});
