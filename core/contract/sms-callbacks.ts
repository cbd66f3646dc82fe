import * as v from 'valibot';
import { createTextSchema, idSchema, textSchema, timestampSchema } from '../fields/common';
import { LIMITS } from '../limits';

export const INBOUND_SMS_PATH = '/callbacks/sms';
export const SMS_RECEIPT_PATH = '/callbacks/sms-receipt';

// A concatenated SMS has at most 255 segments of 153 characters.
const MAX_INBOUND_BODY_LENGTH = 255 * 153;

const smsFieldsSchema = v.object({
  /** The carrier's message ID. Without it, duplicates are detected by the other fields. */
  id: v.optional(createTextSchema('An ID', 200)),
  /** Empty for a withheld sender. */
  from: createTextSchema('A sender', 100),
  to: createTextSchema('A recipient', 100),
  body: v.optional(
    v.pipe(
      textSchema,
      v.maxLength(MAX_INBOUND_BODY_LENGTH, `"body" exceeds ${MAX_INBOUND_BODY_LENGTH} characters.`),
    ),
    '',
  ),
  received_at: v.optional(timestampSchema),
  media: v.optional(
    v.pipe(
      v.array(v.object({ name: v.optional(textSchema), content_base64: v.string() })),
      v.maxLength(
        LIMITS.textAttachmentCount,
        `A text can hold up to ${LIMITS.textAttachmentCount} files.`,
      ),
    ),
    [],
  ),
});

const receiptFieldsSchema = v.object({
  idempotency_key: idSchema,
  status: v.picklist(['sent', 'delivered', 'failed']),
  /** For "failed": a sentence that the app shows. */
  reason: v.optional(createTextSchema('A reason', 500)),
});

/** Many carriers send null for an absent field, and refusing that would lose the text. */
const recordWithoutNullsSchema = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform((record): unknown =>
    Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)),
  ),
);

export const inboundSmsSchema = v.pipe(recordWithoutNullsSchema, smsFieldsSchema);
export const smsReceiptSchema = v.pipe(recordWithoutNullsSchema, receiptFieldsSchema);

export type InboundSmsRecord = v.InferInput<typeof smsFieldsSchema>;
export type InboundSms = v.InferOutput<typeof inboundSmsSchema>;
export type SmsReceipt = v.InferOutput<typeof smsReceiptSchema>;
