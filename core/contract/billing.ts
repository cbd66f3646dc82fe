import * as v from 'valibot';
import { emptySchema } from '../fields/common';
import { workspaceSchema } from '../models/business';
import type { RouteTable } from './route';

/** Plans are bought, changed and canceled only on these pages of the server. */
export const WEB_ACCOUNT_PATH = '/account';

const subscriptionSchema = v.object({
  plan: workspaceSchema.entries.plan,
  /** Workspace.planStatus is "active" while this is "trialing", and otherwise equals it. */
  status: v.picklist(['trialing', 'active', 'past_due', 'canceled']),
  /** The end of the trial, or of the last period that was paid for. */
  periodEndsAt: v.string(),
  cancelAtPeriodEnd: v.boolean(),
  /** Set while status is "past_due". */
  graceEndsAt: v.nullable(v.string()),
});

export type Subscription = v.InferOutput<typeof subscriptionSchema>;

export const billingRoutes = {
  getSubscription: {
    method: 'GET',
    path: '/v1/subscription',
    summary: 'Get the plan with its trial, renewal or grace date',
    access: 'member',
    input: emptySchema,
    output: subscriptionSchema,
  },
} as const satisfies RouteTable;
