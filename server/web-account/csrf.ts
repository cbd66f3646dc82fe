import csrfProtection from '@fastify/csrf-protection';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../platform/context';
import { deriveKey } from '../platform/secrets';
import { getCookieOptions, getSessionToken } from './web-sessions';

function getUserInfo(request: FastifyRequest): string {
  return `session:${getSessionToken(request)}`;
}

/** Every POST in `scope` then needs a token that is bound to the browser and to its session. */
export async function registerCsrfProtection(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await scope.register(csrfProtection, {
    sessionPlugin: '@fastify/cookie',
    cookieOpts: getCookieOptions(context),
    getUserInfo,
    csrfOpts: { hmacKey: deriveKey(context.settings.secretKey, 'csrf') },
  });
  scope.addHook('preHandler', (request, reply, done) => {
    if (request.method === 'POST') scope.csrfProtection(request, reply, done);
    else done();
  });
}

export function generateCsrfToken(reply: FastifyReply): string {
  return reply.generateCsrf({ userInfo: getUserInfo(reply.request) });
}
