import { startTimeSlice } from '@/lib/async/time-slice';

/** progressPct is an integer from 0 to 100. Throwing from the listener aborts the operation. */
export type ProgressListener = (progressPct: number) => void;

/** Returns a function to await after each step. It reports progress and yields to the UI. */
export function startProgress(
  stepCount: number,
  onProgress?: ProgressListener,
): () => Promise<void> {
  const yieldIfDue = startTimeSlice();
  let completedCount = 0;
  return async function completeStep() {
    completedCount += 1;
    onProgress?.(Math.floor((100 * completedCount) / stepCount));
    await yieldIfDue();
  };
}
