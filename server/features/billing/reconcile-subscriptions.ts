import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { ChargeRow, SubscriptionRow } from '../../platform/db/tables/billing';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { queueBillingNotice } from './billing-notices';
import { findPendingCharge, insertPendingCharge } from './charges';
import { quoteRenewal } from './quotes';
import { settleCharge, type SettleOptions } from './settle-charge';
import {
  endSubscription,
  getSubscription,
  syncWorkspacePlan,
  updateSubscription,
} from './subscriptions';

function getDueAction(subscription: SubscriptionRow, now: Date): 'remind' | 'renew' | 'end' | null {
  const hasPassed = (timestamp: string | null): boolean =>
    timestamp !== null && new Date(timestamp) <= now;
  if (!hasPassed(subscription.nextActionAt)) return null;
  if (subscription.status === 'trialing') {
    return hasPassed(subscription.periodEndsAt) ? 'end' : 'remind';
  }
  return subscription.cancelAtPeriodEnd || hasPassed(subscription.graceEndsAt) ? 'end' : 'renew';
}

/** Returns the renewal that the caller must settle after the commit, if one is due. */
async function applyDueAction(
  context: ServerContext,
  write: WorkspaceWrite,
): Promise<ChargeRow | null> {
  const subscription = await getSubscription(write.tx, write.workspace.id);
  await syncWorkspacePlan(context, write, subscription);
  const action = getDueAction(subscription, write.now);
  if (!action || (await findPendingCharge(write.tx, write.workspace.id))) return null;

  if (action === 'renew') {
    return insertPendingCharge(
      write,
      subscription,
      quoteRenewal(subscription, context.settings, write.now),
    );
  }
  if (action === 'end') await endSubscription(context, write);
  else await updateSubscription(context, write, { nextActionAt: subscription.periodEndsAt });
  await queueBillingNotice(write);
  return null;
}

/** Brings one workspace up to date with the provider and the clock. Idempotent. */
export async function reconcileSubscription(
  context: ServerContext,
  workspaceId: string,
  options?: SettleOptions,
): Promise<void> {
  const pendingCharge = await findPendingCharge(context.db, workspaceId);
  if (pendingCharge && (await settleCharge(context, pendingCharge, options)) === 'pending') return;
  const renewal = await writeWorkspace(context, workspaceId, (write) =>
    applyDueAction(context, write),
  );
  if (renewal) await settleCharge(context, renewal);
}

/** A workspace that fails does not delay the others, and the next run selects it again. */
async function reconcileEach(
  context: ServerContext,
  rows: { workspaceId: string }[],
): Promise<void> {
  for (const { workspaceId } of rows) {
    try {
      await reconcileSubscription(context, workspaceId);
    } catch (error) {
      context.logger.warn({ err: error, workspaceId }, 'Subscription reconciliation failed');
    }
  }
}

/** Renews, ends trials and grace periods, and corrects workspaces that differ from their record. */
export async function runDailyBilling(context: ServerContext): Promise<void> {
  const hasDrifted = sql<boolean>`
    (workspaces.plan, workspaces.plan_status)
    != (subscriptions.plan, replace(subscriptions.status, 'trialing', 'active'))`;
  const rows = await context.db
    .selectFrom('subscriptions')
    .innerJoin('workspaces', 'workspaces.id', 'subscriptions.workspaceId')
    .select('workspaceId')
    .where((eb) => eb.or([eb('nextActionAt', '<=', context.clock.now().toISOString()), hasDrifted]))
    .execute();
  await reconcileEach(context, rows);
}

/** Completes checkouts whose browser never returned, and charges that a crash or outage interrupted. */
export async function settlePendingCharges(context: ServerContext): Promise<void> {
  const rows = await context.db
    .selectFrom('charges')
    .select('workspaceId')
    .where('status', '=', 'pending')
    .execute();
  await reconcileEach(context, rows);
}
