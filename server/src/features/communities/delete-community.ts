import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  communities,
  formerMembers,
  memberships,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { lockCommunity } from '../memberships/lock-community.js';
import { prepareMembershipDeletion } from './prepare-membership-deletion.js';

export async function deleteCommunity(
  { db }: Context,
  membership: Membership,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await lockCommunity(transaction, membership.communityId);
    const memberCount = await countOtherMembers(transaction, membership);
    if (memberCount > 0) {
      throw new ApiError(
        'community_not_empty',
        `the community has ${memberCount} other active or suspended members`,
      );
    }
    await deleteCommunityRecords(transaction, membership.communityId);
  });
}

/**
 * Counts the community's other active and suspended members. Pending invites
 * stay locked until `transaction` ends, so that none is accepted after the count.
 */
export async function countOtherMembers(
  transaction: Queryable,
  { id, communityId }: Membership,
): Promise<number> {
  const isInCommunity = eq(memberships.communityId, communityId);
  await transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(isInCommunity, eq(memberships.status, 'invited')))
    .for('no key update');
  return transaction.$count(
    memberships,
    and(
      isInCommunity,
      ne(memberships.id, id),
      inArray(memberships.status, ['active', 'suspended']),
    ),
  );
}

/** Foreign keys cascade to the community's memberships, gates, passes and events. */
export async function deleteCommunityRecords(
  transaction: Queryable,
  communityId: string,
): Promise<void> {
  // Without a membership row, these users would accept their next invite automatically.
  await transaction
    .insert(formerMembers)
    .select(
      transaction
        .select({ userId: memberships.userId })
        .from(memberships)
        .where(
          and(
            eq(memberships.communityId, communityId),
            isNotNull(memberships.userId),
          ),
        ),
    )
    .onConflictDoNothing();
  await prepareMembershipDeletion(
    transaction,
    eq(memberships.communityId, communityId),
  );
  await transaction.delete(communities).where(eq(communities.id, communityId));
}
