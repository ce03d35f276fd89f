import {
  detectAmountFormat,
  findAmounts,
  formatValue,
  normalizeAmounts,
  recoverAmount,
} from './amounts';

function readAmounts(text, currency) {
  const format = detectAmountFormat([text], currency);
  return findAmounts(normalizeAmounts(text, format), format).map(({ value }) =>
    formatValue(value, format),
  );
}

test.each([
  ['$1,234.56', 'USD', '1234.56'],
  ['1.234,56', 'EUR', '1234.56'],
  ['1 234,56', 'EUR', '1234.56'],
  ['2 234.56', 'USD', '234.56'],
  ["1'234.50", 'CHF', '1234.50'],
  ['1,23,456.00', 'INR', '123456.00'],
  ['129,-', 'NOK', '129.00'],
  ['385 kc', 'CZK', '385.00'],
  ['rp 60.500', 'IDR', '60500'],
  ['1,200', 'JPY', '1200'],
  ['23.40', 'JPY', '23.40'],
  ['2.125', 'KWD', '2.125'],
  ['tax .75', 'USD', '0.75'],
  ['1o.5o', 'USD', '10.50'],
  ['12. 50', 'USD', '12.50'],
  ['s4.00', 'USD', '4.00'],
  ['s4,00', 'EUR', '54.00'],
])('reads %j in %s as %s', (text, currency, expectedAmount) => {
  expect(readAmounts(text, currency)).toEqual([expectedAmount]);
});

test.each(['04.03.26', '8.25 %', '1.25 lb', '3.459', 'store 1490'])(
  '%j is not an amount',
  (text) => {
    expect(readAmounts(text, 'USD')).toEqual([]);
  },
);

test.each([
  ['total 23 40', 23_400],
  ['total 2340', 23_400],
  ['total 23.401', 23_400],
  ['total 23.4', 23_400],
  ['total $120', 120_000],
])('recoverAmount reads %j as %d among amounts near 8.00', (text, expectedValue) => {
  expect(recoverAmount(text, 8000)).toBe(expectedValue);
});
