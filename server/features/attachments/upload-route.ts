import { idSchema, textSchema } from '@inbox/core/fields/common';
import { LIMITS, MEGABYTE } from '@inbox/core/limits';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { createSpool } from '../../platform/files/spool';
import {
  assertPlanNotCanceled,
  requireMembership,
  requireSession,
} from '../../platform/http/access';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { createSessionFinder } from '../auth/sessions';
import { createUploadLimit } from './upload-limit';
import { storeUpload } from './uploads';

const MAX_UPLOAD_BYTES = LIMITS.emailAttachmentBytes;

const paramsSchema = v.object({ id: idSchema });
const querySchema = v.object({ name: v.optional(textSchema) });

function createSizeError(): ApiError {
  const message = `That is over the ${MAX_UPLOAD_BYTES / MEGABYTE} MB limit.`;
  return new ApiError(413, { code: 'too_large', message });
}

function createInterruptionError(): ApiError {
  return new ApiError(400, { code: 'bad_request', message: 'The upload was interrupted.' });
}

export function registerUploadRoute(scope: FastifyInstance, context: ServerContext): void {
  const findSession = createSessionFinder(context);
  const limitUploads = createUploadLimit();
  const spool = createSpool({ maxBytes: MAX_UPLOAD_BYTES, createSizeError });

  // The handler streams the body, whatever its Content-Type.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));

  scope.put('/v1/files/:id', async (request) => {
    const actor = requireMembership(await requireSession(request, findSession));
    assertPlanNotCanceled(actor);
    const { id } = parseInput(paramsSchema, request.params);
    const { name } = parseInput(querySchema, request.query);
    if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) throw createSizeError();

    return limitUploads(actor.workspaceId, () =>
      spool.processStream(request.raw, (content) =>
        storeUpload(context, actor.workspaceId, { id, name, content }),
      ),
    ).catch((error: unknown) => {
      // A phone that loses its connection is no server error.
      throw request.raw.readableAborted ? createInterruptionError() : error;
    });
  });
}
