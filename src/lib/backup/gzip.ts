import { Gunzip, Gzip } from 'fflate';

import { startTimeSlice } from '@/lib/async/time-slice';

import { concatBytes } from './concat-bytes';
import { SnapshotError } from './snapshot-error';

// fflate's asynchronous functions need a Worker, which Hermes lacks, so input goes in small chunks.
const CHUNK_SIZE = 16_384;

/** 0 stores and 1 is the fastest compression. Higher levels are too slow in an interpreter. */
export type CompressionLevel = 0 | 1;

export async function compressGzip(
  bytes: Uint8Array,
  level: CompressionLevel,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await pushChunks(new Gzip({ level, mtime: 0 }, (chunk) => chunks.push(chunk)), bytes);
  return concatBytes(chunks);
}

/** Throws SnapshotError as soon as the output exceeds maxSize bytes. */
export async function decompressGzip(bytes: Uint8Array, maxSize: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((chunk) => {
    size += chunk.length;
    if (size > maxSize) throw new SnapshotError('too-large', `output exceeds maxSize=${maxSize}`);
    chunks.push(chunk);
  });
  await pushChunks(stream, bytes);
  return concatBytes(chunks);
}

async function pushChunks(stream: Gzip | Gunzip, bytes: Uint8Array): Promise<void> {
  const yieldIfDue = startTimeSlice();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const end = offset + CHUNK_SIZE;
    stream.push(bytes.subarray(offset, end), end >= bytes.length);
    await yieldIfDue();
  }
}
