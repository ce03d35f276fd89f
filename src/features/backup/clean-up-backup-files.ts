import { RESTORE_DIRECTORY } from '@/features/restore/restore-paths';
import { runExclusively } from '@/lib/async/run-exclusively';
import type { FileStorage } from '@/services/file-storage';

import { BACKUP_FILE_DIRECTORY } from './backup-file';
import { pruneLocalSnapshots } from './local-snapshots';

/**
 * Deletes expired local snapshots, the last shared backup file and the remains of an interrupted
 * restore. Never rejects: the next launch tries again.
 */
export async function cleanUpBackupFiles(fileStorage: FileStorage): Promise<void> {
  await runExclusively(fileStorage, () =>
    Promise.allSettled([
      fileStorage.deletePath(BACKUP_FILE_DIRECTORY),
      fileStorage.deletePath(RESTORE_DIRECTORY),
      pruneLocalSnapshots(fileStorage),
    ]),
  );
}
