import type { Business } from '@inbox/core/models/business';
import { getBusyUntil } from '@inbox/core/rules/busy-period';
import { isOpenAt } from '@inbox/core/rules/hours';
import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';
import { useBusiness } from '../../data';

export type OpenStatus = 'open' | 'closed' | 'busy';

const CLOCK_POLL_INTERVAL_MS = 2000;

// Polling, unlike a timeout set for the next change, stays correct after the device has slept.
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getOpenStatus({ hours, workspace }: Business, now: Date): OpenStatus {
  if (getBusyUntil(hours, now)) return 'busy';
  return isOpenAt({ ...hours, timeZone: workspace.timeZone }, now) ? 'open' : 'closed';
}

/** Re-renders only when the status changes. It needs no connection. */
export function useOpenStatus(): OpenStatus {
  const business = useBusiness();
  return useSyncExternalStore(subscribeToClock, () =>
    getOpenStatus(business, DateTime.now().toJSDate()),
  );
}
