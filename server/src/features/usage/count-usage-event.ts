import { sql } from 'drizzle-orm';
import { usageCounters } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';

export const USAGE_EVENT_NAMES = [
  'app_opened',
  'gate_open_tapped',
  'pass_created',
  'pass_shared',
  'pass_revoked',
  'wallet_pass_added',
  'roster_imported',
  'activity_exported',
] as const;

/** Increments the counter of `eventName` for the current UTC day. */
export async function countUsageEvent(
  { db, clock }: Context,
  eventName: (typeof USAGE_EVENT_NAMES)[number],
): Promise<void> {
  const day = clock.getNow().toISOString().slice(0, 'YYYY-MM-DD'.length);
  await db
    .insert(usageCounters)
    .values({ day, eventName, count: 1 })
    .onConflictDoUpdate({
      target: [usageCounters.day, usageCounters.eventName],
      set: { count: sql`${usageCounters.count} + 1` },
    });
}
