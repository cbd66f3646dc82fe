import * as v from 'valibot';
import { createTextSchema, idSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { signatureSchema } from '../models/business';
import type { RouteTable } from './route';

export const LOGO_SIZE_PX = 200;

export const signatureContentSchema = v.object({
  name: createTextSchema('A name', 80),
  text: createTextSchema('A signature', LIMITS.signatureTextLength),
});

export const signatureRoutes = {
  updateSignature: {
    method: 'PUT',
    path: '/v1/signature',
    summary: 'Set the name, text and logo under every email',
    access: 'owner',
    input: v.object({
      ...signatureContentSchema.entries,
      /** A file from PUT /v1/files/:id. Null removes the logo, and omitting it keeps the logo. */
      logoUploadId: v.nullish(idSchema),
    }),
    output: signatureSchema,
  },
} as const satisfies RouteTable;
