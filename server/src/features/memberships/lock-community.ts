import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { communities } from '../../db/schema/index.js';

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
