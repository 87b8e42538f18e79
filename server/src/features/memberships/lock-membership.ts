import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { memberships, type Membership } from '../../db/schema/index.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { lockCommunity } from './lock-community.js';

/**
 * Returns a membership of the manager's community, locked until `transaction`
 * ends. The community is always locked first, which prevents deadlocks.
 */
export async function lockMembership(
  transaction: Queryable,
  manager: Membership,
  membershipId: string,
): Promise<Membership> {
  await lockCommunity(transaction, manager.communityId);
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, manager.communityId),
        eq(memberships.id, membershipId),
      ),
    )
    .for('no key update');
  return requireRecord(membership, `membership ${membershipId}`);
}

export function assertMembershipStatus(
  membership: Membership,
  expectedStatuses: Membership['status'][],
): void {
  if (!expectedStatuses.includes(membership.status)) {
    throw new ApiError(
      'invalid_membership_status',
      `membership ${membership.id} is ${membership.status}; expected ${expectedStatuses.join(' or ')}`,
    );
  }
}
