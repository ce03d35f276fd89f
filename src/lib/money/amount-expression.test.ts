import fc from 'fast-check';

import { GERMANY_REGION } from '@test/regions';

import {
  applyAmountKey,
  evaluateAmountExpression,
  formatAmountExpression,
} from './amount-expression';

function typeKeys(keys, currency = 'EUR') {
  return [...keys].reduce((expression, key) => applyAmountKey(expression, key, currency), '');
}

describe('applyAmountKey', () => {
  test.each([
    ['drops a leading zero', '05', 'EUR', '5'],
    ['adds a zero before a leading separator', '.5', 'EUR', '0.5'],
    ['ignores a second separator', '1.2.3', 'EUR', '1.23'],
    ['ignores a digit past the minor digits', '4.509', 'EUR', '4.50'],
    ['accepts three minor digits in KWD', '1.2345', 'KWD', '1.234'],
    ['ignores the separator in JPY', '4.', 'JPY', '4'],
    ['ignores a digit past the maximum amount', '9999999999', 'EUR', '999999999'],
    ['ignores a leading operator', '-5', 'EUR', '5'],
    ['replaces a trailing operator', '5+*2', 'EUR', '5*2'],
    ['accepts a fractional multiplier in JPY', '500*1.08', 'JPY', '500*1.08'],
  ])('%s', (_name, keys, currency, expectedExpression) => {
    expect(typeKeys(keys, currency)).toBe(expectedExpression);
  });

  test('backspace removes the last character', () => {
    expect(applyAmountKey('4.5', 'backspace', 'EUR')).toBe('4.');
  });
});

describe('evaluateAmountExpression', () => {
  test.each([
    ['adds exactly in decimal', '0.1+0.2', '0.3'],
    ['multiplies before adding', '2+3*4', '14'],
    ['subtracts a product', '10-2*3', '4'],
    ['divides from left to right', '100/5/2', '10'],
    ['rounds only the final result', '10/3*3', '10'],
    ['rounds a half away from zero', '0.01/3*1.5', '0.01'],
    ['ignores a trailing operator', '4.5+', '4.5'],
    ['can be negative', '2-5', '-3'],
    ['is zero when empty', '', '0'],
  ])('%s', (_name, expression, expectedValue) => {
    expect(evaluateAmountExpression(expression, 'EUR')).toBe(expectedValue);
  });

  test('is undefined for a division by zero', () => {
    expect(evaluateAmountExpression('1+5/0', 'EUR')).toBeUndefined();
  });

  test('does not round a single operand', () => {
    expect(evaluateAmountExpression('4.5', 'JPY')).toBe('4.5');
  });

  test('never throws for any key sequence', () => {
    const key = fc.constantFrom(...'0019.+-*/', 'backspace');
    fc.assert(
      fc.property(fc.array(key, { maxLength: 30 }), (keys) => {
        expect(() => evaluateAmountExpression(typeKeys(keys), 'EUR')).not.toThrow();
      }),
      { numRuns: 1000 },
    );
  });
});

test("formatAmountExpression uses the region's separators", () => {
  expect(formatAmountExpression('1200.5*2', GERMANY_REGION)).toBe('1.200,5 × 2');
});
