import { textRoutes } from '@inbox/core/contract/texts';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindSendJob } from '../inbox/send-job';
import { registerSmsCallbacks } from './callbacks';
import { deliverText, queueText } from './send-text';

export function createTextsFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(textRoutes, {
      sendText: ({ input, actor }) => queueText(context, actor, input),
    }),
    jobs: [bindSendJob(context, 'sms', (delivery) => deliverText(context, delivery))],
    registerHttp: (scope) => registerSmsCallbacks(scope, context),
  };
}
