import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import {
  guestPasses,
  memberships,
  type Membership,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { requireRecord } from '../../http/api-error.js';
import { hasPassStatus } from '../passes/pass-rules.js';
import type { residentDetailSchema } from './schemas.js';
import {
  selectResidentRows,
  toResident,
  type Resident,
} from './select-residents.js';

const MAX_OTHER_UNIT_RESIDENTS = 20;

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
  const sameUnitCondition = and(
    eq(memberships.communityId, manager.communityId),
    ne(memberships.id, membershipId),
    ne(memberships.status, 'removed'),
    ne(memberships.unit, ''),
    sql`lower(${memberships.unit}) = lower(${resident.unit})`,
  );
  const otherRows = await selectResidentRows(
    db,
    sameUnitCondition,
    MAX_OTHER_UNIT_RESIDENTS,
  );
  return {
    ...resident,
    activePassCount: await db.$count(
      guestPasses,
      matchesActivePassesOf(membershipId, now),
    ),
    otherUnitResidents: otherRows.map((row) => toResident(row, now)),
  };
}

/** The SQL condition for the passes that removing the membership revokes. */
export function matchesActivePassesOf(
  membershipId: string,
  now: Date,
): SQL | undefined {
  return and(
    eq(guestPasses.membershipId, membershipId),
    hasPassStatus('active', now),
  );
}
