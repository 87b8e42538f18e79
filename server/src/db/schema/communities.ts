import { sql } from 'drizzle-orm';
import {
  boolean,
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

export const communities = pgTable(
  'communities',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    timezone: text().notNull(),
    defaultPassHours: integer().notNull().default(24),
    maxPassUses: integer().notNull().default(50),
    residentsSeeAll: boolean().notNull().default(false),
    createdAt: timestamp(instantConfig).notNull(),
  },
  (table) => [
    check(
      'communities_default_pass_hours_range',
      sql`${table.defaultPassHours} between 1 and 720`,
    ),
    check(
      'communities_max_pass_uses_range',
      sql`${table.maxPassUses} between 1 and 50`,
    ),
  ],
);
export type Community = typeof communities.$inferSelect;

export const membershipRole = pgEnum('membership_role', [
  'resident',
  'manager',
]);
export const membershipStatus = pgEnum('membership_status', [
  'invited',
  'active',
  'suspended',
  'removed',
]);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    /** Null until the invite is accepted. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** The name that the manager entered on the invite. */
    invitedName: text(),
    /** The user's name, else invitedName, else email, in lower case. Triggers maintain it. */
    sortName: text().notNull().default(''),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    unit: text().notNull(),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    invitedAt: timestamp(instantConfig).notNull(),
    joinedAt: timestamp(instantConfig),
  },
  (table) => [
    uniqueIndex('memberships_current_email_unique')
      .on(table.communityId, table.email)
      .where(sql`${table.status} <> 'removed'`),
    index('memberships_community_index').on(
      table.communityId,
      table.sortName,
      table.id,
    ),
    index('memberships_status_index').on(
      table.communityId,
      table.status,
      table.sortName,
      table.id,
    ),
    index('memberships_search_index').using(
      'gin',
      table.sortName.op('gin_trgm_ops'),
      table.email.op('gin_trgm_ops'),
      table.unit.op('gin_trgm_ops'),
    ),
    index('memberships_manager_index')
      .on(table.communityId)
      .where(sql`${table.role} = 'manager' and ${table.status} = 'active'`),
    index('memberships_user_index').on(table.userId),
    index('memberships_email_index').on(table.email),
    check(
      'memberships_email_lower_case',
      sql`${table.email} = lower(${table.email})`,
    ),
    check(
      'memberships_joined_has_user',
      sql`${table.status} in ('invited', 'removed') or ${table.userId} is not null`,
    ),
  ],
);
export type Membership = typeof memberships.$inferSelect;
