import { startTimeSlice } from '@/lib/async/time-slice';
import { assertSafePath, MANIFEST_PATH, MAX_FILE_SIZE, parseManifest } from '@/lib/backup/manifest';
import { SnapshotError } from '@/lib/backup/snapshot-error';
import {
  BLOCK_SIZE,
  createTarEntry,
  END_OF_ARCHIVE,
  getTarEntryLength,
  isEndOfArchive,
  parseTarHeader,
} from '@/lib/backup/tar';
import { getToday } from '@/lib/dates/local-date';
import type { FileStorage, StoragePath } from '@/services/file-storage';

import type { ProgressListener } from './snapshots/progress';
import type { SnapshotSource } from './snapshots/snapshot-source';
import { type SnapshotContext, writeSnapshot } from './snapshots/write-snapshot';

export const BACKUP_FILE_DIRECTORY = 'cache/backup-file';
export const BACKUP_FILE_MIME_TYPE = 'application/x-tar';

interface ByteRange {
  offset: number;
  size: number;
}

/** Streams a snapshot into one archive, replacing the previous one. Returns its path. */
export async function writeBackupFile(
  context: SnapshotContext,
  onProgress?: ProgressListener,
): Promise<StoragePath> {
  const { fileStorage } = context;
  const archivePath = `${BACKUP_FILE_DIRECTORY}/Tallyslip-backup-${getToday()}.tar` as const;
  const appendBytes = (bytes: Uint8Array): Promise<void> =>
    fileStorage.appendFile(archivePath, bytes);

  await fileStorage.deletePath(BACKUP_FILE_DIRECTORY);
  try {
    await writeSnapshot(
      context,
      { writeFile: ({ path }, bytes) => appendBytes(createTarEntry(path, bytes)) },
      { reason: 'backup', compressionLevel: 1, onProgress },
    );
    await appendBytes(END_OF_ARCHIVE);
    return archivePath;
  } catch (error) {
    await fileStorage.deletePath(BACKUP_FILE_DIRECTORY);
    throw error;
  }
}

/** Reads files from the archive on demand. Nothing is extracted under a name from the archive. */
export async function openBackupFile(
  fileStorage: FileStorage,
  archivePath: StoragePath,
): Promise<SnapshotSource> {
  const ranges = await indexArchive(fileStorage, archivePath);

  async function readFile({ path }: { path: string }): Promise<Uint8Array | null> {
    const range = ranges.get(path);
    return range ? fileStorage.readFileRange(archivePath, range.offset, range.size) : null;
  }

  const manifestBytes = await readFile({ path: MANIFEST_PATH });
  if (!manifestBytes) throw new SnapshotError('foreign', `archive has no ${MANIFEST_PATH}`);
  return { manifest: parseManifest(manifestBytes), readFile };
}

async function indexArchive(
  fileStorage: FileStorage,
  archivePath: StoragePath,
): Promise<Map<string, ByteRange>> {
  const yieldIfDue = startTimeSlice();
  const ranges = new Map<string, ByteRange>();
  let offset = 0;

  while (true) {
    const block = await fileStorage.readFileRange(archivePath, offset, BLOCK_SIZE);
    if (isEndOfArchive(block)) return ranges;
    const header = parseTarHeader(block);
    if (!header) {
      const problem = offset === 0 ? 'foreign' : 'damaged';
      throw new SnapshotError(problem, `no tar header at offset=${offset}`);
    }
    const { path, size } = header;
    assertSafePath(path);
    if (size > MAX_FILE_SIZE) throw new SnapshotError('too-large', `"${path}" has size=${size}`);

    ranges.set(path, { offset: offset + BLOCK_SIZE, size });
    offset += getTarEntryLength(size);
    await yieldIfDue();
  }
}
