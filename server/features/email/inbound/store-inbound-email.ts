import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Attachment } from '@inbox/core/models/item';
import { hasForwardPrefix } from '@inbox/core/rules/email-subjects';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/db/database';
import type { InlineImage } from '../../../platform/db/tables/email';
import { deleteFile, storeFile } from '../../../platform/files/file-store';
import type { PreparedFile } from '../../../platform/files/prepare-file';
import { prepareAndWriteWorkspace, type WorkspaceWrite } from '../../../platform/workspace-write';
import { suggestSamePerson } from '../../contact-merge/suggest-same-person';
import { findContactByAddress, findOrCreateContact } from '../../contacts/contact-store';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../../inbox/inbound-items';
import { insertItem } from '../../inbox/item-store';
import { queueAutoReplyEmail } from '../outbound/auto-reply-email';
import type { ParsedMail } from '../parsing/parse-mail';
import type { Recipient } from './recipients';

export interface InboundEmail extends Omit<ParsedMail, 'attachments'> {
  raw: Buffer;
  /** The From address, else the envelope sender. */
  fromAddr: string;
  isAutomatic: boolean;
  mayBeForged: boolean;
  files: (PreparedFile & { contentId: string | null })[];
}

interface StoredFiles {
  rawFileId: string;
  attachments: Attachment[];
  inlineImages: InlineImage[];
}

/**
 * A contact form sends every customer's message from one address, so mail belongs to the person
 * in Reply-To, unless the owner has saved or blocked the From address.
 */
async function chooseContact(write: WorkspaceWrite, email: InboundEmail): Promise<Contact> {
  if (!email.replyTo || email.isAutomatic) return findOrCreateContact(write, email.fromAddr);
  const sender = await findContactByAddress(write.tx, write.workspace.id, email.fromAddr);
  if (sender && (sender.name !== null || isContactBlocked(sender))) return sender;
  return findOrCreateContact(write, email.replyTo);
}

async function storeFiles(
  tx: Database,
  workspaceId: string,
  email: InboundEmail,
): Promise<StoredFiles> {
  const rawFile = await storeFile(tx, workspaceId, {
    name: 'original.eml',
    contentType: 'message/rfc822',
    content: email.raw,
    image: null,
  });
  const stored: StoredFiles = { rawFileId: rawFile.id, attachments: [], inlineImages: [] };
  for (const { contentId, ...file } of email.files) {
    const attachment = await storeFile(tx, workspaceId, file);
    stored.attachments.push(attachment);
    if (contentId && file.contentType.startsWith('image/')) {
      stored.inlineImages.push({ contentId, fileId: attachment.id });
    }
  }
  return stored;
}

async function insertEmailItem(
  context: ServerContext,
  write: WorkspaceWrite,
  { rawFileId, attachments, inlineImages, ...email }: InboundEmail & StoredFiles,
  toAddr: string,
): Promise<void> {
  const dedupeKey = email.dedupeKey ? Buffer.from(email.dedupeKey) : undefined;
  if (dedupeKey && (await isDuplicateDelivery(write, dedupeKey))) {
    const fileIds = [rawFileId, ...attachments.map(({ id }) => id)];
    for (const fileId of fileIds) await deleteFile(write.tx, fileId);
    return;
  }

  const { fromAddr, replyTo, to, cc, subject, body, quotedText, html } = email;
  const { messageId, referenceIds, isAutomatic, mayBeForged } = email;
  const fromName = email.from?.name || null;
  const hasHtml = html !== null;
  const contact = await chooseContact(write, email);
  const item = await insertItem(write, contact, {
    kind: 'email',
    direction: 'in',
    status: 'received',
    fromAddr,
    toAddr,
    subject,
    body,
    quotedText,
    attachments,
    email: { fromName, replyTo, to, cc, hasHtml, isAutomatic, mayBeForged, rawFileId },
    dedupeKey,
  });
  await write.tx
    .insertInto('emailMessages')
    .values({
      itemId: item.id,
      messageId,
      referenceIds,
      html,
      inlineImages: JSON.stringify(inlineImages),
    })
    .execute();

  scheduleArrivalAlert(context, write, { contact, item });
  if (isAutomatic || mayBeForged) return;
  // The numbers and addresses in a forward are other people's.
  if (!hasForwardPrefix(subject)) {
    await suggestSamePerson(write, { conversationId: item.conversationId, text: body });
  }
  await queueAutoReplyEmail(write, contact, item);
}

/** Stores the email as an item, also for a canceled plan. A redelivery changes nothing. */
export function storeInboundEmail(
  context: ServerContext,
  email: InboundEmail,
  { workspaceId, address }: Recipient,
): Promise<void> {
  return prepareAndWriteWorkspace(
    context,
    workspaceId,
    (tx) => storeFiles(tx, workspaceId, email),
    (write, storedFiles) => insertEmailItem(context, write, { ...email, ...storedFiles }, address),
  );
}
