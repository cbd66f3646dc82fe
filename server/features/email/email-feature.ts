import { emailRoutes } from '@inbox/core/contract/email';
import type { ServerContext } from '../../platform/context';
import { createResolver } from '../../platform/dns/resolver';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindSendJob } from '../inbox/send-job';
import { getEmailHtml } from './html/get-email-html';
import { createSmtpListener } from './inbound/smtp-listener';
import { createMailWorkers } from './mail-workers';
import { deliverEmail } from './outbound/deliver-email';
import { queueEmail } from './outbound/queue-email';

export function createEmailFeature(context: ServerContext): Feature {
  const workers = createMailWorkers(context);
  const listener = createSmtpListener(context, workers);
  return {
    routes: bindRoutes(emailRoutes, {
      sendEmail: ({ input, actor }) => queueEmail(context, actor, input),
      getEmailHtml: ({ input, actor }) =>
        getEmailHtml(context.db, workers, actor.workspaceId, input),
    }),
    jobs: [bindSendJob(context, 'email', (delivery) => deliverEmail(context, delivery))],
    async start() {
      // Reports an invalid DNS_SERVERS at startup instead of at the first message.
      createResolver(context.settings.dnsServers);
      return { smtp: await listener.listen() };
    },
    async stop() {
      await listener.close();
      await workers.close();
    },
  };
}
