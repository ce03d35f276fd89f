import { countCodePoints, foldCase, normalizeSearchText, normalizeText } from './normalize-text';

test('normalizeText trims and composes', () => {
  expect(normalizeText(' Cafe\u0301 ')).toBe('Caf\u00e9');
});

test.each([
  ['ЕДА', 'еда'],
  ['Straße', 'strasse'],
  ['ΚΑΦΕΣ', 'καφεσ'],
  ['CAFÉ', 'café'],
])('foldCase folds %s to %s', (text, expectedKey) => {
  expect(foldCase(text)).toBe(expectedKey);
});

test.each([
  ['Café', 'cafe'],
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'istanbul'],
  ['Καφές', 'καφεσ'],
  ['Joe’s\n  bar', "joe's bar"],
  ['パン', 'パン'],
])('normalizeSearchText converts %j to %j', (text, expectedKey) => {
  expect(normalizeSearchText(text)).toBe(expectedKey);
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🍕')).toBe(2);
});
