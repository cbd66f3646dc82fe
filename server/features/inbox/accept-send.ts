import type { Item } from '@inbox/core/models/item';
import type { ServerContext } from '../../platform/context';
import { assertPlanNotCanceled } from '../../platform/http/access';
import { ApiError, createIdConflictError } from '../../platform/http/api-error';
import { writeAsMember, type ActingMember } from '../../platform/member-write';
import { consumeQuota, type Quota } from '../../platform/quotas';
import { DAY_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import type { Settings } from '../../settings';
import { findItem } from './item-store';
import type { Channel } from './send-queue';

function getDailySendQuota(settings: Settings, workspaceId: string, channel: Channel): Quota {
  const limit = channel === 'sms' ? settings.dailyTextLimit : settings.dailyEmailLimit;
  return { key: `send:${channel}:${workspaceId}`, limit, windowMs: DAY_MS };
}

/** Returns the item that an earlier request with the same client-generated ID created, if any. */
export async function findRepeatedItem(
  { tx, workspace }: WorkspaceWrite,
  { id, kind }: Pick<Item, 'id' | 'kind'>,
): Promise<Item | undefined> {
  const item = await findItem(tx, workspace.id, id);
  if (item?.kind === kind && item.direction === 'out') return item;
  // A delayed duplicate of the request must not bring a cancelled item back.
  const tombstone = await tx
    .selectFrom('tombstones')
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where('entity', '=', 'item')
    .where('id', '=', id)
    .executeTakeFirst();
  if (item || tombstone) throw createIdConflictError();
  return undefined;
}

/** Checks the plan, and counts one send against the channel's daily limit. */
export async function assertSendAllowed(
  context: ServerContext,
  write: WorkspaceWrite,
  channel: Channel,
): Promise<void> {
  assertPlanNotCanceled(write.workspace);
  const quota = getDailySendQuota(context.settings, write.workspace.id, channel);
  if (!(await consumeQuota(write.tx, quota, write.now))) {
    const noun = channel === 'sms' ? 'texts' : 'emails';
    const message = `You’ve reached the limit of ${quota.limit.toLocaleString('en-US')} ${noun} a day.`;
    throw new ApiError(429, { code: 'daily_limit', message });
  }
}

interface SendRequest {
  actor: ActingMember;
  itemId: string;
  channel: Channel;
}

/** Runs `queueItem` at most once per item ID, after the plan and daily limit checks. */
export function acceptSend(
  context: ServerContext,
  { actor, itemId, channel }: SendRequest,
  queueItem: (write: WorkspaceWrite) => Promise<Item>,
): Promise<Item> {
  return writeAsMember(context, actor, async (write) => {
    const repeatedItem = await findRepeatedItem(write, { id: itemId, kind: channel });
    if (repeatedItem) return repeatedItem;

    await assertSendAllowed(context, write, channel);
    return queueItem(write);
  });
}
