import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { memberships } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { getResident } from './get-resident.js';
import { matchesExpiredInvite } from './invite-expiry.js';
import { assertMembershipStatus, lockMembership } from './lock-membership.js';
import type { resendResultSchema } from './schemas.js';
import type { Resident } from './select-residents.js';
import { INVITE_LIMIT, sendInvites } from './send-invites.js';

export async function resendInvite(
  context: Context,
  manager: ActiveMembership,
  membershipId: string,
): Promise<Resident> {
  await sendInvites(context, manager, 1, async (transaction) => {
    const invite = await lockMembership(transaction, manager, membershipId);
    assertMembershipStatus(invite, ['invited']);
    return transaction
      .update(memberships)
      .set({ invitedAt: context.clock.getNow(), invitedBy: manager.userId })
      .where(eq(memberships.id, membershipId))
      .returning();
  });
  return getResident(context, manager, membershipId);
}

export async function resendExpiredInvites(
  context: Context,
  manager: ActiveMembership,
): Promise<z.output<typeof resendResultSchema>> {
  const now = context.clock.getNow();
  const expiredInvites = await context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, manager.communityId),
        matchesExpiredInvite(now),
      ),
    )
    .limit(INVITE_LIMIT.maxCount);
  const inviteIds = expiredInvites.map(({ id }) => id);
  const resentInvites = await sendInvites(
    context,
    manager,
    inviteIds.length,
    (transaction) =>
      transaction
        .update(memberships)
        .set({ invitedAt: now, invitedBy: manager.userId })
        // The repeated expiry check keeps concurrent requests from sending twice.
        .where(
          and(inArray(memberships.id, inviteIds), matchesExpiredInvite(now)),
        )
        .returning(),
  );
  return { resentCount: resentInvites.length };
}
