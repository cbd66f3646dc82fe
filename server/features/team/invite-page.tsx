import { JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { teamRoutes } from '@inbox/core/contract/team';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { OpenAppLink } from '../../platform/pages/open-app-link';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { formatInviteCode, verifyInviteCode } from './invite-codes';

function sendInvitePage(reply: FastifyReply, businessName: string, code: string): FastifyReply {
  return sendCardPage(
    reply,
    `Join ${businessName}`,
    <>
      <p className="secondary">Answer its calls, texts and email from your own phone.</p>
      <OpenAppLink path={`${JOIN_TEAM_PATH}?code=${code}`} />
      <p className="secondary">Or open the app yourself, tap “Join a team” and enter this code:</p>
      <code className="code">{code}</code>
    </>,
  );
}

function sendInvalidInvitePage(reply: FastifyReply, message: string): FastifyReply {
  return sendCardPage(reply, 'This invite can’t be used', <p className="secondary">{message}</p>);
}

/** Mail scanners open links, so the page does not spend the code. */
export function registerInvitePage(scope: FastifyInstance, context: ServerContext): void {
  scope.get(`/${JOIN_TEAM_PATH}`, async (request, reply) => {
    const query = v.safeParse(teamRoutes.lookUpInvite.input, request.query);
    if (!query.success) {
      const message = 'Part of the link is missing. Open it again from your invite email.';
      return sendInvalidInvitePage(reply.code(400), message);
    }
    const { code } = query.output;
    try {
      const { businessName } = await verifyInviteCode(context, code, request.ip);
      return await sendInvitePage(reply, businessName, formatInviteCode(code));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendInvalidInvitePage(reply.code(error.status), error.message);
    }
  });
}
