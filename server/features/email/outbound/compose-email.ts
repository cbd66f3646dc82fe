import { Readable } from 'node:stream';
import { getFileId } from '@inbox/core/models/file-urls';
import type { Attachment, Item } from '@inbox/core/models/item';
import { renderEmailHtml, renderEmailText } from '@inbox/core/rules/email-html';
import type { Attachment as MimePart, SendMailOptions } from 'nodemailer';
import type { Database } from '../../../platform/db/database';
import { findFiles, streamFile } from '../../../platform/files/file-store';
import { escapeEncodedWords } from '../../../platform/mail/escape-encoded-words';
import { getSignature } from '../../signature/signatures';
import { findThreadHeaders, getMessageId } from './insert-outbound-email';

const LOGO_CONTENT_ID = 'logo@signature';
const AUTO_REPLY_HEADERS = { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' };

function createMimePart(db: Database, { id, name, contentType }: Attachment): MimePart {
  return {
    filename: escapeEncodedWords(name),
    // A stream is encoded and signed in chunks, where a 25 MB Buffer would hold the event loop.
    content: Readable.from(streamFile(db, id), { objectMode: false }),
    // Text formats such as .ics and .csv have no signature, so nodemailer types them by name.
    contentType: contentType === 'application/octet-stream' ? undefined : contentType,
    contentDisposition: 'attachment',
    contentTransferEncoding: 'base64',
  };
}

/** Builds an outbound item's message. The result has no random part, so a repeat is identical. */
export async function composeEmail(
  db: Database,
  workspaceId: string,
  item: Item,
): Promise<SendMailOptions> {
  const body = item.body ?? '';
  const referenceIds = (await findThreadHeaders(db, item.id))?.referenceIds ?? [];
  const signature = await getSignature(db, workspaceId);
  const logoFileIds = signature.logoUrl ? [getFileId(signature.logoUrl)] : [];
  const [logo] = await findFiles(db, workspaceId, logoFileIds);

  const attachments = item.attachments.map((attachment) => createMimePart(db, attachment));
  if (logo) {
    const logoPart = createMimePart(db, logo);
    attachments.push({ ...logoPart, cid: LOGO_CONTENT_ID, contentDisposition: 'inline' });
  }

  return {
    from: { name: escapeEncodedWords(item.email?.fromName ?? ''), address: item.fromAddr },
    to: item.toAddr,
    cc: item.email?.cc,
    subject: escapeEncodedWords(item.subject ?? ''),
    date: new Date(item.occurredAt),
    messageId: getMessageId(item),
    inReplyTo: referenceIds.at(-1),
    references: referenceIds,
    headers: item.autoReply ? AUTO_REPLY_HEADERS : {},
    text: renderEmailText({ body, signature }),
    html: renderEmailHtml({ body, signature, logoSource: logo ? `cid:${LOGO_CONTENT_ID}` : null }),
    attachments,
    baseBoundary: item.id,
  };
}
