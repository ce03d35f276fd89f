import { isImagePath, MANIFEST_PATH, type SnapshotFile } from './manifest';

export interface SnapshotKey {
  installId: string;
  snapshotId: string;
}

/** Names a file in a flat store. An install's snapshots share their images, named by content. */
export function getStoredName(key: SnapshotKey, file: SnapshotFile): string {
  return isImagePath(file.path)
    ? `${key.installId}_image_${file.sha256}.jpg`
    : getSnapshotFileName(key, file.path);
}

export function getManifestName(key: SnapshotKey): string {
  return getSnapshotFileName(key, MANIFEST_PATH);
}

/** Returns null for a file that this app did not write. */
export function parseStoredName(name: string): (SnapshotKey & { isManifest: boolean }) | null {
  const [, installId, snapshotId, path] = /^([a-z\d-]+)_([a-z\d-]+)_([\w.-]+)$/.exec(name) ?? [];
  if (!installId || !snapshotId) return null;
  return { installId, snapshotId, isManifest: path === MANIFEST_PATH };
}

function getSnapshotFileName({ installId, snapshotId }: SnapshotKey, path: string): string {
  return `${installId}_${snapshotId}_${path}`;
}
