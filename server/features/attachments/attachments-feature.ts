import { attachmentRoutes } from '@inbox/core/contract/attachments';
import { idSchema } from '@inbox/core/fields/common';
import type { Attachment } from '@inbox/core/models/item';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { Feature } from '../../platform/feature';
import { deleteExpiredFiles, findFiles } from '../../platform/files/file-store';
import { requireMembership, requireSession } from '../../platform/http/access';
import { createNotFoundError, parseInput } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { createRecurringJob } from '../../platform/jobs/jobs';
import { createSessionFinder } from '../auth/sessions';
import { createFileLink, verifyFileLink } from './file-links';
import { sendFile } from './send-file';
import { registerUploadRoute } from './upload-route';

const fileParamsSchema = v.object({ id: idSchema });

async function getFile(db: Database, workspaceId: string, fileId: string): Promise<Attachment> {
  const [file] = await findFiles(db, workspaceId, [fileId]);
  if (!file) throw createNotFoundError('file');
  return file;
}

function registerDownloadRoute(scope: FastifyInstance, context: ServerContext): void {
  const findSession = createSessionFinder(context);

  scope.get<{ Querystring: Record<string, unknown> }>('/v1/files/:id', async (request, reply) => {
    const { id } = parseInput(fileParamsSchema, request.params);
    const workspaceId =
      'signature' in request.query
        ? verifyFileLink(context, id, request.query)
        : requireMembership(await requireSession(request, findSession)).workspaceId;
    return sendFile(context.db, reply, await getFile(context.db, workspaceId, id));
  });
}

export function createAttachmentsFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(attachmentRoutes, {
      async getFileLink({ input, actor }) {
        const file = await getFile(context.db, actor.workspaceId, input.id);
        return createFileLink(context, actor.workspaceId, file.id);
      },
    }),
    jobs: [
      createRecurringJob('delete-expired-uploads', '37 3 * * *', () =>
        deleteExpiredFiles(context.db, context.clock.now()),
      ),
    ],
    registerHttp(scope) {
      registerDownloadRoute(scope, context);
      registerUploadRoute(scope, context);
    },
  };
}
