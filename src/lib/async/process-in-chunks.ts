import { startTimeSlice } from './time-slice';

const CHUNK_SIZE = 250;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Calls processChunk with each run of chunkSize items, in order, yielding between the calls. */
export async function processInChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const yieldIfDue = startTimeSlice();
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    await processChunk(items.slice(offset, offset + chunkSize));
    onProgress?.(Math.min((offset + chunkSize) / items.length, 1));
    await yieldIfDue();
  }
}

/** Array.prototype.forEach that does not block the event loop. */
export function forEachInChunks<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  return processInChunks(items, CHUNK_SIZE, (chunk) => chunk.forEach(processItem), onProgress);
}

/** Maps one step's progress onto the part of the whole from start to end. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (progress) => onProgress?.(start + progress * (end - start));
}
