import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../platform/http/api-error';
import { toApiError } from '../platform/http/error-handler';
import { sendErrorPage } from '../platform/pages/send-error-page';
import { PATHS } from './paths';

const REJECTED_FORM_MESSAGE =
  'Nothing was changed. Check that your browser allows cookies, then open the page again.';

export function handlePageError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, message } = toApiError(error, request);
  if (status === 401) return reply.redirect(PATHS.signIn, 303);
  // Fastify words its own refusals, such as a wrong CSRF token, for programmers.
  const isRejectedForm = status < 500 && !(error instanceof ApiError);
  return sendErrorPage(reply, status, isRejectedForm ? REJECTED_FORM_MESSAGE : message);
}
