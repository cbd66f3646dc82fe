import { billingRoutes } from '@inbox/core/contract/billing';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob, createRecurringJob } from '../../platform/jobs/jobs';
import { awaitPayments } from './await-payments';
import { sendBillingNotice, sendBillingNoticeJob } from './billing-notices';
import { discardCheckout, discardCheckoutJob } from './checkouts';
import { runDailyBilling, settlePendingCharges } from './reconcile-subscriptions';
import { cancelProviderSubscriptionJob, getSubscription } from './subscriptions';

export function createBillingFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(billingRoutes, {
      async getSubscription({ actor }) {
        const { plan, status, periodEndsAt, cancelAtPeriodEnd, graceEndsAt } =
          await getSubscription(context.db, actor.workspaceId);
        return { plan, status, periodEndsAt, cancelAtPeriodEnd, graceEndsAt };
      },
    }),
    jobs: [
      bindJob(cancelProviderSubscriptionJob, ({ subscriptionRef }) =>
        awaitPayments(context, context.providers.payments.cancelSubscription(subscriptionRef)),
      ),
      bindJob(discardCheckoutJob, ({ checkoutRef }) => discardCheckout(context, checkoutRef)),
      bindJob(sendBillingNoticeJob, ({ workspaceId }) => sendBillingNotice(context, workspaceId)),
      // Daytime in North America, so that an owner can act at once on a plan that ends.
      createRecurringJob('run-daily-billing', '7 17 * * *', () => runDailyBilling(context)),
      createRecurringJob('settle-pending-charges', '* * * * *', () =>
        settlePendingCharges(context),
      ),
    ],
  };
}
