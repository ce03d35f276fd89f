import { useState } from 'react';

import type { ProgressListener } from '@/lib/async/process-in-chunks';

/** Holds progress as a whole percentage, so that an operation causes at most 100 renders. */
export function useProgressPct(): [progressPct: number, setProgress: ProgressListener] {
  const [progressPct, setProgressPct] = useState(0);
  return [progressPct, (progress) => setProgressPct(Math.floor(progress * 100))];
}
