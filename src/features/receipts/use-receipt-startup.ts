import { router } from 'expo-router';
import { useEffect } from 'react';

import { useToast } from '@/components/toast-provider';
import type { FileStorage } from '@/services/file-storage';
import { useServices } from '@/services/services-context';

import { findPendingLibraryImage } from './photo-library';
import { clearReceiptCache } from './receipt-files';
import { PENDING_ORIGINAL_PATH } from './receipt-paths';

async function resumeInterruptedScan(fileStorage: FileStorage): Promise<void> {
  const imageUri = await findPendingLibraryImage();
  if (!imageUri) return;
  await fileStorage.moveFromUri(imageUri, PENDING_ORIGINAL_PATH);
  router.navigate('/scan');
}

/** Deletes the previous run's temporary images, and resumes a scan that Android interrupted. */
export function useReceiptStartup(): void {
  const { fileStorage } = useServices();
  const { showToast } = useToast();

  useEffect(() => {
    // The picker writes its pending image to the cache on request, so the cache is cleared first.
    clearReceiptCache(fileStorage)
      .then(() => resumeInterruptedScan(fileStorage))
      .catch(() =>
        showToast({
          message: "Couldn't open the photo you chose. Choose it again.",
          isError: true,
        }),
      );
  }, [fileStorage, showToast]);
}
