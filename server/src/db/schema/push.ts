import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions, users } from './accounts.js';
import { instantConfig } from './columns.js';

export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

export const pushDevices = pgTable(
  'push_devices',
  {
    /** The native APNs or FCM token. */
    expoToken: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The session that last registered the token; ending it removes the device. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: pushPlatform().notNull(),
    updatedAt: timestamp(instantConfig).notNull(),
  },
  (table) => [
    index('push_devices_user_index').on(table.userId),
    index('push_devices_session_index').on(table.sessionId),
  ],
);

/** A row is inserted with its user. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  ownOpens: boolean().notNull().default(true),
  guestEntries: boolean().notNull().default(true),
  allEvents: boolean().notNull().default(false),
});

/** The latest denial that was pushed for a pass or a gate. */
export const pushThrottles = pgTable('push_throttles', {
  /** A pass id or a gate id. */
  subjectId: uuid().primaryKey(),
  eventId: uuid().notNull(),
  notifiedAt: timestamp(instantConfig).notNull(),
});
