import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import {
  guestPasses,
  memberships,
  users,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { requireRecord } from '../../http/api-error.js';
import { hasPassStatus } from '../passes/pass-rules.js';
import { getInviteExpiry, isInviteExpired } from './invite-expiry.js';
import type { residentDetailSchema, residentSchema } from './schemas.js';

const MAX_OTHER_UNIT_RESIDENTS = 20;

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

export async function getResident(
  { db, clock }: Context,
  manager: Membership,
  membershipId: string,
): Promise<Resident> {
  const condition = and(
    eq(memberships.communityId, manager.communityId),
    eq(memberships.id, membershipId),
  );
  const [row] = await selectResidentRows(db, condition, 1);
  return toResident(
    requireRecord(row, `membership ${membershipId}`),
    clock.getNow(),
  );
}

export async function getResidentDetail(
  context: Context,
  manager: Membership,
  membershipId: string,
): Promise<ResponseOf<typeof residentDetailSchema>> {
  const { db, clock } = context;
  const now = clock.getNow();
  const resident = await getResident(context, manager, membershipId);
  const sharesUnit = and(
    eq(memberships.communityId, manager.communityId),
    ne(memberships.id, membershipId),
    ne(memberships.status, 'removed'),
    ne(memberships.unit, ''),
    sql`lower(${memberships.unit}) = lower(${resident.unit})`,
  );
  const otherRows = await selectResidentRows(
    db,
    sharesUnit,
    MAX_OTHER_UNIT_RESIDENTS,
  );
  return {
    ...resident,
    activePassCount: await db.$count(
      guestPasses,
      isActivePassOf(membershipId, now),
    ),
    otherUnitResidents: otherRows.map((row) => toResident(row, now)),
  };
}

export function isActivePassOf(
  membershipId: string,
  now: Date,
): SQL | undefined {
  return and(
    eq(guestPasses.membershipId, membershipId),
    hasPassStatus('active', now),
  );
}
