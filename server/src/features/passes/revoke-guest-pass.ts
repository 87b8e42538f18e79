import { eq } from 'drizzle-orm';
import { guestPasses } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { getGuestPass, lockGuestPass } from './get-guest-pass.js';
import type { GuestPassResponse } from './select-passes.js';

/** Revocation is final. Repeating it keeps the first revokedBy and revokedAt. */
export async function revokeGuestPass(
  context: Context,
  membership: ActiveMembership,
  passId: string,
): Promise<GuestPassResponse> {
  await context.db.transaction(async (transaction) => {
    const pass = await lockGuestPass(transaction, membership, passId);
    if (pass.status !== 'revoked') {
      await transaction
        .update(guestPasses)
        .set({
          status: 'revoked',
          revokedBy: membership.userId,
          revokedAt: context.clock.getNow(),
        })
        .where(eq(guestPasses.id, passId));
    }
  });
  return getGuestPass(context, membership, passId);
}
