import fc from 'fast-check';

import { isLocalDate } from '@/lib/dates/local-date';
import { createLines, rotateLines } from '@test/receipt-lines';
import { COMMONWEALTH_SAMPLES } from '@test/receipt-samples-commonwealth';
import { OTHER_REGION_SAMPLES } from '@test/receipt-samples-other-regions';
import { US_RESTAURANT_SAMPLES } from '@test/receipt-samples-us-restaurants';
import { US_SHOP_SAMPLES } from '@test/receipt-samples-us-shops';
import { WESTERN_EUROPE_SAMPLES } from '@test/receipt-samples-western-europe';

import { parseReceipt } from './parse-receipt';

const context = { locale: 'en-US', currency: 'USD', capturedOn: '2026-04-10' };
const samples = [
  ...US_SHOP_SAMPLES,
  ...US_RESTAURANT_SAMPLES,
  ...COMMONWEALTH_SAMPLES,
  ...WESTERN_EUROPE_SAMPLES,
  ...OTHER_REGION_SAMPLES,
];

test('reads a merchant and a total without a date', () => {
  expect(parseReceipt(createLines('Corner Bakery\nTOTAL 23.40'), context)).toEqual({
    total: '23.40',
    merchant: 'Corner Bakery',
    alternativeTotals: [],
  });
});

test('keeps the merchant and the date when items have no total line', () => {
  const lines = createLines('CORNER MARKET\n03/18/2026\nBread | 3.10\nCheese | 5.25');

  expect(parseReceipt(lines, context)).toEqual({
    date: '2026-03-18',
    merchant: 'Corner Market',
    alternativeTotals: [],
  });
});

test('returns no field for no lines', () => {
  expect(parseReceipt([], context)).toEqual({ alternativeTotals: [] });
});

test('reads the day first when a US device scans a receipt in pounds', () => {
  const lines = createLines('04/03/2026\nTOTAL | £8.20');

  expect(parseReceipt(lines, context)).toMatchObject({ currency: 'GBP', date: '2026-03-04' });
});

test('reads lines whose bounding boxes are empty', () => {
  const lines = ['Corner Bakery', 'TOTAL 23.40', 'CASH 30.00'].map((text) => ({
    text,
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  }));

  expect(parseReceipt(lines, context).total).toBe('23.40');
});

describe.each(samples)('$description', ({ text, locale, currency, expected }) => {
  const lines = createLines(text);

  test.each([
    ['upright', lines],
    ['tilted by 12 degrees', rotateLines(lines, 12)],
    ['tilted by -7 degrees', rotateLines(lines, -7)],
  ])('is read %s', (_, photoLines) => {
    expect(parseReceipt(photoLines, { ...context, locale, currency })).toMatchObject({
      ...expected,
      date: '2026-03-04',
    });
  });
});

describe('for arbitrary lines', () => {
  const sampleTexts = samples.flatMap((sample) => createLines(sample.text).map(({ text }) => text));
  // Few distinct coordinates produce ties, where a sort could depend on the input order.
  const coordinate = fc.oneof(
    { weight: 8, arbitrary: fc.nat(8).map((index) => index * 25) },
    { weight: 1, arbitrary: fc.double() },
  );
  const arbitraryLines = fc.array(
    fc.record({
      text: fc.oneof(
        fc.constantFrom(...sampleTexts),
        fc.constantFrom('TOTAL', '4.50'),
        fc.string({ unit: 'binary' }),
      ),
      x: coordinate,
      y: coordinate,
      width: coordinate,
      height: coordinate,
    }),
    { maxLength: 60, size: 'max' },
  );

  test('returns well-formed fields and never throws', () => {
    fc.assert(
      fc.property(
        arbitraryLines,
        fc.constantFrom('USD', 'IDR', 'KWD', '???'),
        (lines, currency) => {
          const { total, date, alternativeTotals } = parseReceipt(lines, { ...context, currency });

          expect([total, ...alternativeTotals].join(' ')).toMatch(/^(\d+(\.\d{2,3})?( |$)){0,3}$/);
          expect(date === undefined || isLocalDate(date)).toBe(true);
        },
      ),
    );
  });

  test('ignores the order of lines', () => {
    const permutations = arbitraryLines.chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );

    fc.assert(
      fc.property(permutations, ([lines, shuffledLines]) => {
        expect(parseReceipt(shuffledLines, context)).toEqual(parseReceipt(lines, context));
      }),
    );
  });
});
