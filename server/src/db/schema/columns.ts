import type { PgTimestampConfig } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through Date. */
export const instantConfig = {
  withTimezone: true,
  precision: 3,
} as const satisfies PgTimestampConfig;
