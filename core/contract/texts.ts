import * as v from 'valibot';
import { phoneNumberSchema } from '../fields/addresses';
import { createTextSchema, idSchema, timestampSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { itemSchema } from '../models/item';
import type { RouteTable } from './route';

export const textRoutes = {
  sendText: {
    method: 'PUT',
    path: '/v1/texts/:id',
    summary: 'Queue a text; idempotent by ID',
    access: 'member',
    input: v.pipe(
      v.object({
        id: idSchema,
        to: phoneNumberSchema,
        body: v.optional(createTextSchema('A text', LIMITS.textBodyLength), ''),
        attachmentIds: v.optional(
          v.pipe(
            v.array(idSchema),
            v.maxLength(
              LIMITS.textAttachmentCount,
              `A text can hold up to ${LIMITS.textAttachmentCount} files.`,
            ),
          ),
          [],
        ),
        sendAt: v.optional(timestampSchema),
      }),
      v.forward(
        v.check(
          (text) => text.body !== '' || text.attachmentIds.length > 0,
          'Write a message first.',
        ),
        ['body'],
      ),
    ),
    output: itemSchema,
  },
} as const satisfies RouteTable;
