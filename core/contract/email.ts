import * as v from 'valibot';
import { emailAddressSchema } from '../fields/addresses';
import { createTextSchema, idSchema, timestampSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { itemSchema } from '../models/item';
import type { RouteTable } from './route';

export const emailRoutes = {
  sendEmail: {
    method: 'PUT',
    path: '/v1/emails/:id',
    summary: 'Queue an email; idempotent by ID',
    access: 'member',
    input: v.pipe(
      v.object({
        id: idSchema,
        to: emailAddressSchema,
        cc: v.optional(
          v.pipe(
            v.array(emailAddressSchema),
            v.maxLength(
              LIMITS.emailCcCount,
              `An email can copy up to ${LIMITS.emailCcCount} people.`,
            ),
          ),
          [],
        ),
        /** Defaults to the address that the recipient last wrote to, else the free address. */
        from: v.optional(emailAddressSchema),
        subject: v.nullish(createTextSchema('A subject', LIMITS.emailSubjectLength), ''),
        body: v.nullish(createTextSchema('An email', LIMITS.emailBodyLength), ''),
        /** Defaults to the recipient's last email if the subject is empty or matches its subject. */
        replyToItemId: v.optional(idSchema),
        attachmentIds: v.optional(
          v.pipe(
            v.array(idSchema),
            v.maxLength(
              LIMITS.emailAttachmentCount,
              `An email can hold up to ${LIMITS.emailAttachmentCount} files.`,
            ),
          ),
          [],
        ),
        sendAt: v.optional(timestampSchema),
      }),
      v.forward(
        v.check(
          (email) => email.subject !== '' || email.body !== '',
          'Add a subject or a message.',
        ),
        ['body'],
      ),
    ),
    output: itemSchema,
  },
  getEmailHtml: {
    method: 'GET',
    path: '/v1/emails/:id/html',
    summary: 'Get an email as a sanitised, self-contained HTML document',
    access: 'member',
    input: v.object({
      id: idSchema,
      remoteImages: v.optional(v.picklist(['blocked', 'allowed']), 'blocked'),
    }),
    output: v.object({ html: v.string(), hasRemoteImages: v.boolean() }),
  },
} as const satisfies RouteTable;
