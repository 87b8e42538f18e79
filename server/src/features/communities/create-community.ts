import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import {
  communities,
  memberships,
  type Community,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rate-limit.js';
import { lockUser } from '../users/lock-user.js';
import type { createCommunitySchema } from './schemas.js';

const CREATION_LIMIT: RateLimit = {
  name: 'new communities',
  maxCount: 5,
  windowMs: DAY_MS,
};

type CommunityInput = z.output<typeof createCommunitySchema>;

export async function createCommunity(
  context: Context,
  user: User,
  { id = randomUUID(), ...fields }: CommunityInput,
): Promise<Community> {
  const { db } = context;
  const isNewId = (await db.$count(communities, eq(communities.id, id))) === 0;
  if (isNewId) {
    await consumeRateLimit(db, CREATION_LIMIT, user.id);
    const community = await insertCommunity(context, user, id, fields);
    if (community) {
      return community;
    }
    await refundRateLimit(db, CREATION_LIMIT, user.id);
  }
  return getManagedCommunity(context, user, id);
}

/** Makes `user` the manager. Returns undefined when a concurrent request inserted `id` first. */
function insertCommunity(
  { db, clock }: Context,
  user: User,
  id: string,
  { name, timezone, unit = '' }: Omit<CommunityInput, 'id'>,
): Promise<Community | undefined> {
  const now = clock.getNow();
  return db.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const [community] = await transaction
      .insert(communities)
      .values({ id, name, timezone, createdAt: now })
      .onConflictDoNothing({ target: communities.id })
      .returning();
    if (!community) {
      return undefined;
    }
    await transaction.insert(memberships).values({
      communityId: id,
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

async function getManagedCommunity(
  { db }: Context,
  user: User,
  id: string,
): Promise<Community> {
  const [row] = await db
    .select({ community: communities })
    .from(communities)
    .innerJoin(memberships, eq(memberships.communityId, communities.id))
    .where(
      and(
        eq(communities.id, id),
        eq(memberships.userId, user.id),
        eq(memberships.role, 'manager'),
        eq(memberships.status, 'active'),
      ),
    );
  if (!row) {
    throw new ApiError(
      'community_id_conflict',
      `id (${id}) belongs to a community that the caller does not manage`,
    );
  }
  return row.community;
}
