import type { Unsubscribe } from '../../providers/lane';
import { getBackoffDelay } from './get-backoff-delay';

export interface SerialTask {
  /** Resolves when an attempt that began after this call has ended. It never rejects. */
  run: () => Promise<void>;
  /** Runs the task after `delayMs`, unless an attempt begins sooner. */
  runAfter: (delayMs: number) => void;
  /** Makes the delay after the next failure the shortest one again. */
  resetBackoff: () => void;
  /** Enables the task and runs it. The returned function disables it again. */
  start: () => Unsubscribe;
}

/** Runs one `operation` at a time, coalesces the calls that wait, and retries with backoff. */
export function createSerialTask(operation: () => Promise<void>): SerialTask {
  let isEnabled = false;
  let lastAttempt = Promise.resolve();
  let hasWaitingAttempt = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptOperation(): Promise<void> {
    hasWaitingAttempt = false;
    clearTimeout(retryTimer);
    try {
      if (isEnabled) await operation();
      failureCount = 0;
    } catch {
      runAfter(getBackoffDelay(failureCount));
      failureCount += 1;
    }
  }

  function run(): Promise<void> {
    if (!hasWaitingAttempt) {
      hasWaitingAttempt = true;
      lastAttempt = lastAttempt.then(attemptOperation);
    }
    return lastAttempt;
  }

  function runAfter(delayMs: number): void {
    clearTimeout(retryTimer);
    if (isEnabled) retryTimer = setTimeout(() => void run(), delayMs);
  }

  return {
    run,
    runAfter,
    resetBackoff() {
      failureCount = 0;
    },
    start() {
      isEnabled = true;
      void run();
      return () => {
        isEnabled = false;
        clearTimeout(retryTimer);
      };
    },
  };
}
