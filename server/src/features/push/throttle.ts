import { eq, lt, lte, or } from 'drizzle-orm';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { pushThrottles } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { EventPush } from './event-pushes.js';

const THROTTLE_INTERVAL_MS = MINUTE_MS;
const THROTTLE_RETENTION_MS = HOUR_MS;

/** Drops each push whose pass or gate had a denial pushed within the last minute. */
export async function dropThrottledPushes(
  db: Database,
  pushes: EventPush[],
): Promise<EventPush[]> {
  const isAllowedBySubjectId = new Map<string, boolean>();
  for (const { throttle } of pushes) {
    if (throttle && !isAllowedBySubjectId.has(throttle.subjectId)) {
      isAllowedBySubjectId.set(
        throttle.subjectId,
        await acquireThrottle(db, throttle),
      );
    }
  }
  return pushes.filter(
    ({ throttle }) => !throttle || isAllowedBySubjectId.get(throttle.subjectId),
  );
}

export async function deleteOldThrottles({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.getNow(), -THROTTLE_RETENTION_MS);
  await db.delete(pushThrottles).where(lt(pushThrottles.notifiedAt, cutoff));
}

async function acquireThrottle(
  db: Database,
  { subjectId, eventId, at }: NonNullable<EventPush['throttle']>,
): Promise<boolean> {
  const rows = await db
    .insert(pushThrottles)
    .values({ subjectId, eventId, notifiedAt: at })
    .onConflictDoUpdate({
      target: pushThrottles.subjectId,
      set: { eventId, notifiedAt: at },
      setWhere: or(
        lte(
          pushThrottles.notifiedAt,
          addMilliseconds(at, -THROTTLE_INTERVAL_MS),
        ),
        // A job that runs again must not be throttled by its own first run.
        eq(pushThrottles.eventId, eventId),
      ),
    })
    .returning({ subjectId: pushThrottles.subjectId });
  return rows.length > 0;
}
