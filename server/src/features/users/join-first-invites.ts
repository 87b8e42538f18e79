import { and, eq, gt, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  formerMembers,
  memberships,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { getInviteCutoff } from '../memberships/invite-expiry.js';

/**
 * Accepts the pending invites of a user who has never had a membership. Any
 * other user accepts explicitly, since joining reveals their name and phone.
 */
export async function joinFirstInvites(
  { db, clock }: Context,
  user: User,
): Promise<void> {
  const now = clock.getNow();
  const ownMemberships = alias(memberships, 'own_memberships');
  await db
    .update(memberships)
    .set({ userId: user.id, status: 'active', joinedAt: now })
    .where(
      and(
        eq(memberships.email, user.email),
        eq(memberships.status, 'invited'),
        gt(memberships.invitedAt, getInviteCutoff(now)),
        notExists(
          db
            .select()
            .from(ownMemberships)
            .where(eq(ownMemberships.userId, user.id)),
        ),
        notExists(
          db
            .select()
            .from(formerMembers)
            .where(eq(formerMembers.userId, user.id)),
        ),
      ),
    );
}
