import { pino, type Logger } from 'pino';
import { getErrorCode } from './startup-error';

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
  return pino({ level, serializers: { err: serializeError } });
}
