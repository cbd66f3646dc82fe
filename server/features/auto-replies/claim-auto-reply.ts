import type { BusinessHours } from '@inbox/core/models/business-hours';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { formatBusyNotice, getBusyUntil } from '@inbox/core/rules/busy-period';
import { isOpenAt } from '@inbox/core/rules/hours';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { getBusinessHours } from '../hours/business-hours';
import { claimSlot } from './reply-slots';

const URGENT_INVITATION = "If it can't wait, reply URGENT.";

/** Returns an empty string if the inbound `item` gets no automatic reply. */
function chooseReplyText(hours: BusinessHours, timeZone: string, item: Item): string {
  const occurredAt = new Date(item.occurredAt);
  const isOpen = isOpenAt({ ...hours, timeZone }, occurredAt);
  if (item.kind === 'email') return isOpen ? '' : hours.afterHoursEmail;

  const busyUntil = getBusyUntil(hours, occurredAt);
  if (busyUntil) return formatBusyNotice(busyUntil, timeZone);
  if (item.kind !== 'sms') return hours.missedCallTextEnabled ? hours.missedCallText : '';
  if (isOpen) return '';
  return hours.urgentEnabled
    ? `${hours.afterHoursSms} ${URGENT_INVITATION}`.trim()
    : hours.afterHoursSms;
}

/**
 * Returns the automatic reply to an inbound text, email, missed call or voicemail and claims the
 * contact's 12-hour slot, or returns null. The caller queues the reply in the same write.
 */
export async function claimAutoReply(
  { tx, workspace }: WorkspaceWrite,
  contact: Contact,
  item: Item,
): Promise<string | null> {
  if (workspace.planStatus === 'canceled' || isContactBlocked(contact)) return null;
  const replyText = chooseReplyText(
    await getBusinessHours(tx, workspace.id),
    workspace.timeZone,
    item,
  );
  if (replyText === '') return null;

  const slot = item.kind === 'email' ? 'email' : 'sms';
  if (
    slot === 'sms' &&
    (!isDialable(item.fromAddr) || contact.optedOutPhones.includes(item.fromAddr))
  )
    return null;
  const isClaimed = await claimSlot(tx, {
    contactId: contact.id,
    slot,
    claimedAt: item.occurredAt,
  });
  return isClaimed ? replyText : null;
}
