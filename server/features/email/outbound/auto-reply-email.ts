import { emailAddressSchema } from '@inbox/core/fields/addresses';
import { toReplySubject } from '@inbox/core/rules/email-subjects';
import * as v from 'valibot';
import { consumeQuota } from '../../../platform/quotas';
import { HOUR_MS } from '../../../platform/time';
import type { WorkspaceWrite } from '../../../platform/workspace-write';
import { listSenderAddresses } from '../../addresses/business-addresses';
import { claimAutoReply, type InboundEvent } from '../../auto-replies/claim-auto-reply';
import { isUnattendedAddress } from '../parsing/automatic-mail';
import { insertOutboundEmail } from './insert-outbound-email';

const AUTO_REPLIES_PER_HOUR = 60;

/** Queues the after-hours reply to a person's email, if one is due. */
export async function queueAutoReplyEmail(
  write: WorkspaceWrite,
  event: InboundEvent,
): Promise<void> {
  const { contact, item } = event;
  const recipient = v.safeParse(emailAddressSchema, item.email?.replyTo ?? item.fromAddr);
  const canReply =
    recipient.success && recipient.output !== item.toAddr && !isUnattendedAddress(item.fromAddr);
  if (!canReply) return;

  const body = await claimAutoReply(write, event);
  const key = `auto-reply:email:${write.workspace.id}`;
  const quota = { key, limit: AUTO_REPLIES_PER_HOUR, windowMs: HOUR_MS };
  if (!body || !(await consumeQuota(write.tx, quota, write.now))) return;

  // A custom domain's postmaster address receives mail, but cannot send.
  const senderAddresses = await listSenderAddresses(write.tx, write.workspace.id);
  await insertOutboundEmail(write, contact, {
    fromAddr: senderAddresses.includes(item.toAddr) ? item.toAddr : senderAddresses[0],
    toAddr: recipient.output,
    cc: [],
    subject: toReplySubject(item.subject),
    body,
    autoReply: true,
    parent: item,
  });
}
