import { callRoutes } from '@inbox/core/contract/calls';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { answerCall } from './answer-call';
import { addSignallingListeners } from './call-signalling';
import { dispatchCallEvent } from './call-transitions';
import { declineCall } from './decline-call';
import { listRecentCalls } from './list-recent-calls';
import { placeCall } from './place-call';
import { bindCommandJobs } from './provider-commands';
import { handleProviderEvent } from './provider-events';
import { bindTimeoutJobs } from './timeout-jobs';
import { bindTranscriptionJobs } from './transcription-jobs';

export function createCallsFeature(context: ServerContext): Feature {
  context.providers.telephony.onCallEvent((event) => handleProviderEvent(context, event));
  addSignallingListeners(context);

  return {
    routes: bindRoutes(callRoutes, {
      listRecentCalls: ({ input, actor }) =>
        listRecentCalls(context.db, actor.workspaceId, input.cursor),
      placeCall: ({ input, actor }) => placeCall(context, actor, input),
      answerCall: ({ input, actor }) => answerCall(context, actor, input.id),
      async declineCall({ input, actor }) {
        await declineCall(context, actor, input);
        return {};
      },
      async endCall({ input: { id }, actor: { workspaceId, deviceId } }) {
        await dispatchCallEvent(context, { workspaceId, id }, { type: 'hang_up', deviceId });
        return {};
      },
    }),
    jobs: [
      ...bindCommandJobs(context),
      ...bindTimeoutJobs(context),
      ...bindTranscriptionJobs(context),
    ],
  };
}
