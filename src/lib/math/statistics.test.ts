import { calculateMedian, calculateQuantile, calculateWeightedSum, findMaxBy } from './statistics';

test('calculateQuantile sorts numerically', () => {
  expect(calculateQuantile([100, 9, 20, 3, 50], 0.25)).toBe(9);
});

test('calculateMedian returns 0 for no values', () => {
  expect(calculateMedian([])).toBe(0);
});

test('findMaxBy returns the first of equal items', () => {
  expect(findMaxBy(['a', 'bb', 'cc'], (text) => text.length)).toBe('bb');
});

test('calculateWeightedSum counts true as 1', () => {
  expect(calculateWeightedSum({ isLarge: 2, rowCount: -0.5 }, { isLarge: true, rowCount: 3 })).toBe(
    0.5,
  );
});
