import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantConfig } from './columns.js';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Null until the user enters a name after the first sign-in. */
    name: text(),
    phone: text(),
    createdAt: timestamp(instantConfig).notNull(),
  },
  (table) => [
    check(
      'users_email_lower_case',
      sql`${table.email} = lower(${table.email})`,
    ),
  ],
);
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: timestamp(instantConfig).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(instantConfig).notNull(),
});

/** One-time codes of the hosted sign-in page, each bound to a PKCE challenge. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeChallenge: text().notNull(),
  expiresAt: timestamp(instantConfig).notNull(),
});

/** Users who had a membership in a community that has since been deleted. */
export const formerMembers = pgTable('former_members', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
});
