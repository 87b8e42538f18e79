import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { memberships, type Membership } from '../../db/schema/index.js';
import { ApiError } from '../../http/api-error.js';
import { lockCommunity } from './lock-community.js';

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
