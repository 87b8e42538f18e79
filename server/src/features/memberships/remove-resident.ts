import { eq } from 'drizzle-orm';
import {
  guestPasses,
  memberships,
  residentPasses,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { matchesActivePassesOf } from './get-resident.js';
import { assertNotLastManager } from './last-manager.js';
import { lockMembership } from './lock-membership.js';

/** Deletes a pending invite. A member's row is kept, since events refer to it. */
export async function removeResident(
  { db, clock }: Context,
  manager: Membership,
  membershipId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const membership = await lockMembership(transaction, manager, membershipId);
    if (membership.status === 'invited') {
      await transaction
        .delete(memberships)
        .where(eq(memberships.id, membershipId));
      return;
    }
    await assertNotLastManager(transaction, membership);
    const now = clock.getNow();
    await transaction
      .update(memberships)
      .set({ status: 'removed' })
      .where(eq(memberships.id, membershipId));
    await transaction
      .update(guestPasses)
      .set({ status: 'revoked', revokedBy: manager.userId, revokedAt: now })
      .where(matchesActivePassesOf(membershipId, now));
    await transaction
      .delete(residentPasses)
      .where(eq(residentPasses.membershipId, membershipId));
  });
}
