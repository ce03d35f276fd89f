export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with TimeoutError after timeoutMs. The operation itself is not cancelled. */
export async function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
