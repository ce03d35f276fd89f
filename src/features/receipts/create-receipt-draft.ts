import type { Services } from '@/services/services';

import { encodeReceiptImage } from './encode-receipt-image';
import { getReceiptDraftPath } from './receipt-paths';

type DraftServices = Pick<Services, 'fileStorage' | 'cryptography'>;

/**
 * Encodes the temporary file that the camera or picker created as a draft, and deletes that
 * original. Returns the draft's unique file name.
 */
export async function createReceiptDraft(
  services: DraftServices,
  originalUri: string,
): Promise<string> {
  const fileName = `${services.cryptography.createUuid()}.jpg`;
  try {
    const encodedUri = await encodeReceiptImage(originalUri);
    await services.fileStorage.moveFromUri(encodedUri, getReceiptDraftPath(fileName));
    return fileName;
  } finally {
    // On a failure, clearReceiptCache deletes the original at the next launch.
    await deleteOriginal(services, originalUri).catch(() => {});
  }
}

async function deleteOriginal(
  { fileStorage, cryptography }: DraftServices,
  originalUri: string,
): Promise<void> {
  // FileStorage deletes by StoragePath only, so the file is moved to one first.
  const path = getReceiptDraftPath(cryptography.createUuid());
  await fileStorage.moveFromUri(originalUri, path);
  await fileStorage.deletePath(path);
}
