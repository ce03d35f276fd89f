import { recognizeText } from 'expo-mlkit-ocr';

import type { RecognizedLine } from '@/lib/receipts/parse-receipt';
import type { Region } from '@/lib/region/region';
import { createReceiptReader, type ReceiptReader } from '@/services/receipt-reader';

/** imageUri must be a file URI of an upright image: iOS scales boxes by the unrotated size. */
async function recognizeLines(imageUri: string): Promise<RecognizedLine[]> {
  const { blocks } = await recognizeText(imageUri);
  const lines = blocks.flatMap((block) => block.lines);
  // Despite the library's types, Android returns {} for a line that ML Kit cannot locate.
  return lines
    .filter(({ boundingBox }) => Number.isFinite(boundingBox.x))
    .map(({ text, boundingBox }) => ({ text, ...boundingBox }));
}

/** Reads with Apple Vision on iOS and the bundled ML Kit model on Android, without a network. */
export function createDeviceReceiptReader(getRegion: () => Region): ReceiptReader {
  return createReceiptReader(recognizeLines, getRegion);
}
