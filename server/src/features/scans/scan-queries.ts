import {
  and,
  eq,
  getTableColumns,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { definePreparedQuery } from '../../db/prepared-query.js';
import {
  communities,
  controllers,
  gateEvents,
  gates,
  guestPasses,
  memberships,
} from '../../db/schema/index.js';

const { placeholder } = sql;

/** The member fields that a scan's decision and event need. */
export const scannedMemberColumns = {
  id: memberships.id,
  userId: memberships.userId,
  unit: memberships.unit,
  status: memberships.status,
};

/** Reads the controller, its gate, the guest pass and host, and an earlier event with the same scanId. */
export const getScanStateQuery = definePreparedQuery((db) =>
  db
    .select({
      controllerId: controllers.id,
      gate: { id: gates.id, openSeconds: gates.openSeconds },
      community: { id: communities.id, timezone: communities.timezone },
      pass: {
        id: guestPasses.id,
        status: guestPasses.status,
        startsAt: guestPasses.startsAt,
        expiresAt: guestPasses.expiresAt,
        schedule: guestPasses.schedule,
        revision: guestPasses.revision,
      },
      host: scannedMemberColumns,
      earlierEvent: { id: gateEvents.id, reason: gateEvents.reason },
    })
    .from(controllers)
    .leftJoin(gates, eq(gates.id, controllers.gateId))
    .leftJoin(communities, eq(communities.id, gates.communityId))
    .leftJoin(
      guestPasses,
      and(
        eq(guestPasses.token, placeholder('token')),
        eq(guestPasses.communityId, gates.communityId),
      ),
    )
    .leftJoin(memberships, eq(memberships.id, guestPasses.membershipId))
    .leftJoin(
      gateEvents,
      and(
        eq(gateEvents.controllerId, controllers.id),
        eq(gateEvents.idempotencyKey, placeholder('scanId')),
      ),
    )
    .where(eq(controllers.secretHash, placeholder('secretHash')))
    .prepare('select_scan_state'),
);

type EventColumnName = keyof typeof gateEvents.$inferSelect;

/** One placeholder per event column, named after the column and in table order. */
const eventPlaceholders = Object.fromEntries(
  Object.keys(getTableColumns(gateEvents)).map((name) => [
    name,
    sql`${placeholder(name)}`.as(name),
  ]),
) as Record<EventColumnName, SQL.Aliased>;

/** Counts one use and inserts its event. Inserts nothing when the pass changed since it was read. */
export const getGuestEntryQuery = definePreparedQuery((db) => {
  const usedPass = db.$with('used_pass').as(
    db
      .update(guestPasses)
      .set({
        usedCount: sql`${guestPasses.usedCount} + 1`,
        status: sql`case when ${guestPasses.usedCount} + 1 = ${guestPasses.maxUses} then 'exhausted' else ${guestPasses.status} end`,
      })
      // The WHERE clause repeats the limit check so that concurrent scans cannot exceed maxUses.
      .where(
        and(
          eq(guestPasses.id, placeholder('passId')),
          eq(guestPasses.revision, placeholder('revision')),
          eq(guestPasses.status, 'active'),
          or(
            isNull(guestPasses.maxUses),
            lt(guestPasses.usedCount, guestPasses.maxUses),
          ),
        ),
      )
      .returning({
        remainingUses:
          sql`${guestPasses.maxUses} - ${guestPasses.usedCount}`.as(
            'remaining_uses',
          ),
      }),
  );
  return db
    .with(usedPass)
    .insert(gateEvents)
    .select(
      db
        .select({ ...eventPlaceholders, remainingUses: usedPass.remainingUses })
        .from(usedPass),
    )
    .prepare('insert_guest_entry');
});

/** Inserts the event of a scan that counts no use. */
export const getScanEventQuery = definePreparedQuery((db) =>
  db
    .insert(gateEvents)
    .select(db.select(eventPlaceholders).from(sql`(select) as single_row`))
    .prepare('insert_scan_event'),
);
