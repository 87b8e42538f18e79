import { and, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../clock.js';
import type { Queryable } from '../db/database.js';
import {
  authorizationCodes,
  controllers,
  guestPasses,
  openCommands,
  rateLimits,
  sessions,
  signInCodes,
} from '../db/schema/index.js';
import type { Context } from '../dependencies.js';
import { timeOutAbandonedCommands } from '../features/gates/settle-command.js';
import { unlockAbandonedJobs, type TaskDefinition } from './jobs.js';

const UNPAIRED_CONTROLLER_RETENTION_MS = 30 * DAY_MS;
/** Longer than the window of the open rate limit, which counts commands. */
const COMMAND_RETENTION_MS = DAY_MS;
/** Longer than any job runs, and shorter than a push's lifetime. */
const JOB_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

export const sweepTask: TaskDefinition = {
  name: 'sweep',
  cronPattern: '* * * * *',
  run: runSweep,
};

export async function runSweep(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock.getNow();

  await timeOutAbandonedCommands(context);
  await unlockAbandonedJobs(db, addMilliseconds(now, -JOB_LOCK_TIMEOUT_MS));
  await expireGuestPasses(db, now);

  await db
    .delete(openCommands)
    .where(
      lt(openCommands.createdAt, addMilliseconds(now, -COMMAND_RETENTION_MS)),
    );
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db
    .delete(authorizationCodes)
    .where(lte(authorizationCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await db
    .delete(controllers)
    .where(
      and(
        isNull(controllers.gateId),
        lt(
          sql`coalesce(${controllers.lastSeenAt}, ${controllers.createdAt})`,
          addMilliseconds(now, -UNPAIRED_CONTROLLER_RETENTION_MS),
        ),
      ),
    );
}

/** Skips locked passes: waiting could deadlock with a deletion that locks them in another order. */
async function expireGuestPasses(db: Queryable, now: Date): Promise<void> {
  const expiredPassIds = db
    .select({ id: guestPasses.id })
    .from(guestPasses)
    .where(
      and(eq(guestPasses.status, 'active'), lte(guestPasses.expiresAt, now)),
    )
    .for('no key update', { skipLocked: true });
  await db
    .update(guestPasses)
    .set({ status: 'expired' })
    .where(inArray(guestPasses.id, expiredPassIds));
}
