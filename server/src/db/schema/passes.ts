import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { instantConfig } from './columns.js';
import { communities, memberships } from './communities.js';

export interface WeeklySchedule {
  /** ISO weekday numbers; Monday is 1. */
  weekdays: number[];
  /** HH:mm in the community's time zone, inclusive. */
  startTime: string;
  /** HH:mm in the community's time zone, exclusive. */
  endTime: string;
}

export const passStatus = pgEnum('pass_status', [
  'active',
  'expired',
  'exhausted',
  'revoked',
]);

export const guestPasses = pgTable(
  'guest_passes',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    guestName: text().notNull(),
    note: text(),
    startsAt: timestamp(instantConfig).notNull(),
    expiresAt: timestamp(instantConfig).notNull(),
    /** Null means unlimited. */
    maxUses: integer(),
    usedCount: integer().notNull().default(0),
    schedule: jsonb().$type<WeeklySchedule>(),
    token: text().notNull().unique(),
    /** Can lag behind expiresAt until the next sweep; read it with getPassStatus. */
    status: passStatus().notNull().default('active'),
    /** Incremented by each edit, so that a concurrent scan detects the edit. */
    revision: integer().notNull().default(0),
    revokedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    revokedAt: timestamp(instantConfig),
    createdAt: timestamp(instantConfig).notNull(),
    deletedAt: timestamp(instantConfig),
  },
  (table) => [
    index('guest_passes_membership_index').on(
      table.membershipId,
      table.createdAt,
      table.id,
    ),
    index('guest_passes_community_index').on(
      table.communityId,
      table.createdAt,
      table.id,
    ),
    index('guest_passes_status_index').on(
      table.communityId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('guest_passes_guest_name_index').using(
      'gin',
      table.guestName.op('gin_trgm_ops'),
    ),
    index('guest_passes_creator_index').on(table.createdBy),
    index('guest_passes_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'active'`),
    check(
      'guest_passes_guest_name_length',
      sql`char_length(${table.guestName}) between 1 and 60`,
    ),
    check(
      'guest_passes_window',
      sql`${table.expiresAt} > ${table.startsAt} and ${table.expiresAt} - ${table.startsAt} <= interval '720 hours'`,
    ),
    check(
      'guest_passes_max_uses_range',
      sql`${table.maxUses} between 1 and 50`,
    ),
    check(
      'guest_passes_used_count_range',
      sql`${table.usedCount} >= 0 and ${table.usedCount} <= ${table.maxUses}`,
    ),
    check('guest_passes_token_length', sql`char_length(${table.token}) = 32`),
  ],
);
export type GuestPass = typeof guestPasses.$inferSelect;

export const walletPlatform = pgEnum('wallet_platform', [
  'apple',
  'google',
  'none',
]);

export const residentPasses = pgTable('resident_passes', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  /** The TOTP key, base64. */
  secret: text().notNull(),
  /** Upper-case base32, since scans ignore letter case. */
  walletSerial: text().unique('resident_passes_wallet_serial_unique'),
  walletPlatform: walletPlatform().notNull().default('none'),
  downloadTokenHash: text().unique(
    'resident_passes_download_token_hash_unique',
  ),
  downloadExpiresAt: timestamp(instantConfig),
});
