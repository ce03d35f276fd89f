import type { StoragePath } from '@/services/file-storage';

export const RECEIPTS_DIRECTORY = 'documents/receipts';
export const RECEIPT_DRAFTS_DIRECTORY = 'cache/receipt-drafts';
/** An image that was picked before Android destroyed the activity, and is not scanned yet. */
export const PENDING_ORIGINAL_PATH: StoragePath = `${RECEIPT_DRAFTS_DIRECTORY}/pending-original`;

/** fileName is a transaction's receiptImagePath. */
export function getReceiptPath(fileName: string): StoragePath {
  return `${RECEIPTS_DIRECTORY}/${fileName}`;
}

/** A draft is an image whose transaction is not saved yet. It keeps its fileName when it is. */
export function getReceiptDraftPath(fileName: string): StoragePath {
  return `${RECEIPT_DRAFTS_DIRECTORY}/${fileName}`;
}
