import { isContactBlocked } from '@inbox/core/models/contact';
import type { Attachment, Item } from '@inbox/core/models/item';
import { hasForwardPrefix } from '@inbox/core/rules/email-subjects';
import type { Insertable } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { ServerContext } from '../../../platform/context';
import type { Database, Tables } from '../../../platform/db/database';
import { defineQuery } from '../../../platform/db/define-query';
import type { InlineImage } from '../../../platform/db/tables/email';
import { deleteFile, storeFile } from '../../../platform/files/file-store';
import type { PreparedFile } from '../../../platform/files/prepare-file';
import { writeWorkspaceInSteps, type WorkspaceWrite } from '../../../platform/workspace-write';
import type { InboundEvent } from '../../auto-replies/claim-auto-reply';
import { suggestSamePerson } from '../../contact-merge/suggest-same-person';
import { getBusinessHours } from '../../hours/business-hours';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../../inbox/inbound-items';
import { appendItem } from '../../inbox/item-store';
import { createTimeline, findTimeline, type Timeline } from '../../inbox/timelines';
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

interface Delivery {
  email: InboundEmail;
  toAddr: string;
  dedupeKey: Buffer | undefined;
}

interface Correspondent {
  address: string;
  /** Undefined if no contact holds `address`. */
  timeline: Timeline | undefined;
}

const insertEmailMessage = defineQuery((db, row: Insertable<Tables['emailMessages']>) =>
  db.insertInto('emailMessages').values(row),
);

/**
 * A contact form sends every customer's message from one address, so mail belongs to the person
 * in Reply-To, unless the owner has saved or blocked the From address.
 */
async function chooseCorrespondent(
  tx: Database,
  workspaceId: string,
  { fromAddr, replyTo, isAutomatic }: InboundEmail,
): Promise<Correspondent> {
  const timeline = await findTimeline(tx, workspaceId, fromAddr);
  const sender = timeline?.contact;
  const isSavedOrBlocked =
    sender !== undefined && (sender.name !== null || isContactBlocked(sender));
  if (!replyTo || isAutomatic || isSavedOrBlocked) return { address: fromAddr, timeline };
  return { address: replyTo, timeline: await findTimeline(tx, workspaceId, replyTo) };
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

async function deleteStoredFiles(
  tx: Database,
  { rawFileId, attachments }: StoredFiles,
): Promise<void> {
  const fileIds = [rawFileId, ...attachments.map(({ id }) => id)];
  for (const fileId of fileIds) await deleteFile(tx, fileId);
}

async function appendEmailItem(
  write: WorkspaceWrite,
  timeline: Timeline,
  { email, toAddr, dedupeKey }: Delivery,
  { rawFileId, attachments, inlineImages }: StoredFiles,
): Promise<Item> {
  const { fromAddr, replyTo, to, cc, subject, body, quotedText, html } = email;
  const { messageId, referenceIds, isAutomatic, mayBeForged } = email;
  const fromName = email.from?.name || null;
  const hasHtml = html !== null;
  const itemId = generateId();
  const [item] = await Promise.all([
    appendItem(write, timeline, {
      id: itemId,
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
    }),
    insertEmailMessage(write.tx, {
      itemId,
      messageId,
      referenceIds,
      html,
      inlineImages: JSON.stringify(inlineImages),
    }),
  ]);
  return item;
}

async function respondToEmail(
  context: ServerContext,
  write: WorkspaceWrite,
  event: InboundEvent,
  { subject, body, isAutomatic, mayBeForged }: InboundEmail,
): Promise<void> {
  scheduleArrivalAlert(context, write, event);
  if (isAutomatic || mayBeForged) return;
  // The numbers and addresses in a forward are other people's.
  if (!hasForwardPrefix(subject)) {
    await suggestSamePerson(write, { conversationId: event.item.conversationId, text: body });
  }
  await queueAutoReplyEmail(write, event);
}

/** Stores the email as an item, also for a canceled plan. A redelivery changes nothing. */
export function storeInboundEmail(
  context: ServerContext,
  email: InboundEmail,
  { workspaceId, address: toAddr }: Recipient,
): Promise<void> {
  const dedupeKey = email.dedupeKey ? Buffer.from(email.dedupeKey) : undefined;
  return writeWorkspaceInSteps(context, workspaceId, {
    prepare: (tx) => storeFiles(tx, workspaceId, email),
    read: (tx) =>
      Promise.all([
        dedupeKey ? isDuplicateDelivery(tx, workspaceId, dedupeKey) : false,
        chooseCorrespondent(tx, workspaceId, email),
      ]),
    async apply(write, [isDuplicate, correspondent], storedFiles) {
      if (isDuplicate) return deleteStoredFiles(write.tx, storedFiles);
      const timeline =
        correspondent.timeline ?? (await createTimeline(write, correspondent.address));
      const [item, hours] = await Promise.all([
        appendEmailItem(write, timeline, { email, toAddr, dedupeKey }, storedFiles),
        getBusinessHours(write.tx, workspaceId),
      ]);
      return respondToEmail(context, write, { contact: timeline.contact, item, hours }, email);
    },
  });
}
