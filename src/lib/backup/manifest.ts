import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { SnapshotError } from './snapshot-error';

export const FORMAT_NAME = 'tallyslip-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
/** In bytes. A file of a snapshot is read into memory whole. */
export const MAX_FILE_SIZE = 20_000_000;

const IMAGE_PATH_PREFIX = 'receipts/';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const versionSchema = v.pipe(countSchema, v.minValue(1));

const fileSchema = v.object({
  path: v.string(),
  size: v.pipe(countSchema, v.maxValue(MAX_FILE_SIZE)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

const headerSchema = v.object({ format: v.literal(FORMAT_NAME), formatVersion: versionSchema });

const manifestSchema = v.object({
  ...headerSchema.entries,
  schemaVersion: versionSchema,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  reason: v.picklist(['backup', 'restore', 'currency-change']),
  revision: v.string(),
  transactionCount: countSchema,
  databaseParts: v.pipe(v.array(fileSchema), v.nonEmpty()),
  images: v.array(fileSchema),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type SnapshotFile = v.InferOutput<typeof fileSchema>;

export function serializeManifest(manifest: Manifest): Uint8Array {
  return strToU8(JSON.stringify(manifest));
}

/** Throws SnapshotError unless bytes is a manifest that this version of the app can read. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const header = v.safeParse(headerSchema, json);
  if (!header.success) throw new SnapshotError('foreign', `format must be "${FORMAT_NAME}"`);
  if (header.output.formatVersion > FORMAT_VERSION)
    throw new SnapshotError('newer', `formatVersion=${header.output.formatVersion}`);

  const { success, output: manifest, issues } = v.safeParse(manifestSchema, json);
  if (!success)
    throw new SnapshotError('damaged', 'manifest has invalid fields', { cause: issues });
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
