import { type Manifest, parseManifest } from '@/lib/backup/manifest';
import { sortNewestFirst } from '@/lib/backup/retention';
import {
  getManifestName,
  getStoredName,
  parseStoredName,
  type SnapshotKey,
} from '@/lib/backup/stored-names';
import { type BackupStore, BackupStoreError, type StoredFile } from '@/services/backup-store';

import type { SnapshotSource } from './snapshot-source';

/** A flat directory of snapshots: the cloud container, or the directory of local snapshots. */
export type SnapshotStore = Pick<BackupStore, 'list' | 'put' | 'get' | 'delete'>;

export interface StoredSnapshot extends SnapshotKey {
  manifest: Manifest;
}

export interface SnapshotCatalog {
  files: (StoredFile & SnapshotKey & { isManifest: boolean })[];
  /** Newest first. */
  snapshots: StoredSnapshot[];
  /** Snapshots whose manifest could not be downloaded or parsed. */
  unreadableSnapshots: (SnapshotKey & { error: unknown })[];
}

/** Lists the files of one install, or of every install when installId is omitted. */
export async function listSnapshotFiles(
  store: SnapshotStore,
  installId?: string,
): Promise<SnapshotCatalog['files']> {
  return (await store.list()).flatMap((file) => {
    const nameParts = parseStoredName(file.name);
    const isIncluded = nameParts && (installId === undefined || nameParts.installId === installId);
    return isIncluded ? [{ ...file, ...nameParts }] : [];
  });
}

export async function readCatalog(
  store: SnapshotStore,
  installId?: string,
): Promise<SnapshotCatalog> {
  const files = await listSnapshotFiles(store, installId);
  const snapshots: StoredSnapshot[] = [];
  const unreadableSnapshots: SnapshotCatalog['unreadableSnapshots'] = [];

  // An empty manifest is the remnant of a failed upload: its snapshot never existed.
  const manifestFiles = files.filter((file) => file.isManifest && file.size !== 0);
  await Promise.all(
    manifestFiles.map((key) =>
      readStoredSnapshot(store, key).then(
        (snapshot) => snapshots.push(snapshot),
        (error: unknown) => unreadableSnapshots.push({ ...key, error }),
      ),
    ),
  );
  return { files, snapshots: sortNewestFirst(snapshots), unreadableSnapshots };
}

export function findOldestPendingSnapshot({
  files,
  snapshots,
}: SnapshotCatalog): StoredSnapshot | undefined {
  const pendingIds = new Set(
    files.filter((file) => file.isUploadPending).map((file) => file.snapshotId),
  );
  return snapshots.filter(({ snapshotId }) => pendingIds.has(snapshotId)).at(-1);
}

export async function readStoredSnapshot(
  store: SnapshotStore,
  { installId, snapshotId }: SnapshotKey,
): Promise<StoredSnapshot> {
  const bytes = await store.get(getManifestName({ installId, snapshotId }));
  return { installId, snapshotId, manifest: parseManifest(bytes) };
}

export function openStoredSnapshot(store: SnapshotStore, snapshot: StoredSnapshot): SnapshotSource {
  return {
    manifest: snapshot.manifest,
    async readFile(file) {
      try {
        return await store.get(getStoredName(snapshot, file));
      } catch (error) {
        if (error instanceof BackupStoreError && error.failure === 'not-found') return null;
        throw error;
      }
    },
  };
}
