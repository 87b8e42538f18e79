import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { instantConfig } from './columns.js';
import { communities, memberships } from './communities.js';

export const gates = pgTable(
  'gates',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    openSeconds: integer().notNull().default(5),
    createdAt: timestamp(instantConfig).notNull(),
    deletedAt: timestamp(instantConfig),
  },
  (table) => [
    index('gates_community_index').on(table.communityId),
    check(
      'gates_open_seconds_range',
      sql`${table.openSeconds} between 3 and 60`,
    ),
  ],
);
export type Gate = typeof gates.$inferSelect;

export const controllers = pgTable(
  'controllers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null while the controller is unpaired. */
    gateId: uuid()
      .unique('controllers_gate_id_unique')
      .references(() => gates.id, { onDelete: 'set null' }),
    pairingCode: text().unique('controllers_pairing_code_unique'),
    pairingCodeExpiresAt: timestamp(instantConfig),
    secretHash: text().notNull().unique('controllers_secret_hash_unique'),
    /** Identifies the current WebSocket connection; null when there is none. */
    connectionId: uuid(),
    lastSeenAt: timestamp(instantConfig),
    /** Set while managers have an unresolved offline alert for the controller. */
    offlineAlertedAt: timestamp(instantConfig),
    firmwareVersion: text(),
    createdAt: timestamp(instantConfig).notNull(),
  },
  (table) => [
    check(
      'controllers_paired_has_no_code',
      sql`${table.gateId} is null or ${table.pairingCode} is null`,
    ),
  ],
);
export type Controller = typeof controllers.$inferSelect;

export const openCommandState = pgEnum('open_command_state', [
  'pending',
  'acked',
  'failed',
  'timed_out',
]);

export const openCommands = pgTable(
  'open_commands',
  {
    id: uuid().primaryKey().defaultRandom(),
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    state: openCommandState().notNull().default('pending'),
    createdAt: timestamp(instantConfig).notNull(),
    ackAt: timestamp(instantConfig),
    /** Identifies the accepted acknowledgement, so that its retry is accepted too. */
    acknowledgementId: uuid(),
  },
  (table) => [
    index('open_commands_user_index').on(table.userId, table.createdAt),
    index('open_commands_pending_index')
      .on(table.createdAt)
      .where(sql`${table.state} = 'pending'`),
  ],
);
