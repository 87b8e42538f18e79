import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Connection exception, shutdown or start-up, too many connections, connections disallowed. */
const CONNECTION_SQLSTATE_PATTERN = /^(08|57P|53300|55000)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** The errors that pg and pg-pool create themselves have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isUniqueViolation(
  error: unknown,
  constraintName: string,
): boolean {
  const cause = getDriverError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraintName
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = getDriverError(error);
  return (
    cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION
  );
}

/** Whether the connection was lost, or none could be obtained in time. */
export function isConnectionError(error: unknown): boolean {
  const cause = getDriverError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return cause instanceof pg.DatabaseError
    ? CONNECTION_SQLSTATE_PATTERN.test(code)
    : SOCKET_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(message);
}

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
