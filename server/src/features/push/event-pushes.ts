import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/prepared-query.js';
import {
  communities,
  gateEvents,
  gates,
  guestPasses,
  memberships,
  notificationPreferences,
  pushDevices,
  users,
} from '../../db/schema/index.js';
import { formatEventPush } from './messages.js';
import { preferenceColumns } from './preferences.js';
import { deviceColumns, getPushExpiry, type Push } from './push.js';
import { getMatchingPreference } from './recipients.js';

export interface EventPush extends Push {
  /** Set for a denial, which is limited per pass for its host and per gate for managers. */
  throttle?: { subjectId: string; eventId: string; at: Date };
}

// Returns one row per device of the event's actor and the community's managers.
// Role and status are literals so that the generic plan uses the partial index.
const getCandidatesQuery = definePreparedQuery((db) =>
  db
    .select({
      type: gateEvents.type,
      reason: gateEvents.reason,
      unit: gateEvents.unit,
      remainingUses: gateEvents.remainingUses,
      at: gateEvents.at,
      communityId: gateEvents.communityId,
      gateId: gateEvents.gateId,
      passId: gateEvents.passId,
      gateName: gates.name,
      timezone: communities.timezone,
      actorName: users.name,
      guestName: guestPasses.guestName,
      passDeletedAt: guestPasses.deletedAt,
      isActor: sql<boolean>`${memberships.id} is not distinct from ${gateEvents.membershipId}`,
      role: memberships.role,
      preferences: preferenceColumns,
      device: deviceColumns,
    })
    .from(gateEvents)
    .innerJoin(
      memberships,
      and(
        sql`${memberships.status} = 'active'`,
        or(
          eq(memberships.id, gateEvents.membershipId),
          and(
            eq(memberships.communityId, gateEvents.communityId),
            sql`${memberships.role} = 'manager'`,
          ),
        ),
      ),
    )
    .innerJoin(pushDevices, eq(pushDevices.userId, memberships.userId))
    .innerJoin(
      notificationPreferences,
      eq(notificationPreferences.userId, memberships.userId),
    )
    .innerJoin(gates, eq(gates.id, gateEvents.gateId))
    .innerJoin(communities, eq(communities.id, gateEvents.communityId))
    .leftJoin(users, eq(users.id, gateEvents.actorUserId))
    .leftJoin(guestPasses, eq(guestPasses.id, gateEvents.passId))
    .where(eq(gateEvents.id, sql.placeholder('eventId')))
    .prepare('list_push_candidates'),
);

export async function listEventPushes(
  db: Database,
  eventId: string,
): Promise<EventPush[]> {
  const rows = await getCandidatesQuery(db).execute({ eventId });

  return rows.flatMap(({ isActor, role, preferences, device, ...event }) => {
    const preference = getMatchingPreference(event, {
      isActor,
      role,
      preferences,
    });
    if (!preference) {
      return [];
    }
    const ownPassId = isActor && event.passId ? event.passId : undefined;
    const subjectId =
      preference === 'guestEntries' && ownPassId ? ownPassId : event.gateId;
    return {
      ...formatEventPush(event, isActor),
      source: { eventId },
      device,
      data: {
        notificationId: eventId,
        expiresAt: getPushExpiry(event.at),
        communityId: event.communityId,
        eventId,
        passId: event.passDeletedAt ? undefined : ownPassId,
      },
      throttle:
        event.type === 'denied_scan'
          ? { subjectId, eventId, at: event.at }
          : undefined,
    };
  });
}
