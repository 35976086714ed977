import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_PATTERN = /[^\s<>"'(),;:@/]+@[^\s<>"'(),;:@]+/g;

// pg and SMTP errors carry row values and recipients in their other fields.
function serializeError(error: Error & { code?: string }): object {
  return {
    code: error.code,
    stack: String(error.stack ?? error).replace(EMAIL_PATTERN, '[email]'),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
