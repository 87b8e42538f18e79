import { and, eq, or } from 'drizzle-orm';
import {
  communities,
  memberships,
  pushPlatform,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { isInviteExpired } from '../memberships/invite-expiry.js';
import { joinFirstInvites } from './join-first-invites.js';
import type { accountSchema } from './schemas.js';

export async function getAccount(
  context: Context,
  user: User,
): Promise<ResponseOf<typeof accountSchema>> {
  const { db, clock, pushSenders, walletSigners } = context;
  await joinFirstInvites(context, user);
  const rows = await db
    .select({ membership: memberships, community: communities })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(
      or(
        eq(memberships.userId, user.id),
        and(
          eq(memberships.email, user.email),
          eq(memberships.status, 'invited'),
        ),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.invitedAt);
  // A later row replaces an earlier, removed membership in the same community.
  const latestRows = new Map(rows.map((row) => [row.community.id, row]));

  const now = clock.getNow();
  return {
    user,
    memberships: [...latestRows.values()].map(({ membership, community }) => ({
      id: membership.id,
      communityId: community.id,
      unit: membership.unit,
      role: membership.role,
      status: membership.status,
      invitedName: membership.invitedName,
      invitedAt: membership.invitedAt,
      isInviteExpired: isInviteExpired(membership, now),
      joinedAt: membership.joinedAt,
      community,
    })),
    serverTime: now,
    pushPlatforms: pushPlatform.enumValues.filter(
      (platform) => pushSenders[platform],
    ),
    walletPlatforms: (['apple', 'google'] as const).filter(
      (platform) => walletSigners[platform],
    ),
  };
}
