const TIME_SLICE_MS = 12;

/**
 * Returns a function to await between the steps of a long computation. It yields to the event loop
 * once a time slice has elapsed; a settled promise alone never lets a frame or a touch through.
 */
export function startTimeSlice(): () => Promise<void> {
  let sliceStart = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}
