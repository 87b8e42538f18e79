import { eq } from 'drizzle-orm';
import { guestPasses, type Membership } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { lockGuestPass } from './get-guest-pass.js';
import { getPassStatus, isPassDeletable } from './pass-rules.js';

/** Hides the pass. The row remains, so the log keeps the guest name and scans keep their reason. */
export async function deleteGuestPass(
  { db, clock }: Context,
  membership: Membership,
  passId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const pass = await lockGuestPass(transaction, membership, passId);
    const now = clock.getNow();
    if (!isPassDeletable(pass, now)) {
      throw new ApiError(
        'pass_active',
        `pass ${passId} is active; revoke it before deleting it`,
      );
    }
    await transaction
      .update(guestPasses)
      .set({ status: getPassStatus(pass, now), deletedAt: now })
      .where(eq(guestPasses.id, passId));
  });
}
