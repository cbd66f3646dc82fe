import { MEGABYTE } from '@inbox/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sendErrorPage } from '../pages/send-error-page';
import { ApiError, createNotFoundError } from './api-error';

export function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const limit = Math.round(request.routeOptions.bodyLimit / MEGABYTE);
    return new ApiError(413, { code: 'too_large', message: `That is over the ${limit} MB limit.` });
  }
  if (error.code === 'FST_ERR_BAD_URL') return createNotFoundError('page');
  if (status < 500) return new ApiError(status, { code: 'bad_request', message: error.message });

  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return new ApiError(500, {
    code: 'internal',
    message: 'Something went wrong on our side. Try again.',
  });
}

/** Answers with JSON, or with a page if a browser has navigated to the URL. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = toApiError(error, request);
  // Fastify would close the connection, and a client that is still sending would see only a broken
  // pipe. While it stays open, Node discards the rest of the body.
  if (status === 413) reply.header('connection', 'keep-alive');
  if (request.headers['sec-fetch-dest'] === 'document') {
    sendErrorPage(reply, status, body.message);
  } else {
    reply.code(status).type('application/json').send(body);
  }
}
