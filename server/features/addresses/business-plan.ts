import type { Plan } from '@inbox/core/models/business';
import { ApiError } from '../../platform/http/api-error';

export function assertBusinessPlan({ plan }: { plan: Plan }): void {
  if (plan === 'business') return;
  throw new ApiError(403, {
    code: 'business_plan_required',
    message:
      'Your own domain and extra addresses are part of the Business plan. Manage your plan on the web.',
  });
}
