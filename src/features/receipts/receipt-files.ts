import type { FileStorage, StoragePath } from '@/services/file-storage';

import {
  getReceiptDraftPath,
  getReceiptPath,
  PENDING_ORIGINAL_PATH,
  RECEIPT_DRAFTS_DIRECTORY,
} from './receipt-paths';

// The output directories of expo-camera, expo-image-picker and expo-image-manipulator.
const NATIVE_OUTPUT_DIRECTORIES: readonly StoragePath[] = [
  'cache/Camera',
  'cache/ImagePicker',
  'cache/ImageManipulator',
];

/** A transaction's receiptImagePath before and after a save. */
interface ReceiptChange {
  previousFileName: string | null;
  fileName: string | null;
}

/** Never rejects: a leftover file must not fail the operation that stopped using it. */
async function deleteUnusedPath(fileStorage: FileStorage, path: StoragePath): Promise<void> {
  await fileStorage.deletePath(path).catch(() => {});
}

async function hasFile(fileStorage: FileStorage, path: StoragePath): Promise<boolean> {
  return (await fileStorage.getFileSize(path)) !== null;
}

async function findUri(fileStorage: FileStorage, path: StoragePath): Promise<string | null> {
  return (await hasFile(fileStorage, path)) ? fileStorage.getUri(path) : null;
}

export function findPendingOriginalUri(fileStorage: FileStorage): Promise<string | null> {
  return findUri(fileStorage, PENDING_ORIGINAL_PATH);
}

/** Returns the URI of the saved image or of its draft, or null when neither exists. */
export async function findReceiptUri(
  fileStorage: FileStorage,
  fileName: string,
): Promise<string | null> {
  const savedUri = await findUri(fileStorage, getReceiptPath(fileName));
  return savedUri ?? findUri(fileStorage, getReceiptDraftPath(fileName));
}

export function deleteReceiptFile(fileStorage: FileStorage, fileName: string): Promise<void> {
  return deleteUnusedPath(fileStorage, getReceiptPath(fileName));
}

/** Does nothing when fileName is a saved image. */
export function deleteReceiptDraft(fileStorage: FileStorage, fileName: string): Promise<void> {
  return deleteUnusedPath(fileStorage, getReceiptDraftPath(fileName));
}

/** Deletes every draft and every camera or picker original. No scan or form may be open. */
export async function clearReceiptCache(fileStorage: FileStorage): Promise<void> {
  for (const directory of [RECEIPT_DRAFTS_DIRECTORY, ...NATIVE_OUTPUT_DIRECTORIES] as const) {
    await deleteUnusedPath(fileStorage, directory);
  }
}

/**
 * Stores a new image before commitRow, and deletes the image that it replaces after, so that a
 * committed row never names a missing file. On a failure, the draft and the previous image remain.
 */
export async function commitWithReceipt<Result>(
  fileStorage: FileStorage,
  { previousFileName, fileName }: ReceiptChange,
  commitRow: () => Promise<Result>,
): Promise<Result> {
  if (fileName === previousFileName) return commitRow();

  const result = await (fileName ? commitWithDraft(fileStorage, fileName, commitRow) : commitRow());
  if (previousFileName) await deleteReceiptFile(fileStorage, previousFileName);
  return result;
}

async function commitWithDraft<Result>(
  fileStorage: FileStorage,
  fileName: string,
  commitRow: () => Promise<Result>,
): Promise<Result> {
  // A stored file is never rewritten, and only the save that created it may delete it on a failure.
  if (await hasFile(fileStorage, getReceiptPath(fileName))) return commitRow();

  try {
    await fileStorage.copyFile(getReceiptDraftPath(fileName), getReceiptPath(fileName));
    const result = await commitRow();
    await deleteReceiptDraft(fileStorage, fileName);
    return result;
  } catch (error) {
    await deleteReceiptFile(fileStorage, fileName);
    throw error;
  }
}
