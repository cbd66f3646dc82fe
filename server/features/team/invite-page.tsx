import { APP_URL_SCHEME, JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { teamRoutes } from '@inbox/core/contract/team';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../../platform/context';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { sendPage } from '../../platform/pages/send-page';
import { formatInviteCode, verifyInviteCode } from './invite-codes';

const INVITE_STYLES = /* css */ `
.invite { overflow-wrap: anywhere; }
.invite a, .invite code { padding: 12px; border-radius: 12px; text-align: center; font-weight: 600; }
.invite a { background: var(--accent); color: var(--onAccent); text-decoration: none; }
.invite code { background: var(--fill); font-size: 1.375rem; user-select: all; }
`;

function sendInvitePage(reply: FastifyReply, businessName: string, code: string): FastifyReply {
  return sendPage(
    reply,
    `Join ${businessName}`,
    <main className="card narrow invite">
      <style>{INVITE_STYLES}</style>
      <h1>Join {businessName}</h1>
      <p className="secondary">Answer its calls, texts and email in Business Phone Inbox.</p>
      <a href={`${APP_URL_SCHEME}://${JOIN_TEAM_PATH}?code=${code}`}>Open the app</a>
      <p className="secondary">Or open the app yourself, tap “Join a team” and enter this code:</p>
      <code>{code}</code>
    </main>,
  );
}

function sendErrorPage(reply: FastifyReply, error: ApiError): FastifyReply {
  const title = 'This invite can’t be used';
  return sendPage(
    reply.code(error.status),
    title,
    <main className="card narrow">
      <h1>{title}</h1>
      <p className="secondary">{error.message}</p>
    </main>,
  );
}

/** Mail scanners open links, so the page does not spend the code. */
export function registerInvitePage(scope: FastifyInstance, context: ServerContext): void {
  scope.get<{ Querystring: object }>(`/${JOIN_TEAM_PATH}`, async (request, reply) => {
    try {
      const { code } = parseInput(teamRoutes.lookUpInvite.input, { code: '', ...request.query });
      const { businessName } = await verifyInviteCode(context, code, request.ip);
      return await sendInvitePage(reply, businessName, formatInviteCode(code));
    } catch (error) {
      if (error instanceof ApiError) return sendErrorPage(reply, error);
      throw error;
    }
  });
}
