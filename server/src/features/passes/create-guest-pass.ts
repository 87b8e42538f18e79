import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { guestPasses } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { generateScanToken } from '../../secrets.js';
import {
  lockActiveMembership,
  type ActiveMembership,
} from '../auth/active-membership.js';
import { getGuestPass } from './get-guest-pass.js';
import { checkPassWindow, checkUseLimit } from './pass-limits.js';
import { hasPassStatus } from './pass-rules.js';
import type { createPassSchema } from './schemas.js';
import type { GuestPassResponse } from './select-passes.js';

const MAX_ACTIVE_PASSES_PER_MEMBER = 200;

export async function createGuestPass(
  context: Context,
  membership: ActiveMembership,
  input: z.output<typeof createPassSchema>,
): Promise<GuestPassResponse> {
  const now = context.clock.getNow();
  const { id = randomUUID(), startsAt = now, note, ...fields } = input;

  await context.db.transaction(async (transaction) => {
    await lockActiveMembership(transaction, membership.id);
    const isOwnPass = eq(guestPasses.membershipId, membership.id);
    const isRetry =
      (await transaction.$count(
        guestPasses,
        and(isOwnPass, eq(guestPasses.id, id)),
      )) > 0;
    if (isRetry) {
      return;
    }

    checkPassWindow({ startsAt, expiresAt: fields.expiresAt }, now);
    checkUseLimit(fields.maxUses, membership.community);
    const activeCount = await transaction.$count(
      guestPasses,
      and(isOwnPass, hasPassStatus('active', now)),
    );
    if (activeCount >= MAX_ACTIVE_PASSES_PER_MEMBER) {
      throw new ApiError(
        'pass_limit_reached',
        `a member has at most ${MAX_ACTIVE_PASSES_PER_MEMBER} active passes`,
      );
    }

    const inserted = await transaction
      .insert(guestPasses)
      .values({
        ...fields,
        id,
        startsAt,
        note: note || null,
        communityId: membership.communityId,
        membershipId: membership.id,
        createdBy: membership.userId,
        token: generateScanToken(),
        createdAt: now,
      })
      .onConflictDoNothing({ target: guestPasses.id });
    if (inserted.rowCount === 0) {
      throw new ApiError(
        'pass_id_conflict',
        `id (${id}) belongs to another member's pass`,
      );
    }
  });
  return getGuestPass(context, membership, id);
}
