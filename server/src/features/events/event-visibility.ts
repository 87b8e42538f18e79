import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  communities,
  gateEvents,
  memberships,
  type Membership,
} from '../../db/schema/index.js';
import type { ResponseOf } from '../../http/add-route.js';
import type { gateEventSchema } from './schemas.js';
import type { EventRow } from './select-events.js';

export type GateEventResponse = ResponseOf<typeof gateEventSchema>;

/** Values for one viewer, or columns to evaluate the rule for many viewers in one query. */
interface Viewer {
  id: string | Column;
  role: Membership['role'] | Column;
  residentsSeeAll: boolean | Column;
}

/** The rule for which events a member sees, shared by the list, the stream and the export. */
export function isEventVisible({ id, role, residentsSeeAll }: Viewer): SQL {
  return sql`(
    ${role} = 'manager'
    or ${gateEvents.membershipId} = ${id}
    or (${residentsSeeAll} and ${gateEvents.result} = 'opened')
  )`;
}

/** Returns the active members who may see the event. */
export function listEventViewers(
  db: Database,
  eventId: string,
): Promise<Pick<Membership, 'id' | 'role'>[]> {
  const { id, role } = memberships;
  return db
    .select({ id, role })
    .from(gateEvents)
    .innerJoin(communities, eq(communities.id, gateEvents.communityId))
    .innerJoin(memberships, eq(memberships.communityId, communities.id))
    .where(
      and(
        eq(gateEvents.id, eventId),
        eq(memberships.status, 'active'),
        isEventVisible({
          id,
          role,
          residentsSeeAll: communities.residentsSeeAll,
        }),
      ),
    );
}

/** Removes other people's names, units and ids from an event that a resident sees. */
export function redactEvent(
  event: EventRow,
  viewer: Pick<Membership, 'id' | 'role'>,
): GateEventResponse {
  const isOwn = event.membershipId === viewer.id;
  if (isOwn || viewer.role === 'manager') {
    // With the spread first, V8 allocates a hidden class per object, which
    // inflates the old generation during an export.
    return { isOwn, ...event };
  }
  return {
    ...event,
    isOwn,
    actorUserId: null,
    actorName: null,
    membershipId: null,
    unit: null,
    passId: null,
    guestName: null,
    remainingUses: null,
  };
}
