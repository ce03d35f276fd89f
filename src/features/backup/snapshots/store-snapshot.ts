import { listManifestFiles, type SnapshotFile } from '@/lib/backup/manifest';
import { getManifestName, getStoredName } from '@/lib/backup/stored-names';

import {
  readCatalog,
  type SnapshotCatalog,
  type SnapshotStore,
  type StoredSnapshot,
} from './snapshot-catalog';
import {
  type SnapshotContext,
  type SnapshotDestination,
  type SnapshotOptions,
  writeSnapshot,
} from './write-snapshot';

/** The snapshots of one install in one store. Callers run one operation on it at a time. */
export interface SnapshotRepository {
  store: SnapshotStore;
  installId: string;
  selectRetained(snapshots: StoredSnapshot[]): StoredSnapshot[];
}

export interface StoreResult {
  snapshot: StoredSnapshot;
  /** The repository's catalog from before the snapshot was written. */
  catalog: SnapshotCatalog;
}

/** Writes a snapshot, skipping the images that the repository already holds. */
export async function storeSnapshot(
  context: SnapshotContext,
  { store, installId }: SnapshotRepository,
  options: SnapshotOptions,
): Promise<StoreResult> {
  const key = { installId, snapshotId: context.cryptography.createUuid() };
  const catalog = await readCatalog(store, installId);
  const storedSizes = new Map(catalog.files.map(({ name, size }) => [name, size]));
  const previousImages = new Map(
    catalog.snapshots[0]?.manifest.images.map((image) => [image.path, image]),
  );
  const getStoredSize = (file: SnapshotFile): number | null | undefined =>
    storedSizes.get(getStoredName(key, file));

  const destination: SnapshotDestination = {
    findImage(path, size) {
      const image = previousImages.get(path);
      if (image?.size !== size) return undefined;
      // The manifest proves a complete upload when the store cannot report a size.
      const storedSize = getStoredSize(image);
      return storedSize === size || storedSize === null ? image : undefined;
    },

    async writeFile(file, bytes) {
      if (getStoredSize(file) === file.size) return;
      await store.put(getStoredName(key, file), bytes);
      storedSizes.set(getStoredName(key, file), file.size);
    },
  };

  const manifest = await writeSnapshot(context, destination, options);
  return { snapshot: { ...key, manifest }, catalog };
}

/**
 * Deletes the expired snapshots in catalog, and files that no remaining manifest names.
 * newSnapshot is always retained, even when a clock change has dated it before the others.
 */
export async function pruneSnapshots(
  { store, selectRetained }: SnapshotRepository,
  catalog: SnapshotCatalog,
  newSnapshot?: StoredSnapshot,
): Promise<void> {
  // While uploads are pending, the expired snapshots may be the only ones that have left the device.
  if (catalog.files.some((file) => file.isUploadPending)) return;

  const newSnapshots = newSnapshot ? [newSnapshot] : [];
  const retained = [...newSnapshots, ...selectRetained([...newSnapshots, ...catalog.snapshots])];
  const retainedNames = new Set(retained.flatMap(listStoredNames));
  const unusedFiles = catalog.files.filter((file) => !retainedNames.has(file.name));

  // An unreadable manifest can name any image, and the database parts of its own snapshot.
  const readableIds = new Set(catalog.snapshots.map((snapshot) => snapshot.snapshotId));
  const isCatalogComplete = catalog.unreadableSnapshots.length === 0;
  await deleteSnapshotFiles(
    store,
    unusedFiles.filter((file) => isCatalogComplete || readableIds.has(file.snapshotId)),
  );
}

/** Deletes manifests first, so that an interruption leaves no snapshot with files missing. */
export async function deleteSnapshotFiles(
  store: SnapshotStore,
  files: SnapshotCatalog['files'],
): Promise<void> {
  for (const file of files) if (file.isManifest) await store.delete(file.name);
  for (const file of files) if (!file.isManifest) await store.delete(file.name);
}

function listStoredNames(snapshot: StoredSnapshot): string[] {
  const files = listManifestFiles(snapshot.manifest);
  return [getManifestName(snapshot), ...files.map((file) => getStoredName(snapshot, file))];
}
