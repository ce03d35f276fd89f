import { createRegion } from './region';

test.each([
  ['en-US', false],
  ['en-GB', true],
  ['pt-BR', true],
  ['ar-EG', true],
  ['ja-JP', false],
])('%s has isDayFirst %s', (locale, expectedValue) => {
  expect(createRegion({ locale }).isDayFirst).toBe(expectedValue);
});

test("the device's decimal separator overrides the locale's", () => {
  expect(createRegion({ locale: 'en-US', decimalSeparator: ',' })).toMatchObject({
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});

test('separators for Arabic digits are replaced with Latin ones', () => {
  expect(
    createRegion({ locale: 'ar-EG', decimalSeparator: '٫', groupingSeparator: '٬' }),
  ).toMatchObject({ decimalSeparator: '.', groupingSeparator: ',' });
});

test('a language tag with Unicode extensions is accepted', () => {
  expect(createRegion({ locale: 'en-GB-u-fw-sun-mu-celsius' }).locale).toBe('en-GB');
});

test.each([null, 'XXX'])('currency %s falls back to USD', (currency) => {
  expect(createRegion({ locale: 'en', currency }).currency).toBe('USD');
});
