import { isContactBlocked } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { hasForwardPrefix } from '@inbox/core/rules/email-subjects';
import type { Insertable } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { ServerContext } from '../../../platform/context';
import type { Database, Tables } from '../../../platform/db/database';
import { defineBatchedInsert } from '../../../platform/db/define-batched-insert';
import type { InlineImage } from '../../../platform/db/tables/email';
import { createFile, type NewFile } from '../../../platform/files/file-store';
import type { PreparedFile } from '../../../platform/files/prepare-file';
import type { WorkspaceWrite } from '../../../platform/workspace-write';
import type { InboundEvent } from '../../auto-replies/claim-auto-reply';
import { suggestSamePerson } from '../../contact-merge/suggest-same-person';
import { getBusinessHours } from '../../hours/business-hours';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../../inbox/inbound-items';
import { appendItem } from '../../inbox/item-store';
import { createTimeline, findTimeline, type Timeline } from '../../inbox/timelines';
import { writeArrival } from '../../inbox/write-arrival';
import { queueAutoReplyEmail } from '../outbound/auto-reply-email';
import type { CheckedMail } from '../parsing/read-mail';
import type { Recipient } from './recipients';

export interface InboundEmail extends Omit<CheckedMail, 'attachments'> {
  raw: Buffer;
  files: (PreparedFile & { contentId: string | null })[];
}

interface EmailFiles {
  rawFile: NewFile;
  attachedFiles: NewFile[];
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

const insertEmailMessage = defineBatchedInsert((db, rows: Insertable<Tables['emailMessages']>[]) =>
  db.insertInto('emailMessages').values(rows),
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

function createEmailFiles(workspaceId: string, email: InboundEmail): EmailFiles {
  const rawFile = createFile(workspaceId, {
    name: 'original.eml',
    contentType: 'message/rfc822',
    content: email.raw,
    image: null,
  });
  const emailFiles: EmailFiles = { rawFile, attachedFiles: [], inlineImages: [] };
  for (const { contentId, ...preparedFile } of email.files) {
    const file = createFile(workspaceId, preparedFile);
    emailFiles.attachedFiles.push(file);
    if (contentId && preparedFile.contentType.startsWith('image/')) {
      emailFiles.inlineImages.push({ contentId, fileId: file.attachment.id });
    }
  }
  return emailFiles;
}

async function appendEmailItem(
  write: WorkspaceWrite,
  timeline: Timeline,
  { email, toAddr, dedupeKey }: Delivery,
  { rawFile, attachedFiles, inlineImages }: EmailFiles,
): Promise<Item> {
  const { fromAddr, replyTo, to, cc, subject, body, quotedText, html } = email;
  const { messageId, referenceIds, isAutomatic, mayBeForged } = email;
  const fromName = email.from?.name || null;
  const hasHtml = html !== null;
  const rawFileId = rawFile.attachment.id;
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
      attachments: attachedFiles.map((file) => file.attachment),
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
  const emailFiles = createEmailFiles(workspaceId, email);
  const files = [emailFiles.rawFile, ...emailFiles.attachedFiles];

  return writeArrival(context, { workspaceId, files }, async (write, saveFiles) => {
    const [isDuplicate, correspondent, hours] = await Promise.all([
      dedupeKey ? isDuplicateDelivery(write.tx, workspaceId, dedupeKey) : false,
      chooseCorrespondent(write.tx, workspaceId, email),
      getBusinessHours(write.tx, workspaceId),
    ]);
    if (isDuplicate) return;

    const timeline = correspondent.timeline ?? (await createTimeline(write, correspondent.address));
    const [item] = await Promise.all([
      appendEmailItem(write, timeline, { email, toAddr, dedupeKey }, emailFiles),
      saveFiles(),
    ]);
    await respondToEmail(context, write, { contact: timeline.contact, item, hours }, email);
  });
}
