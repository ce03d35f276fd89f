import type { FileStorage, StoragePath } from '@/services/file-storage';
import type { Services } from '@/services/services';

export const CSV_CACHE_DIRECTORY = 'cache/csv';

/** The creation time in milliseconds, then a UUID. */
export const CACHE_ID_PATTERN = /^\d+-[\w-]+$/;

// On Android, the app that receives an export can read it after the share sheet has closed.
const RETENTION_MS = 60 * 60 * 1000;

/** Returns the name of a new directory for one picked or exported file. */
export function createCacheId({ cryptography }: Pick<Services, 'cryptography'>): string {
  return `${Date.now()}-${cryptography.createUuid()}`;
}

export function getCachePath(cacheId: string, fileName: string): StoragePath {
  return `${CSV_CACHE_DIRECTORY}/${cacheId}/${fileName}`;
}

/** Never rejects: deleteExpiredCsvFiles tries again later. */
export async function deleteCachedFile(fileStorage: FileStorage, cacheId: string): Promise<void> {
  await fileStorage.deletePath(`${CSV_CACHE_DIRECTORY}/${cacheId}`).catch(() => {});
}

/** Deletes shared exports, and files that an interrupted run left. Never rejects. */
export async function deleteExpiredCsvFiles(fileStorage: FileStorage): Promise<void> {
  const cacheIds = await fileStorage.listDirectory(CSV_CACHE_DIRECTORY).catch(() => []);
  for (const cacheId of cacheIds) {
    // The absolute value also expires a file after the clock is set back.
    const ageMs = Math.abs(Date.now() - Number.parseInt(cacheId, 10));
    if (ageMs >= RETENTION_MS) await deleteCachedFile(fileStorage, cacheId);
  }
}
