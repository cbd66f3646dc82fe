import type { Plan } from '@inbox/core/models/business';
import type { ServerContext } from '../../platform/context';
import type { SubscriptionRow } from '../../platform/db/tables/billing';
import { ApiError } from '../../platform/http/api-error';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { findPendingCharge, insertPendingCharge, isCheckout } from './charges';
import { createPaymentInProgressError, startCheckout } from './checkouts';
import { quoteCardChange, quotePlanChange } from './quotes';
import { reconcileSubscription } from './reconcile-subscriptions';
import { settleCharge } from './settle-charge';
import { endSubscription, getSubscription, updateSubscription } from './subscriptions';

export type PlanChangeResult =
  { status: 'changed' | 'declined' } | { status: 'checkout_required'; checkoutUrl: string };

/** Throws a 409 ApiError if a concurrent request has started a payment. */
function writeSubscription<Result>(
  context: ServerContext,
  workspaceId: string,
  operation: (write: WorkspaceWrite, subscription: SubscriptionRow) => Promise<Result>,
): Promise<Result> {
  return writeWorkspace(context, workspaceId, async (write) => {
    if (await findPendingCharge(write.tx, workspaceId)) throw createPaymentInProgressError();
    return operation(write, await getSubscription(write.tx, workspaceId));
  });
}

function assertActive({ status }: SubscriptionRow): void {
  if (status !== 'active') {
    throw new ApiError(409, {
      code: 'no_active_plan',
      message: 'You have no paid plan. Choose one first.',
    });
  }
}

/** The saved card is never charged more than `quotedCents`, the price that the owner was shown. */
export async function changePlan(
  context: ServerContext,
  workspaceId: string,
  plan: Plan,
  quotedCents = Infinity,
): Promise<PlanChangeResult> {
  await reconcileSubscription(context, workspaceId, { shouldCloseCheckout: true });
  const charge = await writeSubscription(context, workspaceId, async (write, subscription) => {
    const quote = quotePlanChange(subscription, plan, context.settings, write.now);
    if (quote?.kind === 'upgrade' && quote.amountCents > quotedCents) {
      throw new ApiError(409, {
        code: 'price_changed',
        message:
          'The price has changed since you opened that page, so your plan is unchanged. Choose it again to see the new price.',
      });
    }
    if (quote) return insertPendingCharge(write, subscription, quote);
    await updateSubscription(context, write, { plan });
    return null;
  });
  if (!charge) return { status: 'changed' };
  if (isCheckout(charge)) {
    return { status: 'checkout_required', checkoutUrl: await startCheckout(context, charge) };
  }
  return { status: (await settleCharge(context, charge)) === 'paid' ? 'changed' : 'declined' };
}

/** Returns the URL of a checkout that replaces the saved card and charges nothing. */
export async function startCardChange(
  context: ServerContext,
  workspaceId: string,
): Promise<string> {
  await reconcileSubscription(context, workspaceId, { shouldCloseCheckout: true });
  const charge = await writeSubscription(context, workspaceId, (write, subscription) => {
    assertActive(subscription);
    return insertPendingCharge(write, subscription, quoteCardChange(subscription));
  });
  return startCheckout(context, charge);
}

/**
 * Takes effect at the end of the paid period, which may have passed. Unlike the other changes, it
 * does not renew first.
 */
export async function cancelPlan(context: ServerContext, workspaceId: string): Promise<void> {
  const pendingCharge = await findPendingCharge(context.db, workspaceId);
  if (pendingCharge) await settleCharge(context, pendingCharge, { shouldCloseCheckout: true });
  await writeSubscription(context, workspaceId, async (write, { status, periodEndsAt }) => {
    if (new Date(periodEndsAt) <= write.now) {
      await endSubscription(context, write);
    } else if (status === 'active') {
      await updateSubscription(context, write, { cancelAtPeriodEnd: true });
    }
  });
}

export async function resumePlan(context: ServerContext, workspaceId: string): Promise<void> {
  await reconcileSubscription(context, workspaceId, { shouldCloseCheckout: true });
  await writeSubscription(context, workspaceId, (write, subscription) => {
    assertActive(subscription);
    return updateSubscription(context, write, { cancelAtPeriodEnd: false });
  });
}
