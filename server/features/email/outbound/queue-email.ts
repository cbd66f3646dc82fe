import type { emailRoutes } from '@inbox/core/contract/email';
import type { RouteInput } from '@inbox/core/contract/route';
import { LIMITS } from '@inbox/core/limits';
import type { Contact } from '@inbox/core/models/contact';
import type { Attachment, Item } from '@inbox/core/models/item';
import { findAttachmentSizeError } from '@inbox/core/rules/attachment-limits';
import { hasReplyPrefix, isSameTopic, toReplySubject } from '@inbox/core/rules/email-subjects';
import { toSingleLine } from '@inbox/core/rules/storable-text';
import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/db/database';
import type { MemberActor } from '../../../platform/http/access';
import { ApiError, createFieldError, createNotFoundError } from '../../../platform/http/api-error';
import type { WorkspaceWrite } from '../../../platform/workspace-write';
import { listSenderAddresses } from '../../addresses/business-addresses';
import { claimUploads } from '../../attachments/uploads';
import { findOrCreateContact, getContact } from '../../contacts/contact-store';
import { acceptSend } from '../../inbox/accept-send';
import { getItem, ITEM_COLUMNS } from '../../inbox/item-store';
import { insertOutboundEmail } from './insert-outbound-email';

const RECENT_EMAIL_COUNT = 10;

type EmailInput = RouteInput<typeof emailRoutes.sendEmail>;

interface Thread {
  contact: Contact;
  toAddr: string;
  /** The email that is being answered. */
  parent: Item | undefined;
  /** The business address that the recipient knows from earlier mail. */
  businessAddress: string | undefined;
}

function getBusinessAddress(item: Item | undefined): string | undefined {
  return item?.direction === 'in' ? item.toAddr : item?.fromAddr;
}

/** Returns the conversation's newest emails, the inbound ones first. */
async function listRecentEmails(db: Database, conversationId: string): Promise<Item[]> {
  const items = await db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('conversationId', '=', conversationId)
    // A prepared statement can use the partial index only if this is not a parameter.
    .where('kind', '=', sql.lit('email'))
    .orderBy('occurredAt', 'desc')
    .limit(RECENT_EMAIL_COUNT)
    .execute();
  return [
    ...items.filter((item) => item.direction === 'in'),
    ...items.filter((item) => item.direction === 'out'),
  ];
}

function getReplyAddress(item: Item): string {
  return item.direction === 'in' ? (item.email?.replyTo ?? item.fromAddr) : item.toAddr;
}

/** The business's own email is continued only with "Re:", since each invoice has the same subject. */
function isReplySubject(subject: string, item: Item): boolean {
  if (subject === '') return true;
  return isSameTopic(subject, item.subject) && (item.direction === 'in' || hasReplyPrefix(subject));
}

async function findThread(write: WorkspaceWrite, input: EmailInput): Promise<Thread> {
  const { tx, workspace } = write;
  const { to, subject, replyToItemId } = input;
  const chosenParent = replyToItemId ? await getItem(tx, workspace.id, replyToItemId) : undefined;
  if (chosenParent && chosenParent.kind !== 'email') throw createNotFoundError('email');
  if (chosenParent && [chosenParent.fromAddr, getReplyAddress(chosenParent)].includes(to)) {
    return {
      contact: await getContact(tx, workspace.id, chosenParent.conversationId),
      toAddr: getReplyAddress(chosenParent),
      parent: chosenParent,
      businessAddress: getBusinessAddress(chosenParent),
    };
  }
  const contact = await findOrCreateContact(write, to);
  const recentEmails = await listRecentEmails(tx, contact.id);
  const parent = chosenParent ?? recentEmails.find((item) => isReplySubject(subject, item));
  const businessAddress = getBusinessAddress(parent ?? recentEmails[0]);
  return { contact, toAddr: to, parent, businessAddress };
}

function chooseSubject(typedSubject: string, parent: Item | undefined): string {
  const continuesTopic =
    parent && (typedSubject === '' || isSameTopic(typedSubject, parent.subject));
  return continuesTopic
    ? toReplySubject(parent.subject)
    : toSingleLine(typedSubject, LIMITS.emailSubjectLength);
}

function assertAttachmentsFit(attachments: Attachment[]): void {
  const message = findAttachmentSizeError('email', attachments);
  if (message) throw new ApiError(413, { code: 'too_large', field: 'attachmentIds', message });
}

export function queueEmail(
  context: ServerContext,
  actor: MemberActor,
  input: EmailInput,
): Promise<Item> {
  const { workspaceId, memberId } = actor;
  return acceptSend(context, { actor, itemId: input.id, channel: 'email' }, async (write) => {
    const ownAddresses = await listSenderAddresses(write.tx, workspaceId);
    if (ownAddresses.includes(input.to)) {
      throw createFieldError('to', 'That’s your own business address.');
    }
    if (input.from && !ownAddresses.includes(input.from)) {
      throw createFieldError('from', `You can’t send from ${input.from}. Choose another address.`);
    }
    const attachments = await claimUploads(write.tx, workspaceId, input.attachmentIds);
    assertAttachmentsFit(attachments);

    const { contact, toAddr, parent, businessAddress } = await findThread(write, input);
    const knownAddress = ownAddresses.find((address) => address === businessAddress);
    const excludedFromCc = [toAddr, ...ownAddresses];
    return insertOutboundEmail(write, contact, {
      id: input.id,
      fromAddr: input.from ?? knownAddress ?? ownAddresses[0],
      toAddr,
      cc: [...new Set(input.cc)].filter((address) => !excludedFromCc.includes(address)),
      subject: chooseSubject(input.subject, parent),
      body: input.body,
      attachments,
      sendAt: input.sendAt,
      handledByMemberId: memberId,
      parent,
    });
  });
}
