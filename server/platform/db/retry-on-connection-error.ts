import { setTimeout as sleep } from 'node:timers/promises';
import { getErrorCode } from '../error-code';

const RETRY_DELAYS_MS = [100, 400, 1000, 1500];

// The socket's errors, then PostgreSQL's admin_shutdown, crash_shutdown and cannot_connect_now.
const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', '57P01', '57P02', '57P03'];
// The errors that pg itself creates have no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error)/;

function isConnectionError(error: unknown): boolean {
  return (
    CONNECTION_ERROR_CODES.includes(getErrorCode(error) ?? '') ||
    (error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}

/** `operation` must be idempotent: a transaction can commit although its connection is lost. */
export async function retryOnConnectionError<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      await sleep(delayMs);
    }
  }
  return operation();
}
