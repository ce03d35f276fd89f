import { initializeDatabase } from '@/database/initialize-database';
import type { OperationContext } from '@/features/data/operation-context';
import { runExclusively } from '@/lib/async/run-exclusively';
import { selectRetainedCloudSnapshots } from '@/lib/backup/retention';
import type { Services } from '@/services/services';

import { getBackupStatus, recordLastBackup } from './backup-status';
import { checkSignIn, openCloudStore } from './cloud-store';
import { getInstallId } from './install-id';
import type { ProgressListener } from './snapshots/progress';
import { findOldestPendingSnapshot } from './snapshots/snapshot-catalog';
import { pruneSnapshots, storeSnapshot } from './snapshots/store-snapshot';

export function runBackup(context: OperationContext, onProgress?: ProgressListener): Promise<void> {
  return runExclusively(context.backupStore, () => uploadSnapshot(context, onProgress));
}

/** Calls onProgress only when a backup starts. */
export function runBackupIfDue(
  context: OperationContext,
  onProgress?: ProgressListener,
): Promise<void> {
  return runExclusively(context.backupStore, async () => {
    const { isDue } = await getBackupStatus(context);
    if (isDue && (await checkSignIn(context.backupStore)))
      await uploadSnapshot(context, onProgress);
  });
}

/** The background task. It uses its own connection, because no screen may be mounted. */
export async function runBackgroundBackup(services: Services): Promise<void> {
  const database = await initializeDatabase(await services.openDatabase());
  try {
    await runBackupIfDue({ ...services, database });
  } finally {
    await database.destroy();
  }
}

async function uploadSnapshot(
  context: OperationContext,
  onProgress?: ProgressListener,
): Promise<void> {
  onProgress?.(0);
  const repository = {
    store: await openCloudStore(context.backupStore),
    installId: await getInstallId(context),
    selectRetained: selectRetainedCloudSnapshots,
  };
  const { snapshot, catalog } = await storeSnapshot(context, repository, {
    reason: 'backup',
    compressionLevel: 1,
    onProgress,
  });
  const { revision, createdAt } = snapshot.manifest;
  const pendingSince = findOldestPendingSnapshot(catalog)?.manifest.createdAt ?? createdAt;
  await recordLastBackup(context, { revision, createdAt, pendingSince });
  // The backup is complete even if pruning fails, and the next backup prunes again.
  await Promise.allSettled([pruneSnapshots(repository, catalog, snapshot)]);
}
