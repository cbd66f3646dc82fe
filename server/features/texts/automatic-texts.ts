import type { Item } from '@inbox/core/models/item';
import type { ServerContext } from '../../platform/context';
import { consumeQuota } from '../../platform/quotas';
import { DAY_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { claimAutoReply, type InboundEvent } from '../auto-replies/claim-auto-reply';
import { queueOutboundItem } from '../inbox/send-queue';

export function queueAutomaticText(
  write: WorkspaceWrite,
  { contact, item }: InboundEvent,
  body: string,
): Promise<Item> {
  return queueOutboundItem(write, contact, {
    kind: 'sms',
    fromAddr: item.toAddr,
    toAddr: item.fromAddr,
    body,
    autoReply: true,
  });
}

/** Queues the after-hours, "On a job" or missed-call text, if one is due. */
export async function queueAutoReplyText(
  { settings }: ServerContext,
  write: WorkspaceWrite,
  event: InboundEvent,
): Promise<void> {
  const body = await claimAutoReply(write, event);
  // A separate counter, so that a flood of inbound texts cannot use up the members' own sends.
  const quota = {
    key: `auto-reply:sms:${write.workspace.id}`,
    limit: settings.dailyTextLimit,
    windowMs: DAY_MS,
  };
  if (body && (await consumeQuota(write.tx, quota, write.now))) {
    await queueAutomaticText(write, event, body);
  }
}
