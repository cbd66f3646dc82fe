import { Readable } from 'node:stream';
import type { Attachment } from '@inbox/core/models/item';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Database } from '../../platform/db/database';
import { streamFile } from '../../platform/files/file-store';
import { ApiError } from '../../platform/http/api-error';

const UNSATISFIABLE_RANGE = -1;

/** Streams a file as a download that a browser will not execute. Honours a single byte range. */
export function sendFile(db: Database, reply: FastifyReply, file: Attachment): FastifyReply {
  const ranges = parseRange(file.size, reply.request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${file.size}`);
    throw new ApiError(416, { code: 'invalid_range', message: `The file has ${file.size} bytes.` });
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: file.size - 1 };
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${file.size}`);
  return reply
    .headers({
      'content-type': file.contentType,
      'content-length': end - start + 1,
      'content-disposition': createContentDisposition(file.name),
      'content-security-policy': "sandbox; default-src 'none'",
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=600',
      vary: 'authorization',
    })
    .send(Readable.from(streamFile(db, file.id, { start, end }), { objectMode: false }));
}
