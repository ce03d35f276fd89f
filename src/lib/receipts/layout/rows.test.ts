import { createLines, rotateLines, transformLines } from '@test/receipt-lines';

import { buildRows } from './rows';

const expectedTexts = [
  'corner market',
  'sourdough bread\t3.10',
  'cheese\t5.25',
  'sparkling water\t1.20',
  'olive oil\t8.45',
  'subtotal\t18.00',
  'tax\t1.44',
  'total\t19.44',
  'cash\t20.00',
  'change\t0.56',
];
const lines = createLines(expectedTexts.join('\n').replaceAll('\t', '|'));

function buildRowTexts(photoLines) {
  return buildRows(photoLines).map(({ text }) => text);
}

test.each([0, 3, -4, 15, -15, 90, 180, 265])('rebuilds rows rotated by %d degrees', (degrees) => {
  expect(buildRowTexts(rotateLines(lines, degrees))).toEqual(expectedTexts);
});

test('rebuilds rows when shear puts each amount level with the next label', () => {
  const shearedLines = transformLines(lines, (x, y) => ({ x, y: y + 0.065 * x }));

  expect(buildRowTexts(shearedLines)).toEqual(expectedTexts);
});

test('rebuilds rows whose slope grows down the receipt', () => {
  const warpedLines = transformLines(lines, (x, y) => ({ x, y: y + (x * y) / 4000 }));

  expect(buildRowTexts(warpedLines)).toEqual(expectedTexts);
});

test('measures the height of text, not of its tilted box', () => {
  const [firstRow] = buildRows(rotateLines(lines, 12));

  expect(firstRow.relativeHeight).toBeCloseTo(1, 1);
});

test('leaves out text beside the receipt', () => {
  const menuLine = { text: 'Pale Ale 6.50', x: 600, y: 196, width: 156, height: 24 };

  expect(buildRowTexts([...lines, menuLine])).toEqual(expectedTexts);
});

test('joins adjacent digit groups with a space', () => {
  const digitGroupLines = [
    { text: '2', x: 0, y: 0, width: 12, height: 24 },
    { text: '480,00', x: 24, y: 0, width: 72, height: 24 },
  ];

  expect(buildRowTexts(digitGroupLines)).toEqual(['2 480,00']);
});

test('leaves out separator lines', () => {
  expect(buildRowTexts(createLines('Café\n--------\nTotal | 2,00'))).toEqual([
    'cafe',
    'total\t2,00',
  ]);
});

test('keeps the first and last rows of a very long receipt', () => {
  const texts = buildRowTexts(createLines(`Depot\n${'Bolt | 0.10\n'.repeat(1000)}Total | 100.00`));

  expect([texts[0], texts.at(-1)]).toEqual(['depot', 'total\t100.00']);
});
