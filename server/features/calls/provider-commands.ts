import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { bindJob, defineJob, type BoundJob } from '../../platform/jobs/jobs';
import { awaitWithTimeout, SECOND_MS } from '../../platform/time';

export const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;
export const MAX_RECORDING_DURATION_SEC = 180;

/*
 * A command is a job that commits with the state change that needs it. It is therefore issued
 * again if the provider fails or the process dies. Both commands are idempotent.
 */

export const sendToVoicemailJob = defineJob({
  name: 'send-call-to-voicemail',
  pool: 'deadlines',
  payloadSchema: v.object({ callId: v.string(), greeting: v.string() }),
});

export const hangUpJob = defineJob({
  name: 'hang-up-call',
  pool: 'deadlines',
  payloadSchema: v.object({ callId: v.string() }),
});

export function bindCommandJobs({ providers }: ServerContext): BoundJob[] {
  const { telephony, transcription } = providers;
  return [
    bindJob(sendToVoicemailJob, async (command) => {
      await awaitWithTimeout(
        telephony.sendToVoicemail({ ...command, maxDurationSec: MAX_RECORDING_DURATION_SEC }),
        PROVIDER_TIMEOUT_MS,
      );
      transcription.warmUp?.();
    }),
    bindJob(hangUpJob, (command) =>
      awaitWithTimeout(telephony.hangUp(command), PROVIDER_TIMEOUT_MS),
    ),
  ];
}
