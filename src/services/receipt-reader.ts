import type { ParsedReceipt } from '@/lib/receipts/parse-receipt';

export interface ReceiptReader {
  /** Never rejects: a failure, or the 8-second timeout, resolves to a result with no fields. */
  read(imageUri: string): Promise<ParsedReceipt>;
}
