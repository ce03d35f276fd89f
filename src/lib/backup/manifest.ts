import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { SnapshotError } from './snapshot-error';

export const FORMAT_NAME = 'tallyslip-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
/** In bytes. A file of a snapshot is read into memory whole. */
export const MAX_FILE_SIZE = 20_000_000;

const IMAGE_PATH_PREFIX = 'receipts/';

const fileSchema = z.object({
  path: z.string(),
  size: z.int().min(0).max(MAX_FILE_SIZE),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

const manifestSchema = headerSchema.extend({
  schemaVersion: z.int().min(1),
  createdAt: z.iso.datetime(),
  reason: z.enum(['backup', 'restore', 'currency-change']),
  revision: z.string(),
  transactionCount: z.int().min(0),
  databaseParts: z.array(fileSchema).min(1),
  images: z.array(fileSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type SnapshotFile = z.infer<typeof fileSchema>;

export function serializeManifest(manifest: Manifest): Uint8Array {
  return strToU8(JSON.stringify(manifest));
}

/** Throws SnapshotError unless bytes is a manifest that this version of the app can read. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new SnapshotError('foreign', `format must be "${FORMAT_NAME}"`);
  if (header.data.formatVersion > FORMAT_VERSION)
    throw new SnapshotError('newer', `formatVersion=${header.data.formatVersion}`);

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error) throw new SnapshotError('damaged', 'manifest has invalid fields', { cause: error });
  for (const { path } of listManifestFiles(manifest)) assertSafePath(path);
  return manifest;
}

export function listManifestFiles(manifest: Manifest): SnapshotFile[] {
  return [...manifest.databaseParts, ...manifest.images];
}

/** Allows a file name in at most one directory. No segment can start with a dot. */
export function assertSafePath(path: string): void {
  if (!/^(\w+\/)?\w[\w.-]{0,79}$/.test(path))
    throw new SnapshotError('unsafe-name', `path="${path}"`);
}

/** imageName is a transaction's receiptImagePath. */
export function getImagePath(imageName: string): string {
  return `${IMAGE_PATH_PREFIX}${imageName}`;
}

export function isImagePath(path: string): boolean {
  return path.startsWith(IMAGE_PATH_PREFIX);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new SnapshotError('damaged', 'manifest is not valid JSON', { cause: error });
  }
}
