import type { ParsedReceipt } from '@/lib/receipts/parse-receipt';

export interface ReceiptScan {
  /** The image's draft. Whoever receives the scan must save or delete it. */
  fileName: string;
  receipt: ParsedReceipt;
}
