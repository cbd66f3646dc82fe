import type { ServerContext } from '../../platform/context';
import { bindJob, enqueueJob, type BoundJob } from '../../platform/jobs/jobs';
import { acknowledgeTimeoutJob, stateTimeoutJob } from './call-deadlines';
import { deleteCall, findCall } from './call-store';
import { dispatchCallEvent } from './call-transitions';
import { hangUpJob } from './provider-commands';

export function bindTimeoutJobs(context: ServerContext): BoundJob[] {
  const { db } = context;
  return [
    bindJob(acknowledgeTimeoutJob, async ({ callId }) => {
      const call = await findCall(db, callId);
      if (call?.state === 'ringing') {
        await dispatchCallEvent(context, call, { type: 'acknowledge_timeout' });
      }
    }),
    bindJob(stateTimeoutJob, async ({ callId, state }) => {
      if (state === 'ended') return deleteCall(db, callId);
      const call = await findCall(db, callId);
      // The row is missing if the workspace was deleted during the call.
      if (call) await dispatchCallEvent(context, call, { type: 'state_timeout', state });
      else await enqueueJob(db, hangUpJob, { callId });
    }),
  ];
}
