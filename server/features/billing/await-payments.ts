import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { awaitWithTimeout, SECOND_MS } from '../../platform/time';

const PAYMENTS_TIMEOUT_MS = 20 * SECOND_MS;

/** Awaits a call to the payments provider. Throws a 503 ApiError if it fails or times out. */
export async function awaitPayments<Result>(
  { logger }: ServerContext,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await awaitWithTimeout(operation, PAYMENTS_TIMEOUT_MS);
  } catch (error) {
    logger.warn({ err: error }, 'Payments provider call failed');
    throw new ApiError(503, {
      code: 'payments_unavailable',
      message:
        'We can’t reach the payment service. Check your plan again in a few minutes. You won’t be charged twice.',
    });
  }
}
