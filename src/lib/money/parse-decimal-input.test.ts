import { GERMANY_REGION, US_REGION } from '@test/regions';

import { parseDecimalInput } from './parse-decimal-input';

test.each([
  ['0.92', '0.92'],
  ['0,92', '0.92'],
  ['0,920', '0.92'],
  ['٠٫٩٢', '0.92'],
  ['۰٫۹۲', '0.92'],
  ['.5', '0.5'],
  ['3.', '3'],
  ['27.500', '27.5'],
  ['27,500.25', '27500.25'],
  ['1,000,000', '1000000'],
  ['0.00000001', '0.00000001'],
])('"%s" in en-US is %s', (input, expectedValue) => {
  expect(parseDecimalInput(input, US_REGION)).toEqual({ status: 'valid', value: expectedValue });
});

test.each([
  ['27,500', US_REGION],
  ['27.500', GERMANY_REGION],
])('"%s" is ambiguous when its separator is the grouping separator', (input, region) => {
  expect(parseDecimalInput(input, region)).toEqual({
    status: 'ambiguous',
    groupedValue: '27500',
    fractionalValue: '27.5',
  });
});

test.each(['', '.', 'abc', '-1', '1e5', '1.2.3'])('"%s" is invalid', (input) => {
  expect(parseDecimalInput(input, US_REGION)).toEqual({ status: 'invalid' });
});
