import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  communities,
  memberships,
  type Membership,
} from '../../db/schema/index.js';
import { ApiError } from '../../http/api-error.js';

/**
 * Serializes changes to a community's members until `transaction` ends. The lock
 * mode does not block inserts that reference the community, such as gate events.
 */
export async function lockCommunity(
  transaction: Queryable,
  communityId: string,
): Promise<void> {
  await transaction
    .select({ id: communities.id })
    .from(communities)
    .where(eq(communities.id, communityId))
    .for('no key update');
}

/**
 * Throws last_manager when `membership` is the only active manager of its
 * community. Call it in the transaction that demotes, suspends or removes them.
 */
export async function assertNotLastManager(
  transaction: Queryable,
  { id, communityId }: Pick<Membership, 'id' | 'communityId'>,
): Promise<void> {
  await lockCommunity(transaction, communityId);
  const managers = await transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, communityId),
        eq(memberships.role, 'manager'),
        eq(memberships.status, 'active'),
      ),
    );
  if (managers.length === 1 && managers[0]?.id === id) {
    throw new ApiError(
      'last_manager',
      `membership ${id} is the only active manager of community ${communityId}; promote another member first`,
    );
  }
}
