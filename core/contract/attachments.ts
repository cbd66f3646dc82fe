import * as v from 'valibot';
import { idSchema } from '../fields/common';
import type { RouteTable } from './route';

/*
 * Two routes carry bytes and are therefore outside this JSON table:
 * - PUT /v1/files/:id?name= takes application/octet-stream, is idempotent, returns an Attachment.
 * - GET /v1/files/:id returns the content and supports Range.
 */
export const attachmentRoutes = {
  getFileLink: {
    method: 'GET',
    path: '/v1/files/:id/link',
    summary: 'Get a short-lived signed URL of a file, relative to the server’s origin',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: v.object({ url: v.string(), expiresAt: v.string() }),
  },
} as const satisfies RouteTable;
