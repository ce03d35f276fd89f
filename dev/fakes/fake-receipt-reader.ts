import { getToday, shiftDate } from '@/lib/dates/local-date';
import type { RecognizedLine } from '@/lib/receipts/parse-receipt';
import type { Region } from '@/lib/region/region';
import { createReceiptReader, type ReceiptReader } from '@/services/receipt-reader';

export const RECEIPT_SCENARIOS = [
  'readable',
  'ambiguous',
  'foreign',
  'no-total',
  'fails',
  'slow',
] as const;

type ReceiptScenario = (typeof RECEIPT_SCENARIOS)[number];

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 24;
const ROW_HEIGHT = 32;

function layOutRows(rows: string[]): RecognizedLine[] {
  return rows.map((text, rowIndex) => ({
    text,
    x: 0,
    y: rowIndex * ROW_HEIGHT,
    width: text.length * CHARACTER_WIDTH,
    height: TEXT_HEIGHT,
  }));
}

// Dates are relative to today, because the parser rejects a date far from the day of capture.
async function recognizeLines(scenario: ReceiptScenario): Promise<RecognizedLine[]> {
  const today = getToday();
  switch (scenario) {
    case 'readable':
      return layOutRows([
        'Corner Market',
        `${today} 17:42`,
        'Sourdough 4.20',
        'Olive oil 9.95',
        'Tomatoes 3.15',
        'Coffee beans 8.70',
        'SUBTOTAL 26.00',
        'DISCOUNT -2.60',
        'TOTAL 23.40',
        'CASH 30.00',
        'CHANGE 6.60',
      ]);
    case 'ambiguous':
      return layOutRows([
        'Noodle Bar',
        `${today} 13:10`,
        'TOTAL 20.00',
        'VISA 24.00',
        'AMOUNT 22.00',
      ]);
    case 'foreign':
      return layOutRows([
        'Harbour Books',
        `${shiftDate(today, -3)} 11:05`,
        'Paperback £9.99',
        'Road atlas £8.50',
        'TOTAL GBP 18.49',
      ]);
    case 'no-total':
      return layOutRows([
        'Corner Bakery',
        `${shiftDate(today, -1)} 08:15`,
        'Croissant 3.10',
        'Rye loaf 5.25',
      ]);
    case 'fails':
      throw new Error('simulated failure: receipt=fails');
    case 'slow':
      return new Promise(() => {});
  }
}

/** Ignores the image, and passes fixed text through the production timeout and parser. */
export function createFakeReceiptReader(
  getRegion: () => Region,
  scenario: ReceiptScenario = 'readable',
): ReceiptReader {
  return createReceiptReader(() => recognizeLines(scenario), getRegion);
}
