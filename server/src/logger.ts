import { DrizzleQueryError } from 'drizzle-orm';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

export type { Logger };

const EMAIL_PATTERN = /[^\s@<>]+@[^\s@<>]+/g;

export function createLogger(
  level: LevelWithSilent = 'info',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Keeps an allowlist of fields. A DrizzleQueryError's message contains the
 * query parameters, a PostgreSQL error's detail contains row values, and an
 * SMTP error's message contains the recipient.
 */
export function serializeError(error: unknown): {
  type: string;
  code?: string;
  message: string;
  stack?: string;
} {
  if (error instanceof DrizzleQueryError) {
    return serializeError(error.cause);
  }
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'a non-Error value was thrown' };
  }
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: error.message.replace(EMAIL_PATTERN, '[email]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}
