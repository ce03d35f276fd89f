import type { OperationContext } from '@/features/data/operation-context';
import { runExclusively } from '@/lib/async/run-exclusively';
import type { Services } from '@/services/services';

import { recordLastBackup } from './backup-status';
import { openCloudStore } from './cloud-store';
import { getInstallId } from './install-id';
import { listSnapshotFiles, readCatalog, type StoredSnapshot } from './snapshots/snapshot-catalog';
import { deleteSnapshotFiles } from './snapshots/store-snapshot';

export interface CloudInstall {
  installId: string;
  isCurrent: boolean;
  /** Newest first. Empty when no backup of the install was completed. */
  snapshots: StoredSnapshot[];
}

export interface CloudListing {
  /** Ordered by newest snapshot. */
  installs: CloudInstall[];
  /** One for each manifest that could not be read. */
  errors: unknown[];
}

export async function listCloudInstalls(services: Services): Promise<CloudListing> {
  const catalog = await readCatalog(await openCloudStore(services.backupStore));
  // The id only labels the list, so a full disk or a broken keystore must not hide the backups.
  const currentId = await getInstallId(services).catch(() => null);
  const installIds = new Set([...catalog.snapshots, ...catalog.files].map((key) => key.installId));

  return {
    installs: [...installIds].map((installId) => ({
      installId,
      isCurrent: installId === currentId,
      snapshots: catalog.snapshots.filter((snapshot) => snapshot.installId === installId),
    })),
    errors: catalog.unreadableSnapshots.map(({ error }) => error),
  };
}

export function deleteInstallBackups(context: OperationContext, installId: string): Promise<void> {
  return runExclusively(context.backupStore, async () => {
    const store = await openCloudStore(context.backupStore);
    const files = await listSnapshotFiles(store);
    const currentId = await getInstallId(context);
    // After a reinstall or a restore, the recorded backup can belong to an earlier install.
    const keepsOwnBackup =
      installId !== currentId &&
      files.some((file) => file.isManifest && file.installId === currentId);
    if (!keepsOwnBackup) await recordLastBackup(context, null);
    await deleteSnapshotFiles(
      store,
      files.filter((file) => file.installId === installId),
    );
  });
}

/** The next account may not hold the last backup, so its record is cleared. */
export function signOutOfCloud(context: OperationContext): Promise<void> {
  return runExclusively(context.backupStore, async () => {
    await context.backupStore.signOut();
    await recordLastBackup(context, null);
  });
}
