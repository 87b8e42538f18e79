import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { instantConfig } from './columns.js';
import { communities, memberships } from './communities.js';
import { controllers, gates } from './gates.js';
import { guestPasses } from './passes.js';

export const eventType = pgEnum('event_type', [
  'app_open',
  'resident_scan',
  'guest_scan',
  'denied_scan',
  'manual',
  'command_failed',
]);
export const eventResult = pgEnum('event_result', [
  'opened',
  'denied',
  'failed',
]);

export const EVENT_IDEMPOTENCY_INDEX = 'gate_events_idempotency_unique';

/** An AFTER INSERT trigger notifies the event streams and enqueues the push job. */
export const gateEvents = pgTable(
  'gate_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    type: eventType().notNull(),
    result: eventResult().notNull(),
    /** A denial reason, or for command_failed `timed_out` or the controller's reason. */
    reason: text(),
    /** The resident who opened or scanned; for a guest pass, its host. */
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    membershipId: uuid().references(() => memberships.id, {
      onDelete: 'set null',
    }),
    /** The membership's unit at the time of the event. */
    unit: text(),
    passId: uuid().references(() => guestPasses.id, { onDelete: 'set null' }),
    /** For guest_scan on a limited pass, the uses left after this one. */
    remainingUses: integer(),
    controllerId: uuid().references(() => controllers.id, {
      onDelete: 'set null',
    }),
    /** The controller's scanId or event id. */
    idempotencyKey: text(),
    at: timestamp(instantConfig).notNull(),
  },
  // Indexes are ascending: a backward scan serves ORDER BY ... DESC, whereas
  // Drizzle's descending index is NULLS LAST and does not match that order.
  (table) => [
    uniqueIndex(EVENT_IDEMPOTENCY_INDEX).on(
      table.controllerId,
      table.idempotencyKey,
    ),
    index('gate_events_community_index').on(
      table.communityId,
      table.at,
      table.id,
    ),
    index('gate_events_type_index').on(
      table.communityId,
      table.type,
      table.at,
      table.id,
    ),
    index('gate_events_gate_index').on(table.gateId, table.at, table.id),
    index('gate_events_membership_index').on(
      table.membershipId,
      table.at,
      table.id,
    ),
    index('gate_events_pass_index').on(table.passId, table.at, table.id),
    index('gate_events_actor_index').on(table.actorUserId),
    check(
      'gate_events_result_matches_type',
      sql`(${table.type} = 'denied_scan') = (${table.result} = 'denied') and (${table.type} = 'command_failed') = (${table.result} = 'failed')`,
    ),
  ],
);
export type GateEvent = typeof gateEvents.$inferSelect;
