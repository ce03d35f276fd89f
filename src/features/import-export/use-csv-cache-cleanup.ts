import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useForegroundEffect } from '@/services/use-foreground-effect';

import { deleteExpiredCsvFiles } from './csv-cache';

/** Deletes expired CSV files from the cache on mount and on each return to the foreground. */
export function useCsvCacheCleanup(): void {
  const { fileStorage } = useServices();
  useEffect(() => void deleteExpiredCsvFiles(fileStorage), [fileStorage]);
  useForegroundEffect(() => void deleteExpiredCsvFiles(fileStorage));
}
