import { listReceiptImageNames, renameReceiptImage } from '@/database/backup-queries';
import type { Database } from '@/database/database';
import { initializeDatabase } from '@/database/initialize-database';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import { type ProgressListener, startProgress } from '@/features/backup/snapshots/progress';
import type { SnapshotSource } from '@/features/backup/snapshots/snapshot-source';
import { getReceiptPath } from '@/features/receipts/receipt-paths';
import { MAX_DATABASE_SIZE } from '@/lib/backup/database-parts';
import {
  assertSafePath,
  getImagePath,
  type Manifest,
  type SnapshotFile,
} from '@/lib/backup/manifest';
import { SnapshotError } from '@/lib/backup/snapshot-error';
import type { Services } from '@/services/services';

import { getStagedImagePath, STAGED_IMAGES_DIRECTORY } from './restore-paths';
import { stageDatabase } from './stage-database';

/** A verified snapshot at the current schema version. */
export interface StagedSnapshot {
  database: Database;
  /** Images in the staging directory. The receipts directory has none of these names. */
  imageNames: string[];
  /** Images of the manifest that are absent or damaged, and that this device does not have. */
  missingImageCount: number;
}

/** Downloads and verifies source, changing no local data. Call discardStagedSnapshot afterwards. */
export async function stageSnapshot(
  services: Services,
  source: SnapshotSource,
  onProgress?: ProgressListener,
): Promise<StagedSnapshot> {
  const { manifest } = source;
  assertSupported(manifest);
  const stepCount = 2 * manifest.databaseParts.length + manifest.images.length;
  const completeStep = startProgress(stepCount, onProgress);

  const compressedParts: Uint8Array[] = [];
  for (const part of manifest.databaseParts) {
    const bytes = await source.readFile(part);
    if (!bytes) throw new SnapshotError('incomplete', `"${part.path}" is missing`);
    if (!(await matchesFile(services, bytes, part)))
      throw new SnapshotError('damaged', `"${part.path}" does not match its size and sha256`);
    compressedParts.push(bytes);
    await completeStep();
  }

  const connection = await services.openMemoryDatabase();
  const database = await initializeDatabase(connection, manifest.schemaVersion);
  try {
    await stageDatabase(database, { manifest, compressedParts, onPartLoaded: completeStep });
    return await stageImages(services, source, database, completeStep);
  } catch (error) {
    await discardStagedSnapshot(services, { database });
    throw error;
  }
}

/** Never rejects: a failed cleanup must not hide the outcome of a restore. */
export async function discardStagedSnapshot(
  { fileStorage }: Services,
  { database }: Pick<StagedSnapshot, 'database'>,
): Promise<void> {
  await Promise.allSettled([database.destroy(), fileStorage.deletePath(STAGED_IMAGES_DIRECTORY)]);
}

function assertSupported({ schemaVersion, databaseParts }: Manifest): void {
  if (schemaVersion > SCHEMA_VERSION)
    throw new SnapshotError('newer', `schemaVersion=${schemaVersion}`);
  const compressedSize = databaseParts.reduce((size, part) => size + part.size, 0);
  if (compressedSize > MAX_DATABASE_SIZE)
    throw new SnapshotError('too-large', `compressedSize=${compressedSize}`);
}

async function stageImages(
  services: Services,
  source: SnapshotSource,
  database: Database,
  completeStep: () => Promise<void>,
): Promise<StagedSnapshot> {
  const images = new Map(source.manifest.images.map((image) => [image.path, image]));
  const staged: StagedSnapshot = { database, imageNames: [], missingImageCount: 0 };

  for (const imageName of await listReceiptImageNames(database)) {
    assertSafePath(getImagePath(imageName));
    const image = images.get(getImagePath(imageName));
    // The image was already missing when the snapshot was written.
    if (!image) continue;

    const localState = await compareLocalImage(services, imageName, image);
    let stagedName = imageName;
    if (localState === 'different') {
      // A local image is never overwritten, because the current rows may refer to it.
      stagedName = `${services.cryptography.createUuid()}.jpg`;
      await renameReceiptImage(database, imageName, stagedName);
    }
    if (localState !== 'identical') {
      const bytes = await source.readFile(image);
      if (bytes && (await matchesFile(services, bytes, image))) {
        await services.fileStorage.writeFile(getStagedImagePath(stagedName), bytes);
        staged.imageNames.push(stagedName);
      } else {
        staged.missingImageCount += 1;
      }
    }
    await completeStep();
  }
  return staged;
}

async function compareLocalImage(
  services: Services,
  imageName: string,
  image: SnapshotFile,
): Promise<'absent' | 'identical' | 'different'> {
  const path = getReceiptPath(imageName);
  if ((await services.fileStorage.getFileSize(path)) === null) return 'absent';
  const bytes = await services.fileStorage.readFile(path);
  return (await matchesFile(services, bytes, image)) ? 'identical' : 'different';
}

async function matchesFile(
  { cryptography }: Services,
  bytes: Uint8Array,
  file: SnapshotFile,
): Promise<boolean> {
  return bytes.length === file.size && (await cryptography.computeSha256(bytes)) === file.sha256;
}
