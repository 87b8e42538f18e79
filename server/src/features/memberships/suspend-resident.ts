import { eq } from 'drizzle-orm';
import {
  memberships,
  residentPasses,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { getResident } from './get-resident.js';
import { assertNotLastManager } from './last-manager.js';
import { assertMembershipStatus, lockMembership } from './lock-membership.js';
import type { Resident } from './select-residents.js';

export async function suspendResident(
  context: Context,
  manager: Membership,
  membershipId: string,
): Promise<Resident> {
  await context.db.transaction(async (transaction) => {
    const membership = await lockMembership(transaction, manager, membershipId);
    assertMembershipStatus(membership, ['active', 'suspended']);
    await assertNotLastManager(transaction, membership);
    await transaction
      .update(memberships)
      .set({ status: 'suspended' })
      .where(eq(memberships.id, membershipId));
  });
  return getResident(context, manager, membershipId);
}

export async function reactivateResident(
  context: Context,
  manager: Membership,
  membershipId: string,
): Promise<Resident> {
  await context.db.transaction(async (transaction) => {
    const membership = await lockMembership(transaction, manager, membershipId);
    assertMembershipStatus(membership, ['active', 'suspended']);
    if (membership.status === 'active') return;
    // The Wallet serial is kept during the suspension, so that its scans are
    // denied with reason suspended. It must not become valid again.
    await transaction
      .update(residentPasses)
      .set({
        walletSerial: null,
        walletPlatform: 'none',
        downloadTokenHash: null,
        downloadExpiresAt: null,
      })
      .where(eq(residentPasses.membershipId, membershipId));
    await transaction
      .update(memberships)
      .set({ status: 'active' })
      .where(eq(memberships.id, membershipId));
  });
  return getResident(context, manager, membershipId);
}
