import { TRIAL_WARNING_DAYS } from '@inbox/core/rules/plans';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { Database, Row } from '../../platform/db/database';
import type { SubscriptionRow } from '../../platform/db/tables/billing';
import { createNotFoundError } from '../../platform/http/api-error';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { addMilliseconds, DAY_MS } from '../../platform/time';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';
import { removeTeammates } from '../team/remove-members';

export const cancelProviderSubscriptionJob = defineJob({
  name: 'cancel-provider-subscription',
  pool: 'background',
  payloadSchema: v.object({ subscriptionRef: v.string() }),
});

export async function insertTrialSubscription(
  tx: Database,
  workspace: Row<'workspaces'>,
  trialDays: number,
): Promise<void> {
  const trialEndsAt = addMilliseconds(workspace.createdAt, trialDays * DAY_MS).toISOString();
  await tx
    .insertInto('subscriptions')
    .values({
      workspaceId: workspace.id,
      plan: 'solo',
      status: 'trialing',
      billingAnchor: trialEndsAt,
      periodEndsAt: trialEndsAt,
      cancelAtPeriodEnd: false,
      nextActionAt: addMilliseconds(trialEndsAt, -TRIAL_WARNING_DAYS * DAY_MS).toISOString(),
    })
    .execute();
}

export function getSubscription(db: Database, workspaceId: string): Promise<SubscriptionRow> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('plan'));
}

/** Copies the subscription, which is the source of truth, to the columns that enforce the plan. */
export async function syncWorkspacePlan(
  context: ServerContext,
  write: WorkspaceWrite,
  { plan, status }: SubscriptionRow,
): Promise<void> {
  await write.tx
    .updateTable('workspaces')
    .set({ plan, planStatus: status === 'trialing' ? 'active' : status })
    .where('id', '=', write.workspace.id)
    .execute();
  if (plan === 'solo') await removeTeammates(context, write);
  await markBusinessChanged(write);
}

/** The one write path for a subscription. A card that `changes` replaces or drops is discarded. */
export async function updateSubscription(
  context: ServerContext,
  write: WorkspaceWrite,
  changes: Partial<SubscriptionRow>,
): Promise<void> {
  const previous = await getSubscription(write.tx, write.workspace.id);
  const updated = { ...previous, ...changes };
  await write.tx
    .updateTable('subscriptions')
    .set(changes)
    .where('workspaceId', '=', write.workspace.id)
    .execute();
  await syncWorkspacePlan(context, write, updated);
  if (previous.providerRef && previous.providerRef !== updated.providerRef) {
    await enqueueJob(write.tx, cancelProviderSubscriptionJob, {
      subscriptionRef: previous.providerRef,
    });
  }
}

export function endSubscription(context: ServerContext, write: WorkspaceWrite): Promise<void> {
  return updateSubscription(context, write, {
    status: 'canceled',
    providerRef: null,
    cancelAtPeriodEnd: false,
    graceEndsAt: null,
    nextActionAt: null,
  });
}
