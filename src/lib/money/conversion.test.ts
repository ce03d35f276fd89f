import fc from 'fast-check';

import { calculateBaseAmount, findInverseQuote, invertRate, multiplyRates } from './conversion';
import { currencies } from './currencies';

test.each([
  [1000, 'USD', '0.92', 'EUR', 920],
  [100, 'USD', '1.005', 'EUR', 101],
  [1000, 'JPY', '0.0061', 'EUR', 610],
  [1234, 'KWD', '3', 'EUR', 370],
  [450, 'EUR', '163', 'JPY', 734],
  [1235, 'BHD', '2.45', 'EUR', 303],
  [450_000_000, 'LBP', '0.0000111732', 'USD', 5028],
  [1, 'VND', '0.000036', 'EUR', 0],
])(
  '%i minor %s at %s in base %s is %i',
  (amountMinor, currency, rateToBase, baseCurrency, expectedMinor) => {
    expect(calculateBaseAmount({ amountMinor, currency, rateToBase, baseCurrency })).toBe(
      expectedMinor,
    );
  },
);

test('the base currency ignores the rate', () => {
  expect(
    calculateBaseAmount({
      amountMinor: 450,
      currency: 'EUR',
      rateToBase: '2',
      baseCurrency: 'EUR',
    }),
  ).toBe(450);
});

test('a zero rate is rejected', () => {
  expect(() =>
    calculateBaseAmount({ amountMinor: 1, currency: 'USD', rateToBase: '0', baseCurrency: 'EUR' }),
  ).toThrow('rateToBase must be greater than 0, received "0"');
});

test('any conversion equals exact integer arithmetic rounded half away from zero', () => {
  const currency = fc.constantFrom(...currencies);
  const positiveInteger = fc.integer({ min: 1, max: 99_999_999 });
  fc.assert(
    fc.property(
      positiveInteger,
      positiveInteger,
      currency,
      currency,
      (amountMinor, rateMillionths, source, base) => {
        fc.pre(source !== base);
        const numerator =
          BigInt(amountMinor) * BigInt(rateMillionths) * BigInt(10 ** base.minorDigits);
        const denominator = BigInt(10 ** (6 + source.minorDigits));

        const baseAmountMinor = calculateBaseAmount({
          amountMinor,
          currency: source.code,
          rateToBase: (rateMillionths / 1e6).toFixed(6),
          baseCurrency: base.code,
        });

        expect(baseAmountMinor).toBe(Number((2n * numerator + denominator) / (2n * denominator)));
      },
    ),
    { numRuns: 2000 },
  );
});

test('an inverted rate keeps 15 significant digits', () => {
  expect(invertRate('27500')).toBe('0.0000363636363636364');
});

test('a very small computed rate has no exponent', () => {
  expect(multiplyRates('0.0001', '0.0001')).toBe('0.00000001');
});

test.each(['150', '27500', '1.0842'])('findInverseQuote recovers a rate typed as %s', (quote) => {
  expect(findInverseQuote(invertRate(quote))).toBe(quote);
});

test.each(['0.92', '0.5', '0.0000111732'])('findInverseQuote leaves %s as it was typed', (rate) => {
  expect(findInverseQuote(rate)).toBeNull();
});
