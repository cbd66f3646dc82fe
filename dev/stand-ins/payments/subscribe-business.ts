import type { Plan } from '@inbox/core/models/business';
import { changePlan } from '@inbox/server/features/billing/manage-plan';
import { reconcileSubscription } from '@inbox/server/features/billing/reconcile-subscriptions';
import type { ServerContext } from '@inbox/server/platform/context';
import type { CheckoutDecision } from './local-payments';

/** Presses a button on the stand-in's checkout page, and returns the URL it redirects to. */
export async function submitCheckout(
  checkoutUrl: string,
  decision: CheckoutDecision,
): Promise<string> {
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
    redirect: 'manual',
  });
  const returnUrl = response.headers.get('location');
  if (!returnUrl) throw new Error(`POST ${checkoutUrl} returned ${response.status}, expected 303`);
  return returnUrl;
}

/** Buys `plan` as the owner would, so that the daily job finds a matching subscription record. */
export async function subscribeBusiness(
  context: ServerContext,
  workspaceId: string,
  plan: Plan,
  decision: CheckoutDecision = 'approve',
): Promise<void> {
  const result = await changePlan(context, workspaceId, plan);
  if (result.status !== 'checkout_required') return;
  await submitCheckout(result.checkoutUrl, decision);
  await reconcileSubscription(context, workspaceId);
}
