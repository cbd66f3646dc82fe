import type { RouteInput } from '@inbox/core/contract/route';
import type { textRoutes } from '@inbox/core/contract/texts';
import type { Item } from '@inbox/core/models/item';
import { getBarredReason } from '@inbox/core/rules/phone-numbers';
import type { ServerContext } from '../../platform/context';
import type { MemberActor } from '../../platform/http/access';
import { ApiError, createFieldError } from '../../platform/http/api-error';
import { awaitWithTimeout } from '../../platform/time';
import { claimUploads } from '../attachments/uploads';
import { findContactByAddress, findOrCreateContact } from '../contacts/contact-store';
import { acceptSend } from '../inbox/accept-send';
import type { Delivery } from '../inbox/send-job';
import { queueOutboundItem, type SendOutcome } from '../inbox/send-queue';
import { getBusinessNumber } from '../numbers/business-numbers';
import { isOptOutConfirmation, OPTED_OUT_MESSAGE } from './keywords';
import { assertMediaCanFit, loadMedia } from './media';

export function queueText(
  context: ServerContext,
  actor: MemberActor,
  { id, to, body, attachmentIds, sendAt }: RouteInput<typeof textRoutes.sendText>,
): Promise<Item> {
  const { workspaceId, memberId } = actor;
  return acceptSend(context, { actor, itemId: id, channel: 'sms' }, async (write) => {
    const barredReason = getBarredReason(to, context.settings.allowedCountries);
    if (barredReason) throw createFieldError('to', barredReason);
    const fromAddr = await getBusinessNumber(write.tx, workspaceId);
    if (to === fromAddr) throw createFieldError('to', 'That’s your own business number.');

    const contact = await findOrCreateContact(write, to);
    if (contact.optedOutPhones.includes(to)) {
      throw new ApiError(409, { code: 'opted_out', field: 'to', message: OPTED_OUT_MESSAGE });
    }
    const attachments = await claimUploads(write.tx, workspaceId, attachmentIds);
    assertMediaCanFit(attachments);
    return queueOutboundItem(write, contact, {
      id,
      kind: 'sms',
      fromAddr,
      toAddr: to,
      body,
      attachments,
      sendAt,
      handledByMemberId: memberId,
    });
  });
}

export async function deliverText(
  { db, providers, settings }: ServerContext,
  { workspace, item, sendKey }: Delivery,
): Promise<SendOutcome> {
  // Checked again here, because the number can opt out while the text is queued or scheduled.
  const contact = await findContactByAddress(db, workspace.id, item.toAddr);
  if (contact?.optedOutPhones.includes(item.toAddr) && !isOptOutConfirmation(item)) {
    return { status: 'failed', reason: OPTED_OUT_MESSAGE, isRejected: false };
  }
  const sms = {
    idempotencyKey: sendKey,
    from: item.fromAddr,
    to: item.toAddr,
    body: item.body ?? '',
    media: await loadMedia(db, item.attachments),
  };
  const result = await awaitWithTimeout(providers.telephony.sendSms(sms), settings.sendTimeoutMs);
  return result.outcome === 'accepted'
    ? { status: 'sent' }
    : { status: 'failed', reason: result.reason, isRejected: true };
}
