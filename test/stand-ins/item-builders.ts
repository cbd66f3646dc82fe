import { randomUUID } from 'node:crypto';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Attachment, EmailDetails, Item } from '@inbox/core/models/item';
import { BUSINESS_ADDRESS, BUSINESS_NUMBER, CUSTOMER_PHONE, MEMBER_ID } from './model-builders';

export const CUSTOMER_EMAIL = 'jo@example.org';

/** Overrides for `buildItem` and `addThread`. */
export const OUTBOUND_TEXT = {
  direction: 'out',
  status: 'delivered',
  fromAddr: BUSINESS_NUMBER,
  toAddr: CUSTOMER_PHONE,
  body: 'On my way',
  handledByMemberId: MEMBER_ID,
} satisfies Partial<Item>;

/** Returns overrides for `buildItem` and `addThread`. */
export function buildInboundEmail(details: Partial<EmailDetails> = {}, item: Partial<Item> = {}) {
  return {
    id: randomUUID(),
    kind: 'email',
    fromAddr: CUSTOMER_EMAIL,
    toAddr: BUSINESS_ADDRESS,
    subject: 'Leaking tap',
    body: 'Can you come on Friday?',
    email: {
      fromName: 'Jo Park',
      replyTo: null,
      to: [BUSINESS_ADDRESS],
      cc: [],
      hasHtml: false,
      isAutomatic: false,
      mayBeForged: false,
      rawFileId: null,
      ...details,
    },
    ...item,
  } satisfies Partial<Item>;
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = randomUUID();
  return {
    id,
    name: 'quote.pdf',
    size: 2048,
    contentType: 'application/pdf',
    url: getFileUrl(id),
    image: null,
    ...overrides,
  };
}

export function buildPicture(overrides: Partial<Attachment> = {}): Attachment {
  const image = { width: 800, height: 600, thumbnailId: randomUUID() };
  return buildAttachment({ name: 'tap.jpg', contentType: 'image/jpeg', image, ...overrides });
}
