import { desc, eq } from 'drizzle-orm';
import { HOUR_MS, SECOND_MS } from '../../clock.js';
import type { Queryable } from '../../db/database.js';
import { openCommands } from '../../db/schema/index.js';
import { createRateLimitError, type RateLimit } from '../../http/rate-limit.js';

const HOURLY_LIMIT: RateLimit = {
  name: 'gate opens',
  maxCount: 20,
  windowMs: HOUR_MS,
};
const COOLDOWN_LIMIT: RateLimit = {
  name: 'gate opens',
  maxCount: 1,
  windowMs: 5 * SECOND_MS,
};

/**
 * Throws rate_limited unless the user may send another command. `transaction`
 * must hold the user's lock, which serializes concurrent opens.
 */
export async function checkOpenRateLimits(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  const recentCommands = await transaction
    .select({ createdAt: openCommands.createdAt })
    .from(openCommands)
    .where(eq(openCommands.userId, userId))
    .orderBy(desc(openCommands.createdAt))
    .limit(HOURLY_LIMIT.maxCount);

  for (const limit of [HOURLY_LIMIT, COOLDOWN_LIMIT]) {
    const oldestCounted = recentCommands[limit.maxCount - 1];
    const retryAfterMs = oldestCounted
      ? oldestCounted.createdAt.getTime() + limit.windowMs - now.getTime()
      : 0;
    if (retryAfterMs > 0) {
      throw createRateLimitError(limit, retryAfterMs);
    }
  }
}
