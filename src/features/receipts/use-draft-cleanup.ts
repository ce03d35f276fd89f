import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

import { deleteReceiptDraft } from './receipt-files';

/** Deletes the draft named fileName, if there is one, when fileName changes and on unmount. */
export function useDraftCleanup(fileName: string | null): void {
  const { fileStorage } = useServices();
  useEffect(() => {
    if (!fileName) return;
    return () => void deleteReceiptDraft(fileStorage, fileName);
  }, [fileName, fileStorage]);
}
