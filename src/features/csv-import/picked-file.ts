import { createCacheId, deleteCachedFile, getCachePath } from '@/features/import-export/csv-cache';
import type { ProgressListener } from '@/lib/async/process-in-chunks';
import { assertFileSize } from '@/lib/csv/csv-file-error';
import type { CsvTable } from '@/lib/csv/csv-types';
import { readCsvTable } from '@/lib/csv/table/read-csv-table';
import type { FileStorage } from '@/services/file-storage';
import type { Services } from '@/services/services';

export type PickedFile = {
  cacheId: string;
  /** For display only. It is never part of a path. */
  fileName: string;
};

const STORED_FILE_NAME = 'import.csv';

/** Copies the file that the owner picks to the cache. Resolves to null when the owner cancels. */
export async function pickCsvFile(
  services: Pick<Services, 'fileSharing' | 'cryptography'>,
): Promise<PickedFile | null> {
  const cacheId = createCacheId(services);
  const fileName = await services.fileSharing.pickFile(getCachePath(cacheId, STORED_FILE_NAME));
  return fileName === null ? null : { cacheId, fileName };
}

/**
 * Reads a picked file and deletes it, also when it is refused. Resolves to null when the file does
 * not exist.
 */
export async function consumePickedFile(
  fileStorage: FileStorage,
  cacheId: string,
  onProgress?: ProgressListener,
): Promise<CsvTable | null> {
  const path = getCachePath(cacheId, STORED_FILE_NAME);
  const byteCount = await fileStorage.getFileSize(path);
  if (byteCount === null) return null;
  try {
    assertFileSize(byteCount);
    return await readCsvTable(await fileStorage.readFile(path), onProgress);
  } finally {
    await deleteCachedFile(fileStorage, cacheId);
  }
}
