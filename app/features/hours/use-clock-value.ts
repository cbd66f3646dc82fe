import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 2000;

// Polling, unlike a timeout set for the next change, stays correct after the device has slept.
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `getValue` of the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number>(
  getValue: (now: DateTime) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(DateTime.now()));
}
