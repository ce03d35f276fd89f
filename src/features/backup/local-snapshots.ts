import { startTimeSlice } from '@/lib/async/time-slice';
import { selectRetainedLocalSnapshots } from '@/lib/backup/retention';
import { BackupStoreError } from '@/services/backup-store';
import type { FileStorage, StoragePath } from '@/services/file-storage';

import type { ProgressListener } from './snapshots/progress';
import {
  openStoredSnapshot,
  readCatalog,
  readStoredSnapshot,
  type SnapshotStore,
  type StoredSnapshot,
} from './snapshots/snapshot-catalog';
import type { SnapshotSource } from './snapshots/snapshot-source';
import { pruneSnapshots, type SnapshotRepository, storeSnapshot } from './snapshots/store-snapshot';
import type { SnapshotContext } from './snapshots/write-snapshot';

const SNAPSHOTS_DIRECTORY = 'documents/snapshots';
const LOCAL_INSTALL_ID = 'local';

export type LocalSnapshotReason = 'restore' | 'currency-change';

/** The caller must be inside runExclusively(fileStorage). */
export async function writeLocalSnapshot(
  context: SnapshotContext,
  reason: LocalSnapshotReason,
  onProgress?: ProgressListener,
): Promise<StoredSnapshot> {
  const repository = createLocalRepository(context.fileStorage);
  // The owner is waiting, so the database is not compressed.
  const options = { reason, compressionLevel: 0, onProgress } as const;
  try {
    return (await storeSnapshot(context, repository, options)).snapshot;
  } catch (error) {
    // The partial copy may be what has filled the disk.
    await Promise.allSettled([pruneLocalSnapshots(context.fileStorage)]);
    throw error;
  }
}

/** The caller must be inside runExclusively(fileStorage). */
export async function pruneLocalSnapshots(fileStorage: FileStorage): Promise<void> {
  const repository = createLocalRepository(fileStorage);
  await pruneSnapshots(repository, await readCatalog(repository.store));
}

export async function listLocalSnapshots(fileStorage: FileStorage): Promise<StoredSnapshot[]> {
  const { snapshots } = await readCatalog(createLocalStore(fileStorage));
  return selectRetainedLocalSnapshots(snapshots);
}

export async function openLocalSnapshot(
  fileStorage: FileStorage,
  snapshotId: string,
): Promise<SnapshotSource> {
  const store = createLocalStore(fileStorage);
  const snapshot = await readStoredSnapshot(store, { installId: LOCAL_INSTALL_ID, snapshotId });
  return openStoredSnapshot(store, snapshot);
}

function createLocalRepository(fileStorage: FileStorage): SnapshotRepository {
  return {
    store: createLocalStore(fileStorage),
    installId: LOCAL_INSTALL_ID,
    selectRetained: selectRetainedLocalSnapshots,
  };
}

function createLocalStore(fileStorage: FileStorage): SnapshotStore {
  const getPath = (name: string): StoragePath => `${SNAPSHOTS_DIRECTORY}/${name}`;
  const getSize = (name: string): Promise<number | null> => fileStorage.getFileSize(getPath(name));

  return {
    async list() {
      const names = await fileStorage.listDirectory(SNAPSHOTS_DIRECTORY);
      const yieldIfDue = startTimeSlice();
      const files = [];
      for (const name of names) {
        files.push({ name, size: await getSize(name) });
        await yieldIfDue();
      }
      return files;
    },

    async get(name) {
      if ((await getSize(name)) === null) throw new BackupStoreError('not-found');
      return fileStorage.readFile(getPath(name));
    },

    put: (name, bytes) => fileStorage.writeFile(getPath(name), bytes),
    delete: (name) => fileStorage.deletePath(getPath(name)),
  };
}
