import { tagNameSchema } from './tag-name';

test('a tag name is trimmed, lowercased and loses its leading #', () => {
  expect(tagNameSchema.parse(' #Road Trip ')).toBe('road trip');
});

test('the length limit counts code points', () => {
  expect(tagNameSchema.safeParse('🍕'.repeat(20)).success).toBe(true);
});

test.each(['#', 'a'.repeat(21)])('"%s" is rejected', (name) => {
  expect(tagNameSchema.safeParse(name).success).toBe(false);
});
