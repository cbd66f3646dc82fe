import type { Item } from '@inbox/core/models/item';
import { parseSmsKeyword } from '@inbox/core/rules/sms-keywords';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import type { InboundEvent } from '../auto-replies/claim-auto-reply';
import { claimSlot } from '../auto-replies/reply-slots';
import { saveContact } from '../contacts/contact-store';
import { getConversation, saveConversation } from '../inbox/conversation-store';
import { queueAutomaticText } from './automatic-texts';

const OPT_OUT_CONFIRMATION =
  "You've been unsubscribed and will get no more texts from this number. Reply START to get them again.";

export const OPTED_OUT_MESSAGE =
  'This number replied STOP, so it can’t be texted. You can still call.';

/** The one text that may go to an opted-out number. */
export function isOptOutConfirmation(item: Item): boolean {
  return item.autoReply && item.body === OPT_OUT_CONFIRMATION;
}

function parseConsentKeyword(body: string | null): 'opt_in' | 'opt_out' | null {
  const keyword = parseSmsKeyword(body ?? '');
  return keyword === 'urgent' ? null : keyword;
}

// Callbacks arrive out of order, and only the customer's latest keyword counts.
async function hasLaterConsentKeyword({ tx }: WorkspaceWrite, item: Item): Promise<boolean> {
  const laterTexts = await tx
    .selectFrom('items')
    .select('body')
    .where('conversationId', '=', item.conversationId)
    .where('occurredAt', '>', item.occurredAt)
    .where('fromAddr', '=', item.fromAddr)
    .execute();
  return laterTexts.some(({ body }) => parseConsentKeyword(body) !== null);
}

/** Applies STOP or START. Returns true if the text is one of those keywords. */
export async function applyConsentKeyword(
  write: WorkspaceWrite,
  event: InboundEvent,
): Promise<boolean> {
  const { contact, item } = event;
  const keyword = parseConsentKeyword(item.body);
  if (!keyword) return false;

  const isOptOut = keyword === 'opt_out';
  const isChange = isOptOut !== contact.optedOutPhones.includes(item.fromAddr);
  if (isChange && !(await hasLaterConsentKeyword(write, item))) {
    const otherPhones = contact.optedOutPhones.filter((phone) => phone !== item.fromAddr);
    await saveContact(write, {
      ...contact,
      optedOutPhones: isOptOut ? [...otherPhones, item.fromAddr] : otherPhones,
    });
    if (isOptOut) await queueAutomaticText(write, event, OPT_OUT_CONFIRMATION);
  }
  return true;
}

/** Flags the conversation for an URGENT text, at most once in 12 hours. Returns true if it did. */
export async function applyUrgentKeyword(
  write: WorkspaceWrite,
  { contact, item, hours }: InboundEvent,
): Promise<boolean> {
  if (parseSmsKeyword(item.body ?? '') !== 'urgent') return false;
  const conversation = await getConversation(write, item.conversationId);
  if (!hours.urgentEnabled || conversation.isBlocked) return false;
  const claim = { contactId: contact.id, slot: 'urgent', claimedAt: item.occurredAt } as const;
  if (!(await claimSlot(write.tx, claim))) return false;
  await saveConversation(write, { ...conversation, isUrgent: true });
  return true;
}
