import fc from 'fast-check';

import { calculateEditDistance, isWithinOneEdit } from './edit-distance';

test.each([
  ['kitten', 'sitting', 3],
  ['', 'total', 5],
  ['total', 'total', 0],
])('the distance from %j to %j is %d', (source, target, expectedDistance) => {
  expect(calculateEditDistance(source, target)).toBe(expectedDistance);
});

test('isWithinOneEdit agrees with calculateEditDistance', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 4 });

  fc.assert(
    fc.property(word, word, (source, target) => {
      expect(isWithinOneEdit(source, target)).toBe(calculateEditDistance(source, target) <= 1);
    }),
  );
});
