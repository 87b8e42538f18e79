import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  gateEvents,
  guestPasses,
  memberships,
  signInCodes,
  users,
  type Membership,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import {
  countOtherMembers,
  deleteCommunityRecords,
} from '../communities/delete-community.js';
import {
  assertNotLastManager,
  lockCommunity,
} from '../memberships/last-manager.js';

/**
 * Deletes the user and anonymizes their events. Foreign keys cascade to their
 * sessions, devices, preferences and passes.
 */
export async function deleteAccount(
  { db }: Context,
  user: User,
): Promise<void> {
  await db.transaction(async (transaction) => {
    // A fixed lock order keeps two deletions from deadlocking.
    const currentMemberships = await transaction
      .select()
      .from(memberships)
      .where(
        and(
          eq(memberships.userId, user.id),
          inArray(memberships.status, ['active', 'suspended']),
        ),
      )
      .orderBy(memberships.communityId);
    for (const { communityId } of currentMemberships) {
      await lockCommunity(transaction, communityId);
    }
    // A granted scan locks the pass before the user and the community; a denied
    // one key-share locks it after them. This mode blocks only the first kind,
    // so neither can deadlock with the statements below.
    await transaction
      .select({ id: guestPasses.id })
      .from(guestPasses)
      .where(eq(guestPasses.createdBy, user.id))
      .for('no key update');

    for (const membership of currentMemberships) {
      await leaveCommunity(transaction, membership);
    }

    // The lock keeps a new event of the user from following the update.
    await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('update');
    // All references are cleared at once. PostgreSQL rechecks every foreign key
    // of a row updated twice in a transaction, which fails midway in a cascade.
    await transaction
      .update(gateEvents)
      .set({ actorUserId: null, membershipId: null, passId: null, unit: null })
      .where(eq(gateEvents.actorUserId, user.id));

    // Invites and sign-in codes hold the email address without a foreign key.
    await transaction
      .delete(memberships)
      .where(eq(memberships.email, user.email));
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}

/** Deletes the community if no other member remains; throws last_manager if no manager would. */
async function leaveCommunity(
  transaction: Queryable,
  membership: Membership,
): Promise<void> {
  if ((await countOtherMembers(transaction, membership)) === 0) {
    await deleteCommunityRecords(transaction, membership.communityId);
  } else {
    await assertNotLastManager(transaction, membership);
  }
}
