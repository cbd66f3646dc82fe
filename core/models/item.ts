import * as v from 'valibot';

export const attachmentSchema = v.object({
  id: v.string(),
  name: v.string(),
  size: v.number(),
  /** Detected from the content, never taken from the name. */
  contentType: v.string(),
  /** A path on the API that requires the Bearer token. `getFileLink` returns a signed URL. */
  url: v.string(),
  /** Set for images that the server could decode. */
  image: v.nullable(v.object({ width: v.number(), height: v.number(), thumbnailId: v.string() })),
});

const emailDetailsSchema = v.object({
  fromName: v.nullable(v.string()),
  replyTo: v.nullable(v.string()),
  to: v.array(v.string()),
  cc: v.array(v.string()),
  hasHtml: v.boolean(),
  /** Bounces, vacation notices, bulk and list mail. */
  isAutomatic: v.boolean(),
  /** The message failed DMARC. */
  mayBeForged: v.boolean(),
  /** The file that holds the raw message. */
  rawFileId: v.nullable(v.string()),
});

export const itemKindSchema = v.picklist(['call', 'voicemail', 'sms', 'email', 'note']);
export const directionSchema = v.picklist(['in', 'out']);
export const itemStatusSchema = v.picklist([
  'queued',
  'sent',
  'delivered',
  'failed',
  'received',
  'missed',
  'answered',
]);

export const itemSchema = v.object({
  id: v.string(),
  conversationId: v.string(),
  /** The workspace sequence of the last write to this row. The higher one wins in a replica. */
  sequence: v.number(),
  kind: itemKindSchema,
  direction: directionSchema,
  occurredAt: v.string(),
  status: itemStatusSchema,
  fromAddr: v.string(),
  toAddr: v.string(),
  subject: v.nullable(v.string()),
  body: v.nullable(v.string()),
  quotedText: v.nullable(v.string()),
  attachments: v.array(attachmentSchema),
  email: v.nullable(emailDetailsSchema),
  durationSec: v.nullable(v.number()),
  recordingUrl: v.nullable(v.string()),
  /** Empty with transcriptStatus "done" when the recording holds no speech. */
  transcript: v.nullable(v.string()),
  transcriptStatus: v.nullable(v.picklist(['pending', 'done', 'failed'])),
  handledByMemberId: v.nullable(v.string()),
  autoReply: v.boolean(),
  /** A user-facing sentence, set on a failed message or an outbound call that did not connect. */
  failureReason: v.nullable(v.string()),
  /** Set while a queued item is scheduled for later and can still be cancelled. */
  sendAt: v.nullable(v.string()),
  /** When a message was written, if a schedule or a retry has since moved its occurredAt. */
  writtenAt: v.nullish(v.string(), null),
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;
export type EmailDetails = v.InferOutput<typeof emailDetailsSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type ItemKind = Item['kind'];
export type ItemStatus = Item['status'];

/** The values of the fields that only some kinds of item use. */
export const ITEM_DEFAULTS = {
  subject: null,
  body: null,
  quotedText: null,
  attachments: [],
  email: null,
  durationSec: null,
  recordingUrl: null,
  transcript: null,
  transcriptStatus: null,
  handledByMemberId: null,
  autoReply: false,
  failureReason: null,
  sendAt: null,
  writtenAt: null,
} satisfies Partial<Item>;
