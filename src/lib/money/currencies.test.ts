import { getCurrency, searchCurrencies } from './currencies';

test.each([
  ['EUR', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['HUF', 2],
  ['IDR', 2],
  ['IQD', 3],
  ['MGA', 2],
])('%s has %i minor digits, as in ISO 4217', (code, expectedDigits) => {
  expect(getCurrency(code).minorDigits).toBe(expectedDigits);
});

test('getCurrency rejects an unknown code', () => {
  expect(() => getCurrency('ABC')).toThrow('code must be an ISO 4217 code, received "ABC"');
});

test('searchCurrencies lists a code match before name matches', () => {
  expect(searchCurrencies('dop')[0].code).toBe('DOP');
});

test('searchCurrencies ignores accents in names', () => {
  expect(searchCurrencies('cordoba').map(({ code }) => code)).toEqual(['NIO']);
});
