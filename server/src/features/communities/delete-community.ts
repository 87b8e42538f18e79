import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  communities,
  formerMembers,
  guestPasses,
  memberships,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { lockCommunity } from '../memberships/last-manager.js';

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
  const otherMemberships = await transaction
    .select({ status: memberships.status })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, communityId),
        ne(memberships.id, id),
        ne(memberships.status, 'removed'),
      ),
    )
    .for('no key update');
  return otherMemberships.filter(({ status }) => status !== 'invited').length;
}

/** Foreign keys cascade to the community's memberships, gates, passes and events. */
export async function deleteCommunityRecords(
  transaction: Queryable,
  communityId: string,
): Promise<void> {
  // Without a membership row, these users would join their next invite unasked.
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
  // A granted scan locks its pass and then the community. The cascade would
  // take the same locks in the opposite order and deadlock with it.
  await transaction
    .select({ id: guestPasses.id })
    .from(guestPasses)
    .where(
      and(
        eq(guestPasses.communityId, communityId),
        eq(guestPasses.status, 'active'),
      ),
    )
    .for('no key update');
  await transaction.delete(communities).where(eq(communities.id, communityId));
}
