import type { Item } from '@inbox/core/models/item';
import type { ServerContext } from '../../platform/context';
import type { Row } from '../../platform/db/database';
import { retryOnConnectionError } from '../../platform/db/retry-on-connection-error';
import { bindJob, enqueueJob, type BoundJob } from '../../platform/jobs/jobs';
import { addMilliseconds } from '../../platform/time';
import { writeWorkspace } from '../../platform/workspace-write';
import { getWorkspace } from '../workspaces/workspaces';
import { ITEM_COLUMNS } from './item-store';
import {
  advanceSendStatus,
  SEND_JOBS,
  type Channel,
  type SendOutcome,
  type SendPayload,
} from './send-queue';

const MAX_RETRY_COUNT = 3;
const BACKOFF_FACTOR = 4;

export interface Delivery {
  workspace: Row<'workspaces'>;
  item: Item;
  /** The same for every attempt whose predecessor may have reached the recipient. */
  sendKey: string;
}

/** Hands an item to the carrier or mail server. It throws if the attempt should be retried. */
export type DeliverItem = (delivery: Delivery) => Promise<SendOutcome>;

async function findDelivery(
  { db }: ServerContext,
  { workspaceId, itemId }: SendPayload,
): Promise<Delivery | null> {
  const row = await db
    .selectFrom('items')
    .select([...ITEM_COLUMNS, 'sendKey'])
    .where('id', '=', itemId)
    .executeTakeFirst();
  if (row?.status !== 'queued') return null;
  const { sendKey, ...item } = row;
  return { workspace: await getWorkspace(db, workspaceId), item, sendKey: sendKey ?? item.id };
}

/** Binds a channel's send job: one attempt, then three retries with exponential backoff. */
export function bindSendJob(
  context: ServerContext,
  channel: Channel,
  deliverItem: DeliverItem,
): BoundJob {
  const job = SEND_JOBS[channel];

  /** Returns null if the attempt should be retried. */
  async function attemptDelivery(
    delivery: Delivery,
    retryCount: number,
  ): Promise<SendOutcome | null> {
    if (delivery.workspace.planStatus === 'canceled') {
      return { status: 'failed', reason: 'Your plan has ended.', isRejected: false };
    }
    try {
      return await deliverItem(delivery);
    } catch (error) {
      context.logger.warn(
        { err: error, itemId: delivery.item.id, retryCount },
        'Send attempt failed',
      );
      if (retryCount < MAX_RETRY_COUNT) return null;
      return {
        status: 'failed',
        reason: 'We couldn’t get it through after several tries.',
        isRejected: false,
      };
    }
  }

  return bindJob(job, async (payload) => {
    const delivery = await findDelivery(context, payload);
    if (!delivery) return;
    const outcome = await attemptDelivery(delivery, payload.retryCount);
    if (outcome) {
      // Repeating the whole job instead of this write would send an email a second time.
      await retryOnConnectionError(() =>
        writeWorkspace(context, payload.workspaceId, (write) =>
          advanceSendStatus(write, payload.itemId, outcome),
        ),
      );
      return;
    }
    const delayMs = context.settings.sendRetryDelayMs * BACKOFF_FACTOR ** payload.retryCount;
    // With the key, a job that runs twice still leaves one pending retry.
    await enqueueJob(
      context.db,
      job,
      { ...payload, retryCount: payload.retryCount + 1 },
      { runAt: addMilliseconds(new Date(), delayMs), key: `retry-send:${payload.itemId}` },
    );
  });
}
