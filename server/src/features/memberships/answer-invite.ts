import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  memberships,
  type Membership,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { getInviteExpiry, isInviteExpired } from './invite-expiry.js';
import { assertMembershipStatus } from './lock-membership.js';

export async function acceptInvite(
  { db, clock }: Context,
  user: User,
  membershipId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const invite = await lockOwnInvite(transaction, user, membershipId);
    // A retry after a lost response succeeds.
    if (invite.status === 'active') return;
    assertMembershipStatus(invite, ['invited']);
    const now = clock.getNow();
    if (isInviteExpired(invite, now)) {
      throw new ApiError(
        'invite_expired',
        `invite ${membershipId} expired at ${getInviteExpiry(invite.invitedAt).toISOString()}`,
      );
    }
    await transaction
      .update(memberships)
      .set({ userId: user.id, status: 'active', joinedAt: now })
      .where(eq(memberships.id, membershipId));
  });
}

export async function declineInvite(
  { db }: Context,
  user: User,
  membershipId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const invite = await lockOwnInvite(transaction, user, membershipId);
    assertMembershipStatus(invite, ['invited']);
    await transaction
      .delete(memberships)
      .where(eq(memberships.id, membershipId));
  });
}

async function lockOwnInvite(
  transaction: Queryable,
  user: User,
  membershipId: string,
): Promise<Membership> {
  const [invite] = await transaction
    .select()
    .from(memberships)
    .where(
      and(eq(memberships.id, membershipId), eq(memberships.email, user.email)),
    )
    .for('update');
  return requireRecord(invite, `invite ${membershipId}`);
}
