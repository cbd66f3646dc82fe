import { APP_URL_SCHEME, JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { teamRoutes } from '@inbox/core/contract/team';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { CSSProperties } from 'react';
import type { ServerContext } from '../../platform/context';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { formatInviteCode, verifyInviteCode } from './invite-codes';

const CODE_STYLE: CSSProperties = {
  padding: 12,
  borderRadius: 12,
  background: 'var(--fill)',
  fontSize: '1.375rem',
  fontWeight: 600,
  textAlign: 'center',
  userSelect: 'all',
};

function sendInvitePage(reply: FastifyReply, businessName: string, code: string): FastifyReply {
  return sendCardPage(
    reply,
    `Join ${businessName}`,
    <>
      <p className="secondary">Answer its calls, texts and email from your own phone.</p>
      <a className="button" href={`${APP_URL_SCHEME}://${JOIN_TEAM_PATH}?code=${code}`}>
        Open the app
      </a>
      <p className="secondary">Or open the app yourself, tap “Join a team” and enter this code:</p>
      <code style={CODE_STYLE}>{code}</code>
    </>,
  );
}

function sendErrorPage(reply: FastifyReply, error: ApiError): FastifyReply {
  return sendCardPage(
    reply.code(error.status),
    'This invite can’t be used',
    <p className="secondary">{error.message}</p>,
  );
}

/** Mail scanners open links, so the page does not spend the code. */
export function registerInvitePage(scope: FastifyInstance, context: ServerContext): void {
  scope.get<{ Querystring: { code?: unknown } }>(`/${JOIN_TEAM_PATH}`, async (request, reply) => {
    try {
      const { code } = parseInput(teamRoutes.lookUpInvite.input, { code: request.query.code });
      const { businessName } = await verifyInviteCode(context, code, request.ip);
      return await sendInvitePage(reply, businessName, formatInviteCode(code));
    } catch (error) {
      if (error instanceof ApiError) return sendErrorPage(reply, error);
      throw error;
    }
  });
}
