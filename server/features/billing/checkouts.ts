import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { ChargeRow } from '../../platform/db/tables/billing';
import { ApiError, createNotFoundError } from '../../platform/http/api-error';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { getUserEmail } from '../auth/users';
import { getWorkspace } from '../workspaces/workspaces';
import { awaitPayments } from './await-payments';
import { describeCharge, findPendingCharge, isCheckout, updatePendingCharge } from './charges';
import { settleCharge } from './settle-charge';

export const CHECKOUT_RETURN_PATH = `${WEB_ACCOUNT_PATH}/checkouts`;

export const discardCheckoutJob = defineJob({
  name: 'discard-checkout',
  pool: 'background',
  payloadSchema: v.object({ checkoutRef: v.string() }),
});

export function createPaymentInProgressError(): ApiError {
  return new ApiError(409, {
    code: 'payment_in_progress',
    message: 'Another payment is in progress. Check your plan, then try again if you need to.',
  });
}

/** Creates the provider's page for a pending charge, and returns its URL. */
export async function startCheckout(context: ServerContext, charge: ChargeRow): Promise<string> {
  const { db, providers, settings } = context;
  const { ownerId } = await getWorkspace(db, charge.workspaceId);
  const { checkoutRef, url } = await awaitPayments(
    context,
    providers.payments.startCheckout({
      amountCents: charge.amountCents,
      description: describeCharge(charge),
      customerEmail: await getUserEmail(db, ownerId),
      returnUrl: `${settings.publicUrl}${CHECKOUT_RETURN_PATH}/${charge.id}`,
    }),
  );
  if (!(await updatePendingCharge(db, charge.id, { providerRef: checkoutRef }))) {
    throw createPaymentInProgressError();
  }
  return url;
}

/** The return URL only names the charge. The result always comes from the provider. */
export async function confirmCheckout(
  context: ServerContext,
  workspaceId: string,
  chargeId: string,
): Promise<ChargeRow> {
  const charge = await context.db
    .selectFrom('charges')
    .selectAll()
    .where('id', '=', chargeId)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('payment'));
  if (charge.status !== 'pending') return charge;
  return { ...charge, status: await settleCharge(context, charge) };
}

/** For account deletion: a payment that completes afterward must not restart the subscription. */
export async function abandonPendingCharge({ tx, workspace }: WorkspaceWrite): Promise<void> {
  const charge = await findPendingCharge(tx, workspace.id);
  if (!charge) return;
  await updatePendingCharge(tx, charge.id, { status: 'abandoned' });
  if (isCheckout(charge) && charge.providerRef) {
    await enqueueJob(tx, discardCheckoutJob, { checkoutRef: charge.providerRef });
  }
}

export async function discardCheckout(context: ServerContext, checkoutRef: string): Promise<void> {
  const { payments } = context.providers;
  const result = await awaitPayments(context, payments.closeCheckout(checkoutRef));
  if (result.status === 'paid') {
    await awaitPayments(context, payments.cancelSubscription(result.subscriptionRef));
  }
}
