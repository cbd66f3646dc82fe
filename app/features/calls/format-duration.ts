import { Duration } from 'luxon';

const HOUR_SEC = 3600;

/** Returns "0:07", "12:40" or "1:02:03". */
export function formatDuration(durationSec: number): string {
  const duration = Duration.fromObject({ seconds: Math.max(0, Math.floor(durationSec)) });
  return duration.toFormat(durationSec < HOUR_SEC ? 'm:ss' : 'h:mm:ss');
}
