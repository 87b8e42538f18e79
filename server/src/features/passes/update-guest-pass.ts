import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { guestPasses } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { getGuestPass, lockGuestPass } from './get-guest-pass.js';
import { checkPassWindow, checkUseLimit } from './pass-limits.js';
import { getPassStatus, isPassEditable } from './pass-rules.js';
import type { updatePassSchema } from './schemas.js';
import type { GuestPassResponse } from './select-passes.js';

export async function updateGuestPass(
  context: Context,
  membership: ActiveMembership,
  passId: string,
  changes: z.output<typeof updatePassSchema>,
): Promise<GuestPassResponse> {
  await context.db.transaction(async (transaction) => {
    const pass = await lockGuestPass(transaction, membership, passId);
    const now = context.clock.getNow();
    if (!isPassEditable(pass, now)) {
      throw new ApiError(
        'pass_not_editable',
        `pass ${passId} has status ${getPassStatus(pass, now)} and usedCount ${pass.usedCount}; only an active, unused pass is editable`,
      );
    }
    const updated = { ...pass, ...changes };
    checkPassWindow(updated, now);
    // A pass keeps its limit when the community's maxPassUses is lowered later.
    if (updated.maxUses !== pass.maxUses) {
      checkUseLimit(updated.maxUses, membership.community);
    }
    await transaction
      .update(guestPasses)
      .set({
        ...changes,
        note: updated.note || null,
        revision: pass.revision + 1,
      })
      .where(eq(guestPasses.id, passId));
  });
  return getGuestPass(context, membership, passId);
}
