import { attachmentRoutes } from '@inbox/core/contract/attachments';
import { idSchema, textSchema } from '@inbox/core/fields/common';
import { LIMITS } from '@inbox/core/limits';
import type { Attachment } from '@inbox/core/models/item';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { Feature } from '../../platform/feature';
import { deleteExpiredFiles, findFiles } from '../../platform/files/file-store';
import {
  assertPlanNotCanceled,
  requireMembership,
  requireSession,
  type MemberActor,
} from '../../platform/http/access';
import { createNotFoundError, parseInput } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { setRawBodyParser } from '../../platform/http/body-parsers';
import { createRecurringJob } from '../../platform/jobs/jobs';
import { createSessionFinder } from '../auth/sessions';
import { createFileLink, verifyFileLink } from './file-links';
import { sendFile } from './send-file';
import { storeUpload } from './uploads';

const FILE_PATH = '/v1/files/:id';
const fileParamsSchema = v.object({ id: idSchema });
const uploadQuerySchema = v.object({ name: v.optional(textSchema) });

async function getFile(db: Database, workspaceId: string, fileId: string): Promise<Attachment> {
  const [file] = await findFiles(db, workspaceId, [fileId]);
  if (!file) throw createNotFoundError('file');
  return file;
}

function registerFileRoutes(scope: FastifyInstance, context: ServerContext): void {
  const findSession = createSessionFinder(context);

  async function authenticateMember(request: FastifyRequest): Promise<MemberActor> {
    return requireMembership(await requireSession(request, findSession));
  }

  scope.get<{ Querystring: Record<string, unknown> }>(FILE_PATH, async (request, reply) => {
    const { id } = parseInput(fileParamsSchema, request.params);
    const workspaceId =
      'signature' in request.query
        ? verifyFileLink(context, id, request.query)
        : (await authenticateMember(request)).workspaceId;
    return sendFile(context.db, reply, await getFile(context.db, workspaceId, id));
  });

  setRawBodyParser(scope);
  scope.put<{ Body: Buffer | undefined }>(
    FILE_PATH,
    // onRequest rejects an anonymous upload before its body is buffered.
    { bodyLimit: LIMITS.emailAttachmentBytes, onRequest: authenticateMember },
    async (request) => {
      const actor = await authenticateMember(request);
      assertPlanNotCanceled(actor);
      const { id } = parseInput(fileParamsSchema, request.params);
      const { name } = parseInput(uploadQuerySchema, request.query);
      return storeUpload(context, actor.workspaceId, {
        id,
        name,
        content: request.body ?? Buffer.alloc(0),
      });
    },
  );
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
    registerHttp: (scope) => registerFileRoutes(scope, context),
  };
}
