import { setClock } from '@test/clock';
import { IRELAND_REGION, US_REGION } from '@test/regions';

import { createDeviceReceiptReader } from './device-receipt-reader';

const mockRecognizeText = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({ recognizeText: (uri) => mockRecognizeText(uri) }),
}));

const IMAGE_URI = 'file:///cache/receipt.jpg';

function createLine(text, x, y) {
  const boundingBox = { x, y, width: text.length * 12, height: 24 };
  return { text, boundingBox, elements: text.split(' ').map((text) => ({ text, boundingBox })) };
}

/** Resolves the native call as the library's Swift and Kotlin modules do, one block for each list. */
function setRecognizedBlocks(...lineLists) {
  const joinText = (items) => items.map(({ text }) => text).join('\n');
  const blocks = lineLists.map((lines) => ({
    text: joinText(lines),
    boundingBox: lines[0]?.boundingBox ?? { x: 0, y: 1600, width: 0, height: 0 },
    lines,
  }));
  mockRecognizeText.mockResolvedValue({ text: joinText(blocks), blocks });
}

function readReceipt(region = IRELAND_REGION) {
  return createDeviceReceiptReader(() => region).read(IMAGE_URI);
}

beforeEach(() => setClock('2027-03-18T17:42:00'));

test("reads Apple Vision's single block with fractional boxes", async () => {
  setRecognizedBlocks([
    createLine('Corner Bakery', 120.4, 40.2),
    createLine('TOTAL', 20.7, 200.5),
    createLine('23.40', 320.1, 201.3),
  ]);

  expect(await readReceipt()).toMatchObject({ total: '23.40', merchant: 'Corner Bakery' });
  expect(mockRecognizeText).toHaveBeenLastCalledWith(IMAGE_URI);
});

test('pairs labels with amounts that ML Kit returns in separate blocks', async () => {
  setRecognizedBlocks(
    [createLine('TOTAL', 20, 200), createLine('CASH', 20, 230)],
    [createLine('23.40', 320, 200), createLine('30.00', 320, 230)],
  );

  expect((await readReceipt()).total).toBe('23.40');
});

test('skips a line whose bounding box is empty', async () => {
  setRecognizedBlocks([
    { text: 'GRAND TOTAL 99.00', boundingBox: {}, elements: [] },
    createLine('TOTAL 23.40', 20, 200),
  ]);

  expect(await readReceipt()).toMatchObject({ total: '23.40', alternativeTotals: [] });
});

test.each([
  { region: IRELAND_REGION, expectedDate: '2027-03-02' },
  { region: US_REGION, expectedDate: '2027-02-03' },
])('reads 02/03/2027 as $expectedDate in $region.locale', async ({ region, expectedDate }) => {
  setClock('2027-03-03T12:00:00');
  setRecognizedBlocks([createLine('02/03/2027', 20, 80)]);

  expect((await readReceipt(region)).date).toBe(expectedDate);
});

test('returns no fields for an image without text', async () => {
  setRecognizedBlocks([]);

  expect(await readReceipt()).toEqual({ alternativeTotals: [] });
});

test('returns no fields when recognition rejects', async () => {
  mockRecognizeText.mockRejectedValue(
    Object.assign(new Error('Text recognition failed'), { code: 'RECOGNITION_FAILED' }),
  );

  expect(await readReceipt()).toEqual({ alternativeTotals: [] });
});

test('returns no fields after a timeout of exactly 8 seconds', async () => {
  mockRecognizeText.mockReturnValue(new Promise(() => {}));
  const handleResult = jest.fn();
  void readReceipt().then(handleResult);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleResult).toHaveBeenCalledWith({ alternativeTotals: [] });
});
