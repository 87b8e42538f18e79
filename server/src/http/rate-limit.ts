import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { SECOND_MS } from '../clock.js';
import type { Database } from '../db/database.js';
import { hashSecret } from '../secrets.js';
import { ApiError } from './api-error.js';

export interface RateLimit {
  /** The plural noun that the error detail uses; also the key prefix. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts `useCount` uses by `key` across all instances; throws rate_limited past the limit. */
export async function consumeRateLimit(
  db: Database,
  limit: RateLimit,
  key: string,
  useCount = 1,
): Promise<void> {
  await consumePoints(
    createPostgresLimiter(db, limit),
    limit,
    hashSecret(key),
    useCount,
  );
}

/** Reverses `useCount` uses that consumeRateLimit counted. */
export async function refundRateLimit(
  db: Database,
  limit: RateLimit,
  key: string,
  useCount = 1,
): Promise<void> {
  await createPostgresLimiter(db, limit).reward(hashSecret(key), useCount);
}

export async function consumePoints(
  limiter: RateLimiterAbstract,
  limit: RateLimit,
  key: string,
  useCount: number,
): Promise<void> {
  try {
    await limiter.consume(key, useCount);
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? createRateLimitError(limit, error.msBeforeNext)
      : error;
  }
}

export function createRateLimitError(
  limit: RateLimit,
  retryAfterMs: number,
): ApiError {
  return new ApiError(
    'rate_limited',
    `${limit.name} are limited to ${limit.maxCount} per ${limit.windowMs / SECOND_MS} s`,
    { retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / SECOND_MS)) },
  );
}

function createPostgresLimiter(
  db: Database,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // The minute sweep deletes expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}
