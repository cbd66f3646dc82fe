import type { Clock } from '@inbox/server/platform/time';

/** Runs at normal speed from an adjustable offset. */
export interface AdjustableClock extends Clock {
  setTime: (time: Date | string) => void;
  advanceBy: (durationMs: number) => void;
  reset: () => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
