import type { Item } from '@inbox/core/models/item';
import type { ServerContext } from '../../platform/context';
import { SECOND_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import type { CallEndReason } from '../../providers/call-control';
import { findOrCreateContact, getContact } from '../contacts/contact-store';
import { getBusinessHours } from '../hours/business-hours';
import { scheduleArrivalAlert } from '../inbox/inbound-items';
import { findItem, insertItem, updateItem } from '../inbox/item-store';
import { queueAutoReplyText } from '../texts/automatic-texts';
import type { Call } from './call-machine';

const FAILURE_REASONS: Partial<Record<CallEndReason, string>> = {
  busy: 'The line was busy.',
  failed: 'The call couldn’t be connected.',
};

/** Returns the call's item. It is inserted as soon as the call is known to be answered or missed. */
export async function findOrInsertCallItem(write: WorkspaceWrite, call: Call): Promise<Item> {
  const item = await findItem(write.tx, call.workspaceId, call.id);
  if (item) return item;

  const isInbound = call.direction === 'in';
  const isAnswered = call.connectedAt !== null;
  // Found by address, because the contact can be merged into another while the call rings.
  const contact = await findOrCreateContact(write, call.party.address);
  return insertItem(write, contact, {
    id: call.id,
    kind: 'call',
    direction: call.direction,
    status: isAnswered ? 'answered' : 'missed',
    occurredAt: call.startedAt,
    fromAddr: isInbound ? call.party.address : call.businessNumber,
    toAddr: isInbound ? call.businessNumber : call.party.address,
    handledByMemberId: isInbound && !isAnswered ? null : call.memberId,
    failureReason: isInbound || !call.endReason ? null : (FAILURE_REASONS[call.endReason] ?? null),
  });
}

/** Records an ended call's duration or, if it was missed, sends the alert and the automatic text. */
export async function completeCallItem(
  context: ServerContext,
  write: WorkspaceWrite,
  call: Call,
): Promise<void> {
  const item = await findOrInsertCallItem(write, call);
  if (call.connectedAt !== null) {
    const durationMs = Math.max(0, write.now.getTime() - Date.parse(call.connectedAt));
    await updateItem(write, item, { durationSec: Math.round(durationMs / SECOND_MS) });
  } else if (call.direction === 'in') {
    const contact = await getContact(write.tx, call.workspaceId, item.conversationId);
    scheduleArrivalAlert(context, write, { contact, item });
    if (call.hasDeclineText) return;
    const hours = await getBusinessHours(write.tx, call.workspaceId);
    await queueAutoReplyText(context, write, { contact, item, hours });
  }
}
