import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { memberships, type Membership } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { getResident } from './get-resident.js';
import { assertNotLastManager } from './last-manager.js';
import { assertMembershipStatus, lockMembership } from './lock-membership.js';
import type { updateResidentSchema } from './schemas.js';
import type { Resident } from './select-residents.js';

export async function updateResident(
  context: Context,
  manager: Membership,
  membershipId: string,
  { role, unit }: z.output<typeof updateResidentSchema>,
): Promise<Resident> {
  await context.db.transaction(async (transaction) => {
    const membership = await lockMembership(transaction, manager, membershipId);
    assertMembershipStatus(membership, ['invited', 'active', 'suspended']);
    if (role === 'resident') {
      await assertNotLastManager(transaction, membership);
    }
    await transaction
      .update(memberships)
      .set({ role, unit: unit ?? membership.unit })
      .where(eq(memberships.id, membershipId));
  });
  return getResident(context, manager, membershipId);
}
