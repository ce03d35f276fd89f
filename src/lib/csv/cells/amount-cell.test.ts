import { parseAmountCell } from './amount-cell';

test.each([
  ['4.5', '4.5', false],
  ['+4,50', '4.50', false],
  ['−62,00', '62.00', true],
  ['.5', '0.5', false],
  ['4.50-', '4.50', true],
  ['($1,234.50)', '1234.50', true],
  ['€ -1.234,50', '1234.50', true],
  ['-1\u00a0234,50 zł', '1234.50', true],
  ['CHF 1’234.50', '1234.50', false],
  ['12,-', '12', false],
  ['Rs.500', '500', false],
  ['1.234.567', '1234567', false],
  ['1.300E+03', '1300', false],
  ["'-4.50", '4.50', true],
  ['－４.５０', '4.50', true],
  ['٤٫٥٠', '4.50', false],
])('reads %s', (text, decimal, isNegative) => {
  expect(parseAmountCell(text)).toMatchObject({ decimal, isNegative });
});

test.each([
  ['60.00 CR', 'income'],
  ['60.00Dr.', 'expense'],
  ['60,00 S', 'expense'],
  ['C$60.00', undefined],
])('reads the credit or debit mark of %s', (text, expectedType) => {
  expect(parseAmountCell(text).markedType).toBe(expectedType);
});

test.each([
  '',
  'n/a',
  '#REF!',
  'about 5',
  '12 50',
  '1,23,4',
  '1.234.56',
  '2026-05-14',
  '5%',
  '5k',
  '50p',
])('rejects "%s"', (text) => {
  expect(parseAmountCell(text)).toBeNull();
});
