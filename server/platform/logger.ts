import { destination, pino, type Logger } from 'pino';
import { getErrorCode } from './error-code';

// PostgreSQL and SMTP errors carry row values and message text in other properties.
function serializeError(error: Error): object {
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: string): Logger {
  // Buffered, to save a system call for each request. pino flushes it when the process exits.
  const stdout = destination({ sync: false, minLength: 4096, periodicFlush: 100 });
  return pino({ level, serializers: { err: serializeError } }, stdout);
}
