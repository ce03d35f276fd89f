import { US_REGION } from '@test/regions';

import { formatCount } from './format-count';

test.each([
  [1, 'entry', '1 entry'],
  [1500, 'entry', '1,500 entries'],
  [14, 'day', '14 days'],
])('formats %i × %s as "%s"', (count, noun, expectedText) => {
  expect(formatCount(count, noun, US_REGION)).toBe(expectedText);
});
