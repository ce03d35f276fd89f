import type { Manifest, SnapshotFile } from '@/lib/backup/manifest';

/** A cloud backup, a backup file or a local snapshot. Its content is not yet verified. */
export interface SnapshotSource {
  manifest: Manifest;
  /** Resolves to null when the source does not have the file. */
  readFile(file: SnapshotFile): Promise<Uint8Array | null>;
}
