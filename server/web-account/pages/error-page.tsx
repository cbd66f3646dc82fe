import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/http/api-error';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { PATHS } from '../paths';

function sendErrorPage(reply: FastifyReply, title: string, message: string): FastifyReply {
  return sendCardPage(
    reply,
    title,
    <>
      <p className="secondary">{message}</p>
      <a className="button" href={PATHS.overview}>
        Back to your account
      </a>
    </>,
  );
}

export function handlePageError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError) {
    if (error.status === 401) return reply.redirect(PATHS.signIn, 303);
    return sendErrorPage(reply.code(error.status), 'That didn’t work', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return sendErrorPage(
      reply.code(error.statusCode),
      'We couldn’t accept that form',
      'Nothing was changed. Open the page again and retry. Cookies must be allowed.',
    );
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return sendErrorPage(
    reply.code(500),
    'Something went wrong',
    'The problem is on our side. Try again in a moment.',
  );
}
