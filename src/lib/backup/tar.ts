// POSIX ustar, regular files only. Unlike ZIP it has no 4 GB limit and needs no CRC of each image,
// which JavaScript would have to compute.
import { strFromU8, strToU8 } from 'fflate';

export const BLOCK_SIZE = 512;
export const END_OF_ARCHIVE = new Uint8Array(2 * BLOCK_SIZE);

const MAGIC = 'ustar';
const REGULAR_FILE_TYPE = '0';

const FIELDS = {
  name: { offset: 0, length: 100 },
  mode: { offset: 100, length: 8 },
  size: { offset: 124, length: 12 },
  mtime: { offset: 136, length: 12 },
  checksum: { offset: 148, length: 8 },
  type: { offset: 156, length: 1 },
  magic: { offset: 257, length: 5 },
  version: { offset: 263, length: 2 },
};

type FieldName = keyof typeof FIELDS;

export interface TarHeader {
  path: string;
  size: number;
}

/** Returns the length of an entry with its header and padding. */
export function getTarEntryLength(fileSize: number): number {
  return BLOCK_SIZE + Math.ceil(fileSize / BLOCK_SIZE) * BLOCK_SIZE;
}

export function createTarEntry(path: string, bytes: Uint8Array): Uint8Array {
  const entry = new Uint8Array(getTarEntryLength(bytes.length));
  writeText(entry, 'name', path);
  writeOctal(entry, 'mode', 0o600);
  writeOctal(entry, 'size', bytes.length);
  writeOctal(entry, 'mtime', 0);
  writeText(entry, 'type', REGULAR_FILE_TYPE);
  writeText(entry, 'magic', MAGIC);
  writeText(entry, 'version', '00');
  writeOctal(entry, 'checksum', calculateChecksum(entry));
  entry.set(bytes, BLOCK_SIZE);
  return entry;
}

/** Returns null when block is not a valid header. */
export function parseTarHeader(block: Uint8Array): TarHeader | null {
  const size = readOctal(block, 'size');
  const isValid =
    readText(block, 'magic') === MAGIC &&
    readOctal(block, 'checksum') === calculateChecksum(block) &&
    size >= 0;
  return isValid ? { path: readText(block, 'name'), size } : null;
}

export function isEndOfArchive(block: Uint8Array): boolean {
  return block.length === BLOCK_SIZE && block.every((byte) => byte === 0);
}

function calculateChecksum(entry: Uint8Array): number {
  const header = entry.slice(0, BLOCK_SIZE);
  const { offset, length } = FIELDS.checksum;
  header.fill(' '.charCodeAt(0), offset, offset + length);
  return header.reduce((sum, byte) => sum + byte, 0);
}

function writeText(block: Uint8Array, fieldName: FieldName, text: string): void {
  const { offset, length } = FIELDS[fieldName];
  block.subarray(offset, offset + length).set(strToU8(text));
}

function writeOctal(block: Uint8Array, fieldName: FieldName, value: number): void {
  writeText(block, fieldName, value.toString(8).padStart(FIELDS[fieldName].length - 1, '0'));
}

function readText(block: Uint8Array, fieldName: FieldName): string {
  const { offset, length } = FIELDS[fieldName];
  return strFromU8(block.subarray(offset, offset + length), true).split('\0')[0] ?? '';
}

function readOctal(block: Uint8Array, fieldName: FieldName): number {
  return parseInt(readText(block, fieldName), 8);
}
