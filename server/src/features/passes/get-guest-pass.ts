import { and, eq, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../../db/database.js';
import {
  guestPasses,
  memberships,
  type GuestPass,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import type { passLocationSchema } from './schemas.js';
import { selectPasses, type GuestPassResponse } from './select-passes.js';

export async function getGuestPass(
  context: Context,
  membership: Membership,
  passId: string,
): Promise<GuestPassResponse> {
  const [pass] = await selectPasses(
    context,
    membership.communityId,
    eq(guestPasses.id, passId),
    1,
  );
  return requireAccessiblePass(membership, pass, passId);
}

/** Locks the pass until `transaction` ends; a concurrent scan commits before or after it. */
export async function lockGuestPass(
  transaction: Queryable,
  membership: Membership,
  passId: string,
): Promise<GuestPass> {
  const [pass] = await transaction
    .select()
    .from(guestPasses)
    .where(
      and(
        eq(guestPasses.id, passId),
        eq(guestPasses.communityId, membership.communityId),
        isNull(guestPasses.deletedAt),
      ),
    )
    .for('no key update');
  return requireAccessiblePass(membership, pass, passId);
}

/** Resolves a shared link's token for its creator or a manager; anyone else gets not_found. */
export async function lookUpGuestPass(
  { db }: Context,
  userId: string,
  token: string,
): Promise<z.output<typeof passLocationSchema>> {
  const rows = await db
    .select({ pass: guestPasses, membership: memberships })
    .from(guestPasses)
    .innerJoin(
      memberships,
      eq(memberships.communityId, guestPasses.communityId),
    )
    .where(
      and(
        eq(guestPasses.token, token.toUpperCase()),
        isNull(guestPasses.deletedAt),
        eq(memberships.userId, userId),
        eq(memberships.status, 'active'),
      ),
    );
  const { pass } = requireRecord(
    rows.find((row) => canAccessPass(row.membership, row.pass)),
    'a pass with this token',
  );
  return { passId: pass.id, communityId: pass.communityId };
}

function canAccessPass(
  membership: Membership,
  pass: { membershipId: string },
): boolean {
  return membership.role === 'manager' || pass.membershipId === membership.id;
}

function requireAccessiblePass<Pass extends { membershipId: string }>(
  membership: Membership,
  record: Pass | undefined,
  passId: string,
): Pass {
  const pass = requireRecord(record, `pass ${passId}`);
  if (!canAccessPass(membership, pass)) {
    throw new ApiError('forbidden', `pass ${passId} belongs to another member`);
  }
  return pass;
}
