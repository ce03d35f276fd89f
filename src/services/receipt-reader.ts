import { runWithTimeout } from '@/lib/async/run-with-timeout';
import { getToday } from '@/lib/dates/local-date';
import {
  type ParsedReceipt,
  parseReceipt,
  type RecognizedLine,
} from '@/lib/receipts/parse-receipt';
import type { Region } from '@/lib/region/region';

const RECOGNITION_TIMEOUT_MS = 8000;

export interface ReceiptReader {
  /** Never rejects: a failure, or the 8-second timeout, resolves to a result with no fields. */
  read(imageUri: string): Promise<ParsedReceipt>;
}

export type TextRecognizer = (imageUri: string) => Promise<RecognizedLine[]>;

/** Adds the timeout, the parser and the empty result on failure to a text recognizer. */
export function createReceiptReader(
  recognizeLines: TextRecognizer,
  getRegion: () => Region,
): ReceiptReader {
  return {
    async read(imageUri) {
      try {
        const lines = await runWithTimeout(() => recognizeLines(imageUri), RECOGNITION_TIMEOUT_MS);
        const { locale, currency } = getRegion();
        return parseReceipt(lines, { locale, currency, capturedOn: getToday() });
      } catch {
        return { alternativeTotals: [] };
      }
    },
  };
}
