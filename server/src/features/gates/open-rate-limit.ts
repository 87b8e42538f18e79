import { desc, eq } from 'drizzle-orm';
import { HOUR_MS, SECOND_MS } from '../../clock.js';
import type { Queryable } from '../../db/database.js';
import { openCommands, users } from '../../db/schema/index.js';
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
 * Throws rate_limited unless the user may send another command. It locks the
 * user's row until `transaction` ends, which serializes concurrent opens.
 */
export async function checkOpenRateLimits(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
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
