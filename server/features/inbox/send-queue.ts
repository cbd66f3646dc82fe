import type { Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { getPrecedingStatuses } from '@inbox/core/rules/item-status';
import { sql } from 'kysely';
import { v7 as generateId } from 'uuid';
import * as v from 'valibot';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { getConversation } from './conversation-store';
import { findItem, getNextOccurredAt, insertItem, updateItem, type NewItem } from './item-store';

/*
 * The queued items for one recipient form a FIFO queue, and only its head has a job. The write that
 * takes the head out of "queued" enqueues the job of the next, so order holds across retries.
 */

export type Channel = 'sms' | 'email';

const itemReferenceSchema = v.object({ workspaceId: v.string(), itemId: v.string() });
const sendPayloadSchema = v.object({ ...itemReferenceSchema.entries, retryCount: v.number() });

export type SendPayload = v.InferOutput<typeof sendPayloadSchema>;

export const SEND_JOBS = {
  sms: defineJob({ name: 'send-text', pool: 'texts', payloadSchema: sendPayloadSchema }),
  email: defineJob({ name: 'send-email', pool: 'mail', payloadSchema: sendPayloadSchema }),
};

export const releaseScheduledItemJob = defineJob({
  name: 'release-scheduled-item',
  pool: 'deadlines',
  payloadSchema: itemReferenceSchema,
});

/** Returns the IDs of at most the first two queued items. */
async function peekQueue({ tx, workspace }: WorkspaceWrite, toAddr: string): Promise<string[]> {
  const rows = await tx
    .selectFrom('items')
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where('toAddr', '=', toAddr)
    .where(sql<boolean>`status = 'queued' and send_at is null`)
    .orderBy('occurredAt')
    .orderBy('sequence')
    .limit(2)
    .execute();
  return rows.map((row) => row.id);
}

function enqueueSend(
  { tx, workspace }: WorkspaceWrite,
  kind: Item['kind'],
  itemId: string,
): Promise<void> {
  const job = kind === 'sms' ? SEND_JOBS.sms : SEND_JOBS.email;
  return enqueueJob(tx, job, { workspaceId: workspace.id, itemId, retryCount: 0 });
}

async function startQueueIfIdle(write: WorkspaceWrite, item: Item): Promise<void> {
  const queuedIds = await peekQueue(write, item.toAddr);
  if (queuedIds.length === 1) await enqueueSend(write, item.kind, item.id);
}

export type OutboundItem = Omit<NewItem, 'kind' | 'direction' | 'status'> & { kind: Channel };

/** Inserts a queued item and arranges its delivery, at `sendAt` if that is in the future. */
export async function queueOutboundItem(
  write: WorkspaceWrite,
  contact: Contact,
  outbound: OutboundItem,
): Promise<Item> {
  const { id = generateId() } = outbound;
  const requestedTime = outbound.sendAt ? new Date(outbound.sendAt) : write.now;
  const sendAt = requestedTime > write.now ? requestedTime.toISOString() : null;
  const item = await insertItem(write, contact, {
    ...outbound,
    id,
    sendKey: id,
    sendAt,
    direction: 'out',
    status: 'queued',
  });
  if (sendAt) {
    await enqueueJob(
      write.tx,
      releaseScheduledItemJob,
      { workspaceId: write.workspace.id, itemId: id },
      { runAt: sendAt },
    );
  } else {
    await startQueueIfIdle(write, item);
  }
  return item;
}

/** Moves a failed or scheduled item to the end of its timeline and of its recipient's queue. */
export async function requeueItem(write: WorkspaceWrite, previous: Item): Promise<Item> {
  // After a timeout the carrier may hold the text, so only a definite rejection gets a new key.
  await write.tx
    .updateTable('items')
    .set({ sendKey: generateId(), isRejected: false })
    .where('id', '=', previous.id)
    .where('isRejected', '=', true)
    .execute();
  const occurredAt = getNextOccurredAt(
    await getConversation(write, previous.conversationId),
    write.now,
  );
  const item = await updateItem(write, previous, {
    status: 'queued',
    failureReason: null,
    sendAt: null,
    occurredAt,
    writtenAt: previous.writtenAt ?? previous.occurredAt,
  });
  await startQueueIfIdle(write, item);
  return item;
}

export type SendOutcome =
  | { status: 'sent' | 'delivered' }
  /** `isRejected` is false if the result is unknown, as after a timeout. */
  | { status: 'failed'; reason: string; isRejected: boolean };

/** Moves an outbound item's status forward. A late or repeated outcome changes nothing. */
export async function advanceSendStatus(
  write: WorkspaceWrite,
  itemId: string,
  outcome: SendOutcome,
): Promise<void> {
  const item = await findItem(write.tx, write.workspace.id, itemId);
  if (!item || !getPrecedingStatuses(outcome.status).some((status) => status === item.status)) {
    return;
  }

  const failure = outcome.status === 'failed' ? outcome : null;
  await updateItem(write, item, { status: outcome.status, failureReason: failure?.reason ?? null });
  if (failure?.isRejected) {
    await write.tx
      .updateTable('items')
      .set({ isRejected: true })
      .where('id', '=', itemId)
      .execute();
  }
  if (item.status === 'queued') {
    const [nextItemId] = await peekQueue(write, item.toAddr);
    if (nextItemId) await enqueueSend(write, item.kind, nextItemId);
  }
}
