import { createDonutSlices, findSliceAtPoint } from './donut-slices';

function createSlices(amounts: number[]) {
  return createDonutSlices(amounts.map((spentMinor) => ({ spentMinor })));
}

function getDegrees({ startAngle, endAngle }) {
  return Math.round(((endAngle - startAngle) * 180) / Math.PI);
}

test('one category is a full circle', () => {
  expect(createSlices([450]).map(getDegrees)).toEqual([360]);
});

test('angles are proportional to spending', () => {
  expect(createSlices([600, 300, 100]).map(getDegrees)).toEqual([216, 108, 36]);
});

test('thirty equal categories each get a slice', () => {
  expect(createSlices(Array(30).fill(100)).map(getDegrees)).toEqual(Array(30).fill(12));
});

test('categories too small to draw share the last slice', () => {
  const slices = createSlices([7100, ...Array(29).fill(100)]);
  expect(slices.map(({ items, spentMinor }) => [items.length, spentMinor])).toEqual([
    [1, 7100],
    [29, 2900],
  ]);
});

test('a tiny category stays visible', () => {
  expect(createSlices([1_000_000, 1]).map(getDegrees)).toEqual([353, 7]);
});

test('amounts that rounded to 0 give no slices', () => {
  expect(createSlices([0])).toEqual([]);
});

test.each([
  ['right', 90, 0, 500],
  ['bottom left', -60, 60, 300],
  ['top left', -10, -90, 200],
])('finds the slice at the %s', (_position, x, y, expectedSpentMinor) => {
  expect(findSliceAtPoint(createSlices([500, 300, 200]), x, y).spentMinor).toBe(expectedSpentMinor);
});
