import { listReceiptImageNames } from '@/database/backup-queries';
import type { Database } from '@/database/database';
import { exportDatabase } from '@/database/export-database';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import type { OperationContext } from '@/features/data/operation-context';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import { groupPages, joinPages, MAX_DATABASE_SIZE } from '@/lib/backup/database-parts';
import { type CompressionLevel, compressGzip } from '@/lib/backup/gzip';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getImagePath,
  type Manifest,
  MANIFEST_PATH,
  serializeManifest,
  type SnapshotFile,
} from '@/lib/backup/manifest';
import { SnapshotError } from '@/lib/backup/snapshot-error';

import { type ProgressListener, startProgress } from './progress';

export type SnapshotContext = Pick<OperationContext, 'database' | 'fileStorage' | 'cryptography'>;

export interface SnapshotDestination {
  /** Returns an image that the destination already holds, so that it is not read and hashed. */
  findImage?(path: string, size: number): SnapshotFile | undefined;
  writeFile(file: SnapshotFile, bytes: Uint8Array): Promise<void>;
}

export interface SnapshotOptions {
  reason: Manifest['reason'];
  compressionLevel: CompressionLevel;
  onProgress?: ProgressListener;
}

/** Writes the images one at a time, then the database, and the manifest last. */
export async function writeSnapshot(
  context: SnapshotContext,
  destination: SnapshotDestination,
  options: SnapshotOptions,
): Promise<Manifest> {
  const { database, fileStorage, cryptography } = context;
  const { reason, compressionLevel, onProgress } = options;

  async function writeFile(path: string, bytes: Uint8Array): Promise<SnapshotFile> {
    const file = { path, size: bytes.length, sha256: await cryptography.computeSha256(bytes) };
    await destination.writeFile(file, bytes);
    return file;
  }

  const createdAt = new Date().toISOString();
  const { revision, transactionCount, imageNames, pages } = await exportDatabase(database);
  assertRestorableSize(pages);
  const pageGroups = groupPages(pages);
  const completeStep = startProgress(imageNames.length + pageGroups.length + 1, onProgress);

  const images: SnapshotFile[] = [];
  const missingImageNames: string[] = [];
  for (const imageName of imageNames) {
    const path = getImagePath(imageName);
    const size = await fileStorage.getFileSize(getReceiptPath(imageName));
    if (size === null) {
      missingImageNames.push(imageName);
    } else {
      images.push(
        destination.findImage?.(path, size) ??
          (await writeFile(path, await fileStorage.readFile(getReceiptPath(imageName)))),
      );
    }
    await completeStep();
  }
  // A lost image does not block the backup. One that was deleted with its row since the export
  // makes the export outdated.
  if (!(await areAllReferenced(database, missingImageNames)))
    return writeSnapshot(context, destination, options);

  const databaseParts: SnapshotFile[] = [];
  for (const [index, group] of pageGroups.entries()) {
    const bytes = await compressGzip(joinPages(group), compressionLevel);
    databaseParts.push(await writeFile(`database-${index + 1}.jsonl.gz`, bytes));
    await completeStep();
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    reason,
    revision,
    transactionCount,
    databaseParts,
    images,
  };
  await writeFile(MANIFEST_PATH, serializeManifest(manifest));
  await completeStep();
  return manifest;
}

async function areAllReferenced(database: Database, imageNames: string[]): Promise<boolean> {
  const referencedNames = new Set(await listReceiptImageNames(database));
  return imageNames.every((imageName) => referencedNames.has(imageName));
}

/** A snapshot that restore would reject must never replace older ones. */
function assertRestorableSize(pages: Uint8Array[]): void {
  const databaseSize = pages.reduce((size, page) => size + page.length + 1, 0);
  if (databaseSize > MAX_DATABASE_SIZE)
    throw new SnapshotError('too-large', `databaseSize=${databaseSize}`);
}
