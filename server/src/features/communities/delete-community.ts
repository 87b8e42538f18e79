import { and, eq, ne } from 'drizzle-orm';
import { communities, memberships } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { ActiveMembership } from '../auth/active-membership.js';

export async function deleteCommunity(
  { db }: Context,
  membership: ActiveMembership,
): Promise<void> {
  await db.transaction(async (transaction) => {
    // Pending invites are locked too, so that none is accepted after the check.
    const otherMemberships = await transaction
      .select({ status: memberships.status })
      .from(memberships)
      .where(
        and(
          eq(memberships.communityId, membership.communityId),
          ne(memberships.id, membership.id),
        ),
      )
      .for('update');
    const memberCount = otherMemberships.filter(
      ({ status }) => status === 'active' || status === 'suspended',
    ).length;
    if (memberCount > 0) {
      throw new ApiError(
        'community_not_empty',
        `the community has ${memberCount} other active or suspended members`,
      );
    }
    await transaction
      .delete(communities)
      .where(eq(communities.id, membership.communityId));
  });
}
