import fc from 'fast-check';

import { calculateSharePcts, formatSharePct } from './shares';

test.each([
  [[450], [100]],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [65_000, 34_020, 12_460, 8600, 4770],
    [52, 27, 10, 7, 4],
  ],
  [
    [1e14, 1],
    [100, 0],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('the shares of %j are %j', (amounts, expectedPcts) => {
  expect(calculateSharePcts(amounts)).toEqual(expectedPcts);
});

test('shares always add up to 100', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1e14 }), { minLength: 1, maxLength: 150, size: 'max' }),
      (amounts) => {
        expect(calculateSharePcts(amounts).reduce((sum, pct) => sum + pct)).toBe(100);
      },
    ),
  );
});

test('a share of 0 reads "<1%"', () => {
  expect([0, 1].map(formatSharePct)).toEqual(['<1%', '1%']);
});
