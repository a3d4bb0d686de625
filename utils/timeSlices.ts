const SLICE_DURATION_MS = 12;

/** Returns a function to await between steps of long work; it yields once a slice is used up. */
export function createSliceYielder(): () => Promise<void> {
  let sliceEndTimeMs = performance.now() + SLICE_DURATION_MS;
  return async () => {
    if (performance.now() < sliceEndTimeMs) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEndTimeMs = performance.now() + SLICE_DURATION_MS;
  };
}
