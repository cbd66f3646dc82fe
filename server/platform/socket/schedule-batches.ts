const BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 20;

/** Handles 2,500 values a second, so that thousands of socket writes do not stall the event loop. */
export function scheduleBatches<Value>(
  values: Value[],
  handleBatch: (batch: Value[]) => void,
): void {
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    const delayMs = (start / BATCH_SIZE) * BATCH_INTERVAL_MS;
    setTimeout(() => handleBatch(values.slice(start, start + BATCH_SIZE)), delayMs).unref();
  }
}
