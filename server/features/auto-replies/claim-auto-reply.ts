import type { BusinessHours } from '@inbox/core/models/business-hours';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { formatBusyNotice, getBusyUntil } from '@inbox/core/rules/busy-period';
import { isOpenAt } from '@inbox/core/rules/hours';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { claimSlot } from './reply-slots';

const URGENT_INVITATION = "If it can't wait, reply URGENT.";

export interface InboundEvent {
  contact: Contact;
  /** An inbound text, email, missed call or voicemail. */
  item: Item;
  /** Read in the same write. */
  hours: BusinessHours;
}

function canReceiveTexts(contact: Contact, phone: string): boolean {
  return isDialable(phone) && !contact.optedOutPhones.includes(phone);
}

/** Returns an empty string if the inbound `item` gets no automatic reply. */
function chooseReplyText(write: WorkspaceWrite, hours: BusinessHours, item: Item): string {
  const { timeZone } = write.workspace;
  const isOpen = isOpenAt({ ...hours, timeZone }, new Date(item.occurredAt));
  if (item.kind === 'email') return isOpen ? '' : hours.afterHoursEmail;

  // Judged by the present, so that a delayed callback is not told a time that has already passed.
  const busyUntil = getBusyUntil(hours, write.now);
  if (busyUntil) return formatBusyNotice(busyUntil, timeZone);

  const isCall = item.kind !== 'sms';
  const isReplyDue = isCall ? hours.missedCallTextEnabled : !isOpen;
  if (!isReplyDue) return '';

  // A missed-call text takes the slot of the after-hours text, so it carries the invitation too.
  const replyText = isCall ? hours.missedCallText : hours.afterHoursSms;
  return hours.urgentEnabled && !isOpen ? `${replyText} ${URGENT_INVITATION}`.trim() : replyText;
}

/**
 * Returns the automatic reply to an inbound text, email, missed call or voicemail and claims the
 * contact's 12-hour slot, or returns null. The caller queues the reply in the same write.
 */
export async function claimAutoReply(
  write: WorkspaceWrite,
  { contact, item, hours }: InboundEvent,
): Promise<string | null> {
  const { tx, workspace } = write;
  if (workspace.planStatus === 'canceled' || isContactBlocked(contact)) return null;
  const replyText = chooseReplyText(write, hours, item);
  if (replyText === '') return null;

  const slot = item.kind === 'email' ? 'email' : 'sms';
  if (slot === 'sms' && !canReceiveTexts(contact, item.fromAddr)) return null;
  const claim = { contactId: contact.id, slot, claimedAt: item.occurredAt } as const;
  return (await claimSlot(tx, claim)) ? replyText : null;
}
