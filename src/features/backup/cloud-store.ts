import { runWithTimeout } from '@/lib/async/run-with-timeout';
import { type BackupStore, BackupStoreError } from '@/services/backup-store';

import type { SnapshotStore } from './snapshots/snapshot-catalog';

const STORE_TIMEOUT_MS = 30_000;

export function isSignedOutError(error: unknown): boolean {
  return error instanceof BackupStoreError && error.failure === 'signed-out';
}

export function checkSignIn(backupStore: BackupStore): Promise<boolean> {
  return runWithTimeout(() => backupStore.isSignedIn(), STORE_TIMEOUT_MS);
}

/** Returns backupStore with a timeout on each call. Rejects when the owner is not signed in. */
export async function openCloudStore(backupStore: BackupStore): Promise<SnapshotStore> {
  if (!(await checkSignIn(backupStore))) throw new BackupStoreError('signed-out');
  return {
    list: () => runWithTimeout(() => backupStore.list(), STORE_TIMEOUT_MS),
    put: (name, bytes) => runWithTimeout(() => backupStore.put(name, bytes), STORE_TIMEOUT_MS),
    get: (name) => runWithTimeout(() => backupStore.get(name), STORE_TIMEOUT_MS),
    delete: (name) => runWithTimeout(() => backupStore.delete(name), STORE_TIMEOUT_MS),
  };
}
