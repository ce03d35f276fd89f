import { formatList } from './format-list';

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats %j as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
