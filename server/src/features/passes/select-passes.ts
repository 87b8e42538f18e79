import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { guestPasses, memberships, users } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import {
  formatGuestQrPayload,
  getPassStatus,
  isPassDeletable,
  isPassEditable,
} from './pass-rules.js';
import type { guestPassSchema } from './schemas.js';

export type GuestPassResponse = ResponseOf<typeof guestPassSchema>;

const revokers = alias(users, 'revokers');

/** Returns the community's passes that match `condition` and are not deleted, newest first. */
export async function selectPasses(
  { db, clock, settings }: Context,
  communityId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<GuestPassResponse[]> {
  const rows = await db
    .select({
      pass: guestPasses,
      hostName: users.name,
      hostUnit: memberships.unit,
      hostStatus: memberships.status,
      revokedByName: revokers.name,
    })
    .from(guestPasses)
    .innerJoin(memberships, eq(memberships.id, guestPasses.membershipId))
    .innerJoin(users, eq(users.id, guestPasses.createdBy))
    .leftJoin(revokers, eq(revokers.id, guestPasses.revokedBy))
    .where(
      and(
        eq(guestPasses.communityId, communityId),
        isNull(guestPasses.deletedAt),
        condition,
      ),
    )
    .orderBy(desc(guestPasses.createdAt), desc(guestPasses.id))
    .limit(limit);

  const now = clock.getNow();
  return rows.map(
    ({ pass, hostName, hostUnit, hostStatus, revokedByName }) => ({
      id: pass.id,
      communityId: pass.communityId,
      membershipId: pass.membershipId,
      createdBy: pass.createdBy,
      hostName,
      hostUnit,
      isHostSuspended: hostStatus === 'suspended',
      guestName: pass.guestName,
      note: pass.note,
      startsAt: pass.startsAt,
      expiresAt: pass.expiresAt,
      maxUses: pass.maxUses,
      usedCount: pass.usedCount,
      schedule: pass.schedule,
      status: getPassStatus(pass, now),
      token: pass.token,
      qrPayload: formatGuestQrPayload(pass.token),
      shareUrl: `${settings.publicUrl}/p/${pass.token}`,
      revokedBy: pass.revokedBy,
      revokedByName,
      revokedAt: pass.revokedAt,
      createdAt: pass.createdAt,
      isEditable: isPassEditable(pass, now),
      isDeletable: isPassDeletable(pass, now),
    }),
  );
}
