import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { definePreparedQuery } from '../../db/prepared-query.js';
import {
  communities,
  memberships,
  type Community,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';

export interface ActiveMembership extends Membership {
  userId: string;
  community: Community;
}

const getMembershipsQuery = definePreparedQuery((db) =>
  db
    .select({ membership: memberships, community: communities })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        inArray(memberships.status, ['active', 'suspended']),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.id)
    .prepare('select_user_memberships'),
);

/** Without `communityId`, selects the user's earliest active membership. */
export async function getActiveMembership(
  { db }: Context,
  userId: string,
  communityId: string | undefined,
): Promise<ActiveMembership> {
  const rows = await getMembershipsQuery(db).execute({ userId });
  const candidates = communityId
    ? rows.filter((row) => row.community.id === communityId.toLowerCase())
    : rows;
  const active = candidates.find((row) => row.membership.status === 'active');
  if (active) {
    return { ...active.membership, userId, community: active.community };
  }
  if (candidates.length > 0) {
    throw new ApiError(
      'membership_suspended',
      "the caller's membership is suspended",
    );
  }
  throw new ApiError(
    'not_a_member',
    'the caller has no active membership in the community',
  );
}

/**
 * Serializes one member's changes with each other and with the membership's
 * suspension, removal or deletion, until `transaction` ends.
 */
export async function lockActiveMembership(
  transaction: Queryable,
  membershipId: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(eq(memberships.id, membershipId), eq(memberships.status, 'active')),
    )
    .for('no key update');
  if (rows.length === 0) {
    throw new ApiError(
      'not_a_member',
      `membership ${membershipId} is no longer active`,
    );
  }
}
