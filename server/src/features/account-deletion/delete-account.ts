import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  gateEvents,
  memberships,
  sessions,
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
import { prepareMembershipDeletion } from '../communities/prepare-membership-deletion.js';
import { assertNotLastManager } from '../memberships/last-manager.js';
import { lockCommunity } from '../memberships/lock-community.js';
import { lockUser } from '../users/lock-user.js';

/**
 * Deletes the user and anonymizes their events. Foreign keys cascade to their
 * devices, preferences and passes.
 */
export async function deleteAccount(
  { db }: Context,
  user: User,
): Promise<void> {
  await db.transaction(async (transaction) => {
    // Invites hold the email address without a foreign key.
    const isOwnMembership = eq(memberships.email, user.email);
    await lockUser(transaction, user.id);
    await lockCommunities(transaction, isOwnMembership);
    const ownMemberships = await prepareMembershipDeletion(
      transaction,
      isOwnMembership,
    );
    const currentMemberships = ownMemberships.filter(
      ({ status }) => status === 'active' || status === 'suspended',
    );
    for (const membership of currentMemberships) {
      await leaveCommunity(transaction, membership);
    }

    // A device registration locks its session and then the user, so the sessions
    // are deleted before anonymizeEvents blocks references to the user.
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    await anonymizeEvents(transaction, user.id);
    await transaction.delete(memberships).where(isOwnMembership);
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}

/** Locks the communities in id order, so that two deletions cannot deadlock. */
async function lockCommunities(
  transaction: Queryable,
  membershipCondition: SQL,
): Promise<void> {
  const rows = await transaction
    .select({ communityId: memberships.communityId })
    .from(memberships)
    .where(membershipCondition)
    .orderBy(memberships.communityId);
  for (const { communityId } of rows) {
    await lockCommunity(transaction, communityId);
  }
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

async function anonymizeEvents(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  // This stronger lock keeps a new event of the user from following the update.
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  // All references are cleared at once. PostgreSQL rechecks every foreign key
  // of a row updated twice in a transaction, which fails midway in a cascade.
  await transaction
    .update(gateEvents)
    .set({ actorUserId: null, membershipId: null, passId: null, unit: null })
    .where(eq(gateEvents.actorUserId, userId));
}
