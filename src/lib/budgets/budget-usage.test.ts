import {
  calculateThresholdAmount,
  calculateUsagePct,
  compareUsageDescending,
  getReachedAlertLevels,
  getUsageStatus,
} from './budget-usage';

test.each([
  [0, 0, 'withinLimit'],
  [7999, 79, 'withinLimit'],
  [8000, 80, 'nearLimit'],
  [9999, 99, 'nearLimit'],
  [10_000, 100, 'exceeded'],
  [12_460, 124, 'exceeded'],
])('spentMinor %i of 10000 is %i%% and %s', (spentMinor, expectedPct, expectedStatus) => {
  const usage = { spentMinor, limitMinor: 10_000 };
  expect(calculateUsagePct(usage)).toBe(expectedPct);
  expect(getUsageStatus(usage)).toBe(expectedStatus);
});

test('one minor unit below the largest limit is not exceeded', () => {
  expect(getUsageStatus({ spentMinor: 1e14 - 1, limitMinor: 1e14 })).toBe('nearLimit');
});

test.each([
  [5699, []],
  [5700, ['threshold']],
  [9999, ['threshold']],
  [10_000, ['threshold', 'exceeded']],
])('spentMinor %i of 10000 with thresholdPct 57 reaches %j', (spentMinor, expectedLevels) => {
  expect(getReachedAlertLevels({ spentMinor, limitMinor: 10_000 }, 57)).toEqual(expectedLevels);
});

test('orders ratios that round to the same percentage', () => {
  const lower = { spentMinor: 8510, limitMinor: 10_000 };
  const higher = { spentMinor: 859, limitMinor: 1000 };
  expect([lower, higher].sort(compareUsageDescending)).toEqual([higher, lower]);
});

test('rounds the threshold amount up to the first amount that alerts', () => {
  expect(calculateThresholdAmount(999, 80)).toBe(800);
});
