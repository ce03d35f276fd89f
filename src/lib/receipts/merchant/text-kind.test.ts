import { classifyText } from './text-kind';

test.each([
  ['daily grind', 'name'],
  ["bill's fish camp", 'name'],
  ['9th street cafe', 'name'],
  ['burger barn 55210', 'name'],
  ['london road', 'location'],
  ['418 harbor blvd', 'address'],
  ['monterey, ca 93940', 'address'],
  ['oxford ox1 4ap', 'address'],
  ['(718) 555-0101', 'contact'],
  ['tax invoice', 'document'],
  ['delivery', 'document'],
  ['howwasyourmeal', 'message'],
  ['join us for brunch', 'message'],
  ['bread 3.10', 'price'],
  ['3180303', 'noise'],
])('%j is of kind %s', (text, expectedKind) => {
  expect(classifyText(text)).toBe(expectedKind);
});
