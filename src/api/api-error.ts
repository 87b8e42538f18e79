import type { Schemas } from './types';

type Problem = Schemas['Problem'];

/** The server's error codes, and the client's codes for a request without a problem+json response. */
export type ErrorCode =
  | Problem['errorCode']
  | 'timeout'
  | 'unreachable'
  | 'unexpected_response'
  | 'secure_storage_unavailable';

interface ApiErrorOptions {
  status?: number;
  fieldErrors?: Problem['errors'];
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly errorCode: ErrorCode;
  /** The HTTP status; undefined when no response arrived. */
  readonly status?: number;
  readonly fieldErrors: NonNullable<Problem['errors']>;
  readonly retryAfterSeconds?: number;

  constructor(
    errorCode: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, { cause: options.cause });
    this.errorCode = errorCode;
    this.status = options.status;
    this.fieldErrors = options.fieldErrors ?? [];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function hasErrorCode(
  error: unknown,
  ...errorCodes: ErrorCode[]
): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

const GATEWAY_STATUSES = [502, 503, 504];

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'errorCode' in body;
}

/** Converts a non-2xx response and its parsed body. */
export function createResponseError(
  { status, headers }: Response,
  body: unknown,
): ApiError {
  const retryAfterSeconds = Number(headers.get('Retry-After')) || undefined;
  if (isProblem(body)) {
    return new ApiError(body.errorCode, body.detail, {
      status,
      retryAfterSeconds,
      fieldErrors: body.errors,
    });
  }
  // A gateway status without problem+json is a proxy that cannot reach the server.
  return new ApiError(
    GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unexpected_response',
    `response with status ${status} has no problem+json body`,
    { status, retryAfterSeconds },
  );
}
