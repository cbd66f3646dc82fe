import { PLAN_NAMES } from '@inbox/core/rules/plans';
import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';
import type { Database } from '../../platform/db/database';
import type { ChargeRow, SubscriptionRow } from '../../platform/db/tables/billing';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import type { Quote } from './quotes';

export function isCheckout({ kind }: Quote): boolean {
  return kind === 'checkout' || kind === 'card_change';
}

export function describeCharge({ kind, plan }: Quote): string {
  if (kind === 'card_change') return 'New card for future payments';
  return kind === 'upgrade' ? `Upgrade to ${PLAN_NAMES[plan]}` : `${PLAN_NAMES[plan]}, one month`;
}

/**
 * The ID is the provider's idempotency key. It depends only on the period and the attempt, so a
 * database restored from an older backup repeats the key of a charge that it has no record of.
 */
async function deriveChargeId(
  tx: Database,
  workspaceId: string,
  { kind, periodEndsAt }: Quote,
): Promise<string> {
  const earlierAttempts = await tx
    .selectFrom('charges')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('kind', '=', kind)
    .where('periodEndsAt', '=', periodEndsAt)
    .execute();
  return deriveUuid(`${workspaceId}:${kind}:${periodEndsAt}:${earlierAttempts.length}`, NIL_UUID);
}

export async function insertPendingCharge(
  { tx, now }: WorkspaceWrite,
  subscription: SubscriptionRow,
  quote: Quote,
): Promise<ChargeRow> {
  return tx
    .insertInto('charges')
    .values({
      ...quote,
      id: await deriveChargeId(tx, subscription.workspaceId, quote),
      workspaceId: subscription.workspaceId,
      status: 'pending',
      providerRef: isCheckout(quote) ? null : subscription.providerRef,
      createdAt: now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A workspace has at most one pending charge, which is what rules out paying twice. */
export function findPendingCharge(
  db: Database,
  workspaceId: string,
): Promise<ChargeRow | undefined> {
  return db
    .selectFrom('charges')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

/** Returns false if another request or process has settled the charge first. */
export async function updatePendingCharge(
  db: Database,
  chargeId: string,
  changes: Partial<ChargeRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('charges')
    .set(changes)
    .where('id', '=', chargeId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns every paid or declined amount, newest first. */
export function listBillingHistory(db: Database, workspaceId: string): Promise<ChargeRow[]> {
  return db
    .selectFrom('charges')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('status', 'in', ['paid', 'declined'])
    .where('kind', '!=', 'card_change')
    .orderBy('createdAt', 'desc')
    .execute();
}
