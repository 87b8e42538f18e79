import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { memberships, users, type Membership } from '../../db/schema/index.js';
import type { ResponseOf } from '../../http/add-route.js';
import { getInviteExpiry, isInviteExpired } from './invite-expiry.js';
import type { residentSchema } from './schemas.js';

export type Resident = ResponseOf<typeof residentSchema>;

const residentName = sql<
  string | null
>`coalesce(${users.name}, ${memberships.invitedName})`;

interface ResidentRow {
  membership: Membership;
  name: string | null;
  phone: string | null;
}

/** Returns the matching memberships in the order of their names. */
export function selectResidentRows(
  db: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<ResidentRow[]> {
  return db
    .select({
      membership: memberships,
      name: residentName,
      phone: users.phone,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(memberships.sortName, memberships.id)
    .limit(limit);
}

export function toResident(
  { membership, name, phone }: ResidentRow,
  now: Date,
): Resident {
  const inviteExpiresAt =
    membership.status === 'invited'
      ? getInviteExpiry(membership.invitedAt)
      : null;
  return {
    id: membership.id,
    communityId: membership.communityId,
    userId: membership.userId,
    email: membership.email,
    name,
    phone: membership.status === 'removed' ? null : phone,
    unit: membership.unit,
    role: membership.role,
    status: membership.status,
    invitedAt: membership.invitedAt,
    inviteExpiresAt,
    isInviteExpired: isInviteExpired(membership, now),
    joinedAt: membership.joinedAt,
  };
}
