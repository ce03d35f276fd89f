import type { StoragePath } from '@/services/file-storage';

export const RECEIPTS_DIRECTORY = 'documents/receipts';

/** fileName is a transaction's receiptImagePath. */
export function getReceiptPath(fileName: string): StoragePath {
  return `${RECEIPTS_DIRECTORY}/${fileName}`;
}
