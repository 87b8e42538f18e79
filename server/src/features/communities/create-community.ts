import type { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import { getOnlyRow } from '../../db/rows.js';
import {
  communities,
  memberships,
  type Community,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import type { createCommunitySchema } from './schemas.js';

const CREATION_LIMIT: RateLimit = {
  name: 'new communities',
  maxCount: 5,
  windowMs: DAY_MS,
};

export async function createCommunity(
  { db, clock }: Context,
  user: User,
  { name, timezone, unit = '' }: z.output<typeof createCommunitySchema>,
): Promise<Community> {
  await consumeRateLimit(db, CREATION_LIMIT, user.id);
  const now = clock.getNow();
  return db.transaction(async (transaction) => {
    const community = getOnlyRow(
      await transaction
        .insert(communities)
        .values({ name, timezone, createdAt: now })
        .returning(),
    );
    await transaction.insert(memberships).values({
      communityId: community.id,
      userId: user.id,
      email: user.email,
      unit,
      role: 'manager',
      status: 'active',
      invitedAt: now,
      joinedAt: now,
    });
    return community;
  });
}
