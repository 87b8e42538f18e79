import { and, eq, inArray, ne } from 'drizzle-orm';
import {
  memberships,
  residentPasses,
  sessions,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { getResidentPass } from './get-resident-pass.js';
import type { ResidentPass } from './schemas.js';

/**
 * Invalidates every credential that a lost phone can hold: the user's other
 * sessions, and the TOTP secrets and Wallet codes of all their communities.
 */
export function regenerateResidentPass(
  { db }: Context,
  { id: membershipId, userId }: ActiveMembership,
  currentSessionId: string,
): Promise<ResidentPass> {
  return db.transaction(async (transaction) => {
    await transaction
      .delete(sessions)
      .where(
        and(eq(sessions.userId, userId), ne(sessions.id, currentSessionId)),
      );
    const userMembershipIds = transaction
      .select({ id: memberships.id })
      .from(memberships)
      .where(eq(memberships.userId, userId));
    await transaction
      .delete(residentPasses)
      .where(inArray(residentPasses.membershipId, userMembershipIds));
    return getResidentPass(transaction, membershipId);
  });
}
