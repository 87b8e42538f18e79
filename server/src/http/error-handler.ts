import type { ErrorRequestHandler, Request } from 'express';
import { isConnectionError, isForeignKeyViolation } from '../db/errors.js';
import type { Logger } from '../logger.js';
import { ApiError } from './api-error.js';

/** The fields that Express and its body parsers set on a client error. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError(
    'not_found',
    `no ${request.method} route matches the path`,
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error);
    if (apiError !== error && apiError.status >= 500) {
      // The route pattern is logged, not the URL, which can hold a token.
      const route = (request.route as { path: string } | undefined)?.path;
      logger.error(
        { err: error, method: request.method, route },
        'request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.options.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(apiError.options.retryAfterSeconds));
    }
    response
      .status(apiError.status)
      .type('application/problem+json')
      .json(apiError.toProblem());
  };
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    return new ApiError(
      'service_unavailable',
      'no database connection is available',
    );
  }
  // Handlers check every id before writing, so only a concurrent deletion causes this.
  if (isForeignKeyViolation(error)) {
    return new ApiError(
      'not_found',
      'a record that the request references was deleted',
    );
  }
  const { status = 500, type = 'invalid URL', limit } = error as HttpError;
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      `the request body exceeds the limit of ${limit} bytes`,
    );
  }
  if (status < 500) {
    return new ApiError(
      'malformed_request',
      `the request could not be parsed (${type})`,
    );
  }
  return new ApiError('internal_error', 'the request failed unexpectedly');
}
