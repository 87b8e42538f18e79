import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  guestPasses,
  memberships,
  openCommands,
  type Membership,
} from '../../db/schema/index.js';

/**
 * Waits for the transactions in flight on the memberships that match `condition`
 * and returns those memberships. Their communities must already be locked.
 *
 * A scan, an acknowledgement or a pass creation locks its own row and then
 * inserts one that references the user and the community. A cascade takes the
 * same locks in the opposite order and would deadlock with it.
 */
export async function prepareMembershipDeletion(
  transaction: Queryable,
  condition: SQL,
): Promise<Membership[]> {
  const lockedMemberships = await transaction
    .select()
    .from(memberships)
    .where(condition)
    .for('no key update');
  const membershipIds = transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(condition);
  // A denied scan key-share locks its pass last, and this mode does not block it.
  await transaction
    .select({ id: guestPasses.id })
    .from(guestPasses)
    .where(inArray(guestPasses.membershipId, membershipIds))
    .for('no key update');
  // Besides locking each command, the update notifies the request that waits for it.
  await transaction
    .update(openCommands)
    .set({ state: 'failed' })
    .where(
      and(
        inArray(openCommands.membershipId, membershipIds),
        eq(openCommands.state, 'pending'),
      ),
    );
  return lockedMemberships;
}
