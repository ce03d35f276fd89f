import { colord } from 'colord';
import { assert, integer, property, record } from 'fast-check';

import { findLowContrastScheme, getReadableColor } from './readable-color';
import { categoryColors } from './tokens';

test.each(Object.entries(categoryColors))(
  'preset %s is readable without adjustment',
  (_name, colorHex) => {
    expect(getReadableColor(colorHex)).toBe(colorHex);
  },
);

test.each([
  ['#ffff00', 'light'],
  ['#ffffff', 'light'],
  ['#000080', 'dark'],
  ['#000000', 'dark'],
])('%s has low contrast in the %s scheme', (colorHex, expectedScheme) => {
  expect(findLowContrastScheme(colorHex)).toBe(expectedScheme);
});

test('adjusting a colour keeps its hue', () => {
  expect(colord(getReadableColor('#ffff00')).hue()).toBe(60);
});

test('any adjusted colour is readable in both schemes', () => {
  const channel = integer({ min: 0, max: 255 });
  assert(
    property(record({ r: channel, g: channel, b: channel }), (color) => {
      expect(findLowContrastScheme(getReadableColor(color))).toBeUndefined();
    }),
    { numRuns: 2000 },
  );
});
