/** Counted from the start of the operation, so one that never settles cannot disable the lock. */
const EXEMPTION_TIMEOUT_MS = 60_000;

export interface LockExemption {
  startTimeMs: number;
}

const pendingExemptions = new Set<LockExemption>();

/**
 * Wraps a call that opens a system picker, share sheet, sign-in or permission prompt, each of which
 * moves the app to the background on Android. A return after the timeout still locks the app.
 */
export async function runWithoutLocking<Result>(operation: () => Promise<Result>): Promise<Result> {
  const exemption = { startTimeMs: Date.now() };
  pendingExemptions.add(exemption);
  try {
    return await operation();
  } finally {
    pendingExemptions.delete(exemption);
  }
}

/** Returns the exemption of the newest operation that has not settled. */
export function findPendingExemption(): LockExemption | undefined {
  return [...pendingExemptions].at(-1);
}

export function isExemptionValid(exemption: LockExemption | undefined): boolean {
  if (!exemption) return false;
  // elapsedMs is negative when the device's clock has been set back.
  const elapsedMs = Date.now() - exemption.startTimeMs;
  return elapsedMs >= 0 && elapsedMs <= EXEMPTION_TIMEOUT_MS;
}
