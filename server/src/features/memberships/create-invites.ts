import type { z } from 'zod';
import { memberships, type Membership } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { getResident } from './get-resident.js';
import type {
  createInviteSchema,
  inviteBatchResultSchema,
  inviteBatchSchema,
} from './schemas.js';
import type { Resident } from './select-residents.js';
import { sendInvites } from './send-invites.js';

type InviteInput = z.output<typeof createInviteSchema>;

export async function createInvite(
  context: Context,
  manager: ActiveMembership,
  input: InviteInput,
): Promise<Resident> {
  const [invite] = await insertInvites(context, manager, [input]);
  if (!invite) {
    throw new ApiError(
      'duplicate_membership',
      `${input.email} is already invited to or a member of the community`,
    );
  }
  return getResident(context, manager, invite.id);
}

export async function createInviteBatch(
  context: Context,
  manager: ActiveMembership,
  { invites }: z.output<typeof inviteBatchSchema>,
): Promise<z.output<typeof inviteBatchResultSchema>> {
  const inputs = invites.map((invite): InviteInput => ({
    ...invite,
    role: 'resident',
  }));
  const createdInvites = await insertInvites(context, manager, inputs);
  return {
    createdCount: createdInvites.length,
    skippedCount: invites.length - createdInvites.length,
  };
}

/** Skips an address that already has a membership other than a removed one. */
function insertInvites(
  context: Context,
  manager: ActiveMembership,
  inputs: InviteInput[],
): Promise<Membership[]> {
  const invitedAt = context.clock.getNow();
  const rows = inputs
    // Concurrent batches that insert in the same order cannot deadlock.
    .toSorted((left, right) => left.email.localeCompare(right.email))
    .map(({ name, ...input }) => ({
      ...input,
      communityId: manager.communityId,
      invitedName: name,
      invitedBy: manager.userId,
      status: 'invited' as const,
      invitedAt,
    }));
  return sendInvites(context, manager, rows.length, (transaction) =>
    transaction
      .insert(memberships)
      .values(rows)
      .onConflictDoNothing()
      .returning(),
  );
}
