import * as v from 'valibot';

import { tagNameSchema } from './tag-name';

test('a tag name is trimmed, lowercased and loses its leading #', () => {
  expect(v.parse(tagNameSchema, ' #Road Trip ')).toBe('road trip');
});

test('the length limit counts code points', () => {
  expect(v.safeParse(tagNameSchema, '🍕'.repeat(20)).success).toBe(true);
});

test.each(['#', 'a'.repeat(21)])('"%s" is rejected', (name) => {
  expect(v.safeParse(tagNameSchema, name).success).toBe(false);
});
