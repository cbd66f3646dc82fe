import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { consumeQuota, type Quota } from '../../platform/quotas';
import { MINUTE_MS } from '../../platform/time';

/** Counts one attempt against each quota in order, and throws a 429 ApiError at the first exceeded. */
export async function throttleAttempt(
  { db, clock }: ServerContext,
  quotas: Quota[],
): Promise<void> {
  for (const quota of quotas) {
    if (!(await consumeQuota(db, quota, clock.now()))) {
      const message = `Too many attempts. Try again in ${quota.windowMs / MINUTE_MS} minutes.`;
      throw new ApiError(429, { code: 'too_many_attempts', message });
    }
  }
}
