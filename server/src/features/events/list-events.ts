import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { gateEvents } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { requireRecord } from '../../http/api-error.js';
import {
  createPage,
  isBeforeCursor,
  type Page,
} from '../../http/pagination.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import {
  isEventVisible,
  redactEvent,
  type GateEventResponse,
} from './event-visibility.js';
import type { eventFiltersSchema, listEventsQuerySchema } from './schemas.js';
import { selectEvents } from './select-events.js';

export async function listEvents(
  { db }: Context,
  membership: ActiveMembership,
  { cursor, limit, ...filters }: z.output<typeof listEventsQuerySchema>,
): Promise<Page<GateEventResponse>> {
  const condition = and(
    matchesFilters(membership, filters),
    isBeforeCursor(gateEvents.at, gateEvents.id, cursor),
  );
  const rows = await selectEvents(db, condition, limit + 1);
  return createPage(
    rows.map((row) => redactEvent(row, membership)),
    limit,
    (event) => [event.at, event.id],
  );
}

export async function getEvent(
  { db }: Context,
  membership: ActiveMembership,
  eventId: string,
): Promise<GateEventResponse> {
  const [row] = await selectEvents(
    db,
    and(matchesFilters(membership, {}), eq(gateEvents.id, eventId)),
    1,
  );
  return redactEvent(requireRecord(row, `event ${eventId}`), membership);
}

function matchesFilters(
  { id, role, community }: ActiveMembership,
  {
    fromDate,
    toDate,
    gateId,
    type,
    passId,
    membershipId,
  }: z.output<typeof eventFiltersSchema>,
): SQL | undefined {
  // Filtering redacted events by person or pass would reveal whose they are.
  const isFilteredByPerson = Boolean(passId ?? membershipId);
  // Other people's events of these types are never visible. Without that branch of
  // the condition, the query reads the member's events instead of all of the type.
  const isNeverOpened = type === 'denied_scan' || type === 'command_failed';
  const residentsSeeAll =
    community.residentsSeeAll && !isFilteredByPerson && !isNeverOpened;
  const zone = community.timezone;
  return and(
    eq(gateEvents.communityId, community.id),
    isEventVisible({ id, role, residentsSeeAll }),
    fromDate
      ? gte(gateEvents.at, DateTime.fromISO(fromDate, { zone }).toJSDate())
      : undefined,
    toDate
      ? lte(
          gateEvents.at,
          DateTime.fromISO(toDate, { zone }).endOf('day').toJSDate(),
        )
      : undefined,
    gateId ? eq(gateEvents.gateId, gateId) : undefined,
    type ? eq(gateEvents.type, type) : undefined,
    passId ? eq(gateEvents.passId, passId) : undefined,
    membershipId ? eq(gateEvents.membershipId, membershipId) : undefined,
  );
}
