import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import type { CallState } from '../../platform/db/tables/calls';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../platform/time';
import type { Settings } from '../../settings';
import type { Call } from './call-machine';
import { MAX_RECORDING_DURATION_SEC } from './provider-commands';

const MAX_GREETING_DURATION_MS = 3 * MINUTE_MS;

export const acknowledgeTimeoutJob = defineJob({
  name: 'call-acknowledge-timeout',
  pool: 'deadlines',
  payloadSchema: v.object({ callId: v.string() }),
});

export const stateTimeoutJob = defineJob({
  name: 'call-state-timeout',
  pool: 'deadlines',
  payloadSchema: v.object({
    callId: v.string(),
    state: v.picklist(['ringing', 'connecting', 'dialing', 'active', 'voicemail', 'ended']),
  }),
});

/** Every state has a timeout, so a call ends even if the provider never reports its end. */
function getStateTimeoutMs(settings: Settings, state: CallState): number {
  const timeoutsMs: Record<CallState, number> = {
    ringing: settings.ringTimeoutMs,
    connecting: 15 * SECOND_MS,
    dialing: 2 * MINUTE_MS,
    active: 4 * HOUR_MS,
    voicemail: MAX_GREETING_DURATION_MS + MAX_RECORDING_DURATION_SEC * SECOND_MS,
    // The row is kept this long, so that a late recording still finds its call.
    ended: DAY_MS,
  };
  return timeoutsMs[state];
}

/** Schedules the timeouts of the state that `call` has just entered. */
export async function scheduleDeadlines(
  tx: Database,
  settings: Settings,
  { id: callId, state }: Call,
): Promise<void> {
  const runAt = addMilliseconds(new Date(), getStateTimeoutMs(settings, state));
  await enqueueJob(
    tx,
    stateTimeoutJob,
    { callId, state },
    { runAt, key: `${stateTimeoutJob.name}:${callId}` },
  );
  if (state === 'ringing') {
    const acknowledgeBy = addMilliseconds(new Date(), settings.ringAcknowledgeTimeoutMs);
    await enqueueJob(
      tx,
      acknowledgeTimeoutJob,
      { callId },
      { runAt: acknowledgeBy, key: `${acknowledgeTimeoutJob.name}:${callId}` },
    );
  }
}
