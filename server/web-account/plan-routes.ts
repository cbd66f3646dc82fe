import { idSchema } from '@inbox/core/fields/common';
import { workspaceSchema, type Plan } from '@inbox/core/models/business';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { CHECKOUT_RETURN_PATH, confirmCheckout } from '../features/billing/checkouts';
import {
  cancelPlan,
  changePlan,
  resumePlan,
  startCardChange,
} from '../features/billing/manage-plan';
import { reconcileSubscription } from '../features/billing/reconcile-subscriptions';
import type { ServerContext } from '../platform/context';
import type { ChargeRow } from '../platform/db/tables/billing';
import { createNotFoundError, parseInput } from '../platform/http/api-error';
import { sendCancelPage } from './pages/cancel-page';
import { sendChangePlanPage } from './pages/change-plan-page';
import {
  redirectToOverview,
  sendNonOwnerOverview,
  sendOwnerOverview,
  type NoticeName,
} from './pages/overview-page';
import { PATHS } from './paths';
import { requireOwnedWorkspaceId, requireWebUser } from './web-sessions';

const planParamsSchema = v.pick(workspaceSchema, ['plan']);
const planFormSchema = v.object({
  quotedCents: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), '0'),
});
const checkoutParamsSchema = v.object({ chargeId: idSchema });

function getRequestedPlan({ params }: FastifyRequest): Plan {
  if (!v.is(planParamsSchema, params)) throw createNotFoundError('plan');
  return params.plan;
}

function getCheckoutNotice({ kind, status }: ChargeRow): NoticeName {
  if (status === 'paid') return kind === 'card_change' ? 'card_changed' : 'paid';
  return status === 'declined' ? 'declined' : 'unpaid';
}

export function registerPlanRoutes(scope: FastifyInstance, context: ServerContext): void {
  scope.get(PATHS.overview, async (request, reply) => {
    const user = await requireWebUser(context, request);
    return user.membership?.role === 'owner'
      ? sendOwnerOverview(context, reply, user.membership.workspaceId)
      : sendNonOwnerOverview(reply, user);
  });

  scope.get(`${PATHS.plans}/:plan`, async (request, reply) => {
    const workspaceId = await requireOwnedWorkspaceId(context, request);
    // A renewal that is due changes the price of an upgrade.
    await reconcileSubscription(context, workspaceId);
    return sendChangePlanPage(context, reply, workspaceId, getRequestedPlan(request));
  });

  scope.post(`${PATHS.plans}/:plan`, async (request, reply) => {
    const workspaceId = await requireOwnedWorkspaceId(context, request);
    const { quotedCents } = parseInput(planFormSchema, request.body);
    const result = await changePlan(context, workspaceId, getRequestedPlan(request), quotedCents);
    return result.status === 'checkout_required'
      ? reply.redirect(result.checkoutUrl, 303)
      : redirectToOverview(reply, result.status);
  });

  scope.get(`${CHECKOUT_RETURN_PATH}/:chargeId`, async (request, reply) => {
    const workspaceId = await requireOwnedWorkspaceId(context, request);
    const { chargeId } = parseInput(checkoutParamsSchema, request.params);
    const charge = await confirmCheckout(context, workspaceId, chargeId);
    return redirectToOverview(reply, getCheckoutNotice(charge));
  });

  scope.post(PATHS.changeCard, async (request, reply) => {
    const workspaceId = await requireOwnedWorkspaceId(context, request);
    return reply.redirect(await startCardChange(context, workspaceId), 303);
  });

  scope.get(PATHS.cancel, async (request, reply) =>
    sendCancelPage(context, reply, await requireOwnedWorkspaceId(context, request)),
  );

  scope.post(PATHS.cancel, async (request, reply) => {
    await cancelPlan(context, await requireOwnedWorkspaceId(context, request));
    return redirectToOverview(reply, 'canceled');
  });

  scope.post(PATHS.resume, async (request, reply) => {
    await resumePlan(context, await requireOwnedWorkspaceId(context, request));
    return redirectToOverview(reply, 'resumed');
  });
}
