import type { Plan } from '@inbox/core/models/business';
import type { CheckoutDecision } from '@inbox/dev/stand-ins/payments/local-payments';
import { subscribeBusiness } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { changePlan } from '@inbox/server/features/billing/manage-plan';
import { runDailyBilling } from '@inbox/server/features/billing/reconcile-subscriptions';
import { getSubscription } from '@inbox/server/features/billing/subscriptions';
import { getWorkspace } from '@inbox/server/features/workspaces/workspaces';
import { DAY_MS } from '@inbox/server/platform/time';
import type { TestServer } from './test-server';

/** Onboards a business, and adds the operations that billing tests need. */
export async function createSubscriber(server: TestServer) {
  const { context, paymentService, clock } = server;
  const business = await server.createBusiness();
  const { workspaceId, email } = business;
  return {
    ...business,
    subscribeTo: (plan: Plan, decision?: CheckoutDecision) =>
      subscribeBusiness(context, workspaceId, plan, decision),
    /** Returns the URL of the provider's page. */
    async startCheckout(plan: Plan) {
      const result = await changePlan(context, workspaceId, plan);
      if (result.status !== 'checkout_required') {
        throw new Error(`changePlan returned "${result.status}"`);
      }
      return result.checkoutUrl;
    },
    async runDailyBillingAfterDays(dayCount: number) {
      clock.advanceBy(dayCount * DAY_MS);
      await runDailyBilling(context);
    },
    getWorkspace: () => getWorkspace(context.db, workspaceId),
    getSubscription: () => getSubscription(context.db, workspaceId),
    /** Reads the payment provider's records, not the server's. */
    listChargedCents: () =>
      paymentService.ledger
        .filter((entry) => entry.subscriptionRef.includes(email))
        .map((entry) => entry.amountCents),
  };
}

export type TestSubscriber = Awaited<ReturnType<typeof createSubscriber>>;
