import { listReceiptImageNames } from '@/database/backup-queries';
import { type Database, runAtomically } from '@/database/database';
import { initializeDatabase } from '@/database/initialize-database';
import { findSettings } from '@/database/settings';
import { readTablePages, replaceAllRows } from '@/database/table-pages';
import { writeLocalSnapshot } from '@/features/backup/local-snapshots';
import type { ProgressListener } from '@/features/backup/snapshots/progress';
import type { OperationContext } from '@/features/data/operation-context';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import type { FileStorage } from '@/services/file-storage';
import { moveFile } from '@/services/move-file';
import type { Services } from '@/services/services';

import { getStagedImagePath } from './restore-paths';
import type { StagedSnapshot } from './stage-snapshot';

/**
 * Saves a local snapshot and replaces every row, in one database transaction so that no write falls
 * between the two. New images arrive before the commit and old ones leave after it. Returns the
 * local snapshot's id, or null before onboarding, when there is nothing to save.
 */
export async function applySnapshot(
  context: OperationContext,
  staged: StagedSnapshot,
  onProgress?: ProgressListener,
): Promise<string | null> {
  const previousImageNames = await listReceiptImageNames(context.database);
  try {
    return await runAtomically(context.database, async (database) => {
      const isOnboarded = (await findSettings(database)) !== null;
      const undoSnapshot = isOnboarded
        ? await writeLocalSnapshot({ ...context, database }, 'restore', onProgress)
        : null;
      await copyStagedData(context.fileStorage, staged, database);
      return undoSnapshot?.snapshotId ?? null;
    });
  } finally {
    // After a commit this removes the previous images, and after a rollback the new ones.
    await Promise.allSettled([
      deleteUnreferencedImages(context, [...previousImageNames, ...staged.imageNames]),
    ]);
  }
}

/** For a database that cannot be read. Its files are kept, and so are all of its images. */
export function applySnapshotToNewDatabase(
  services: Services,
  staged: StagedSnapshot,
): Promise<void> {
  return services.replaceDatabase(async (connection) => {
    const database = await initializeDatabase(connection);
    try {
      await runAtomically(database, (database) =>
        copyStagedData(services.fileStorage, staged, database),
      );
    } finally {
      await database.destroy();
    }
  });
}

async function copyStagedData(
  fileStorage: FileStorage,
  staged: StagedSnapshot,
  database: Database,
): Promise<void> {
  await replaceAllRows(database, (insertPage) => readTablePages(staged.database, insertPage));
  for (const imageName of staged.imageNames)
    await moveFile(fileStorage, getStagedImagePath(imageName), getReceiptPath(imageName));
}

async function deleteUnreferencedImages(
  { database, fileStorage }: OperationContext,
  candidateNames: string[],
): Promise<void> {
  const referencedNames = new Set(await listReceiptImageNames(database));
  for (const imageName of candidateNames) {
    if (!referencedNames.has(imageName)) await fileStorage.deletePath(getReceiptPath(imageName));
  }
}
