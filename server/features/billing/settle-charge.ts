import type { ServerContext } from '../../platform/context';
import type { ChargeRow } from '../../platform/db/tables/billing';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/time';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import type { CheckoutResult } from '../../providers/payments';
import { awaitPayments } from './await-payments';
import { queueBillingNotice } from './billing-notices';
import { describeCharge, isCheckout, updatePendingCharge } from './charges';
import { getSubscription, updateSubscription } from './subscriptions';

const CHECKOUT_LIFETIME_MS = HOUR_MS;
const GRACE_PERIOD_MS = 14 * DAY_MS;
const RENEWAL_RETRY_INTERVAL_MS = 3 * DAY_MS;

export interface SettleOptions {
  /** Closes a checkout that is still open, instead of waiting for the end of its lifetime. */
  shouldCloseCheckout?: boolean;
}

async function fetchResult(
  { clock, providers: { payments } }: ServerContext,
  charge: ChargeRow,
  { shouldCloseCheckout = false }: SettleOptions,
): Promise<CheckoutResult> {
  const { providerRef } = charge;
  const isExpired =
    shouldCloseCheckout || clock.now() >= addMilliseconds(charge.createdAt, CHECKOUT_LIFETIME_MS);
  // A checkout's URL is given out only after its reference is saved, so this one cannot be paid.
  if (!providerRef) return { status: isExpired ? 'abandoned' : 'open' };
  if (isCheckout(charge)) {
    return isExpired
      ? payments.closeCheckout(providerRef)
      : payments.getCheckoutResult(providerRef);
  }
  const { status } = await payments.chargeSubscription({
    subscriptionRef: providerRef,
    idempotencyKey: charge.id,
    amountCents: charge.amountCents,
    description: describeCharge(charge),
  });
  return { status, subscriptionRef: providerRef };
}

function applyPayment(
  context: ServerContext,
  write: WorkspaceWrite,
  { kind, plan, billingAnchor, periodEndsAt }: ChargeRow,
  providerRef: string,
): Promise<void> {
  if (kind === 'card_change') return updateSubscription(context, write, { providerRef });
  if (kind === 'upgrade') return updateSubscription(context, write, { plan, paidPlan: plan });
  return updateSubscription(context, write, {
    status: 'active',
    plan,
    paidPlan: plan,
    providerRef,
    billingAnchor,
    periodEndsAt,
    graceEndsAt: null,
    nextActionAt: periodEndsAt,
  });
}

async function applyDeclinedRenewal(context: ServerContext, write: WorkspaceWrite): Promise<void> {
  const subscription = await getSubscription(write.tx, write.workspace.id);
  const graceEndsAt =
    subscription.graceEndsAt ?? addMilliseconds(write.now, GRACE_PERIOD_MS).toISOString();
  const retryAt = addMilliseconds(write.now, RENEWAL_RETRY_INTERVAL_MS).toISOString();
  await updateSubscription(context, write, {
    status: 'past_due',
    graceEndsAt,
    nextActionAt: retryAt < graceEndsAt ? retryAt : graceEndsAt,
  });
  if (subscription.status === 'active') await queueBillingNotice(write);
}

/** Asks the provider for the result of a pending charge and applies it. Safe to run concurrently. */
export async function settleCharge(
  context: ServerContext,
  charge: ChargeRow,
  options: SettleOptions = {},
): Promise<ChargeRow['status']> {
  const result = await awaitPayments(context, fetchResult(context, charge, options));
  if (result.status === 'open') return 'pending';

  await writeWorkspace(context, charge.workspaceId, async (write) => {
    if (!(await updatePendingCharge(write.tx, charge.id, { status: result.status }))) return;
    if (result.status === 'paid') {
      await applyPayment(context, write, charge, result.subscriptionRef);
    } else if (charge.kind === 'renewal') {
      await applyDeclinedRenewal(context, write);
    }
  });
  return result.status;
}
