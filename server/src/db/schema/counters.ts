import {
  bigint,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

/** The table layout that rate-limiter-flexible requires, in its column order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const usageCounters = pgTable(
  'usage_counters',
  {
    day: date().notNull(),
    eventName: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.eventName] })],
);
