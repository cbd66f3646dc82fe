import { createHash } from 'node:crypto';
import { LIMITS } from '@inbox/core/limits';
import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import PostalMime, { type Address, type Attachment, type Email, type Mailbox } from 'postal-mime';
import { hasAutomaticMarker } from './automatic-mail';
import { parseDeliveryReport, type DeliveryReport } from './delivery-report';
import { getMailHtml, getMailText, truncateMailText } from './mail-text';
import { markTextFiles } from './mark-text-files';
import { repairEncoding } from './repair-encoding';
import { splitQuotedText } from './split-quoted-text';

const MAX_HEADER_TEXT_LENGTH = 1000;
const MAX_ATTACHMENT_COUNT = 200;
const MAX_REFERENCE_COUNT = 50;
/** How much is read of a message that `parseMail` rejects. */
export const FALLBACK_BYTES = 64 * 1024;

const ADDRESS = /^[^\p{Cc}<>]{1,128}@[^\s\p{Cc}<>@]{1,125}$/u;
// Printable ASCII only, because replies copy these into their own headers.
const MESSAGE_ID = /<[!-;=?-~]{1,250}>/g;

const UNREADABLE_NOTE = '[We couldn’t read this email. Download the original to open it.]';
const MORE_FILES_NOTE = '[This email has more files than we can list. They are in the original.]';

const DEFAULT_FILE_NAMES = new Map([
  ['message/rfc822', 'message.eml'],
  ['message/delivery-status', 'delivery-status.txt'],
  ['text/rfc822-headers', 'headers.txt'],
  ['text/calendar', 'event.ics'],
  ['text/vcard', 'contact.vcf'],
  ['text/html', 'attachment.html'],
  ['text/plain', 'attachment.txt'],
]);

/** The headers that the author sets. Relays add or change the others on each delivery attempt. */
const IDENTITY_HEADER =
  /^(message-id|date|from|reply-to|to|cc|subject|in-reply-to|references|content-.+|resent-.+)$/;

export interface MailAttachment {
  name: string | undefined;
  content: Uint8Array;
  contentId: string | null;
}

export interface ParsedMail {
  from: Mailbox | null;
  fromHeaderCount: number;
  /** Null unless it differs from `from`. */
  replyTo: string | null;
  to: string[];
  cc: string[];
  subject: string;
  messageId: string | null;
  referenceIds: string[];
  body: string;
  quotedText: string | null;
  html: string | null;
  attachments: MailAttachment[];
  hasAutomaticMarker: boolean;
  deliveryReport: DeliveryReport | null;
  /** Equal for every delivery of one message. Null if a redelivery cannot be recognised. */
  dedupeKey: Uint8Array | null;
}

function toHeaderText(text = ''): string {
  return toStorableText(repairEncoding(text.slice(0, MAX_HEADER_TEXT_LENGTH)))
    .replace(/\p{Cc}+/gu, ' ')
    .trim();
}

function listMailboxes(addresses: (Address | undefined)[] = []): Mailbox[] {
  return addresses
    .flatMap((entry) => entry?.group ?? entry ?? [])
    .map(({ name, address }) => ({
      name: toSingleLine(toHeaderText(name), 200),
      address: toStorableText(address).toLowerCase(),
    }))
    .filter(({ address }) => ADDRESS.test(address))
    .slice(0, LIMITS.inboundMailRecipients);
}

function listAddresses(addresses: Address[] | undefined): string[] {
  return [...new Set(listMailboxes(addresses).map(({ address }) => address))];
}

function listMessageIds(header = ''): string[] {
  // Some senders leave out the angle brackets.
  return (header.includes('<') ? header : `<${header.trim()}>`).match(MESSAGE_ID) ?? [];
}

function toMailAttachment({ filename, mimeType, content, contentId }: Attachment): MailAttachment {
  return {
    name: filename ? repairEncoding(filename) : DEFAULT_FILE_NAMES.get(mimeType),
    content: new Uint8Array(content as ArrayBuffer),
    contentId: contentId ? toHeaderText(contentId).replace(/^<|>$/g, '') : null,
  };
}

function findBodyOffset(raw: Buffer): number {
  const offsets = [raw.indexOf('\n\r\n'), raw.indexOf('\n\n')].filter((offset) => offset >= 0);
  return Math.min(raw.length, ...offsets);
}

/** Covers the content too, because some senders reuse one Message-ID for different messages. */
function computeDedupeKey(email: Email, raw: Buffer): Uint8Array | null {
  // The oldest Received header dates a message whose author gave it neither an ID nor a date.
  const origin =
    email.messageId ?? email.date ?? email.headers.findLast(({ key }) => key === 'received')?.value;
  // Without any of them, the same words sent on another day would look like a redelivery.
  if (!origin) return null;
  const headers = email.headers
    .filter(({ key }) => IDENTITY_HEADER.test(key))
    .map(({ key, value }) => `${key}:${value}`)
    .sort();
  return createHash('sha256')
    .update(JSON.stringify(['email', origin, headers]))
    .update(raw.subarray(findBodyOffset(raw)))
    .digest();
}

function toParsedMail(email: Email, raw: Buffer): ParsedMail {
  const [from = null] = listMailboxes([email.from, email.sender]);
  const [replyTo = null] = listAddresses(email.replyTo);
  const subject = toHeaderText(email.subject);
  const html = getMailHtml(email.html ?? '');
  const text = getMailText(email.text ?? '', html);
  const { newText, quotedText } = splitQuotedText(text, subject);
  const notes = email.attachments.length > MAX_ATTACHMENT_COUNT ? [MORE_FILES_NOTE] : [];
  return {
    from,
    fromHeaderCount: email.headers.filter(({ key }) => key === 'from').length,
    replyTo: replyTo === from?.address ? null : replyTo,
    to: listAddresses(email.to),
    cc: listAddresses(email.cc),
    subject,
    messageId: listMessageIds(email.messageId)[0] ?? null,
    referenceIds: listMessageIds(email.references ?? email.inReplyTo).slice(-MAX_REFERENCE_COUNT),
    body: [truncateMailText(newText), ...notes].join('\n\n').trim(),
    quotedText: quotedText && truncateMailText(quotedText),
    html,
    attachments: email.attachments.slice(0, MAX_ATTACHMENT_COUNT).map(toMailAttachment),
    hasAutomaticMarker: hasAutomaticMarker(email.headers, subject),
    deliveryReport: parseDeliveryReport(email, text),
    dedupeKey: computeDedupeKey(email, raw),
  };
}

export async function parseMail(raw: Buffer): Promise<ParsedMail> {
  const email = await PostalMime.parse(markTextFiles(raw), { forceRfc822Attachments: true });
  return toParsedMail(email, raw);
}

/** For a message that `parseMail` rejects: its sender and subject, and a note as its body. */
export async function parseMailHeaders(raw: Buffer): Promise<ParsedMail> {
  const headerBytes = raw.subarray(0, Math.min(findBodyOffset(raw), FALLBACK_BYTES));
  const email = await PostalMime.parse(headerBytes, { maxHeadersSize: Number.MAX_SAFE_INTEGER });
  return toParsedMail({ ...email, text: UNREADABLE_NOTE, html: undefined, attachments: [] }, raw);
}
