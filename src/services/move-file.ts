import type { FileStorage, StoragePath } from './file-storage';

/** Renames a file, so destinationPath never holds part of it. */
export async function moveFile(
  fileStorage: FileStorage,
  sourcePath: StoragePath,
  destinationPath: StoragePath,
): Promise<void> {
  await fileStorage.moveFromUri(await fileStorage.getUri(sourcePath), destinationPath);
}
