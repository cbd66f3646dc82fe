import { accountDeletionRoutes } from '@inbox/core/contract/account-deletion';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import { deleteAccount } from '../features/account-deletion/delete-account';
import { throttleAttempt } from '../features/auth/throttle';
import { exportBusiness } from '../features/export/export-business';
import type { ServerContext } from '../platform/context';
import { ApiError, parseInput } from '../platform/http/api-error';
import { HOUR_MS } from '../platform/time';
import { sendDeletedPage, sendDeletePage } from './pages/delete-pages';
import { PATHS } from './paths';
import { endWebSession, requireOwnedWorkspaceId, requireWebUser } from './web-sessions';

const HOURLY_EXPORT_LIMIT = 10;

export function registerDataRoutes(scope: FastifyInstance, context: ServerContext): void {
  // Fastify would answer a HEAD request by generating and discarding the whole archive.
  scope.get(PATHS.export, { exposeHeadRoute: false }, async (request, reply) => {
    const workspaceId = await requireOwnedWorkspaceId(context, request);
    await throttleAttempt(context, [
      { key: `export:${workspaceId}`, limit: HOURLY_EXPORT_LIMIT, windowMs: HOUR_MS },
    ]);
    const { fileName, content } = await exportBusiness(context, workspaceId);
    content.once('error', (error) => request.log.error({ err: error }, 'Export failed'));
    return reply
      .type('application/zip')
      .headers({
        'content-disposition': createContentDisposition(fileName),
        'cache-control': 'no-store',
      })
      .send(content);
  });

  scope.get(PATHS.delete, async (request, reply) =>
    sendDeletePage(context, reply, await requireWebUser(context, request)),
  );

  scope.post(PATHS.delete, async (request, reply) => {
    const user = await requireWebUser(context, request);
    try {
      const { password } = parseInput(accountDeletionRoutes.deleteAccount.input, request.body);
      await deleteAccount(context, { ...user, password, clientIp: request.ip });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendDeletePage(context, reply.code(error.status), user, error.body);
    }
    await endWebSession(context, reply);
    return reply.redirect(PATHS.deleted, 303);
  });

  scope.get(PATHS.deleted, (_, reply) => sendDeletedPage(reply));
}
