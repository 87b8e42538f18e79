import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { pushDevices, sessions } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { SessionCaller } from '../auth/sessions.js';
import type { DeviceRegistration } from './schemas.js';

/** Replaces the session's token, and reassigns the token from any other session. */
export async function registerPushDevice(
  { db, clock }: Context,
  { user, sessionId }: SessionCaller,
  { expoToken, platform }: DeviceRegistration,
): Promise<void> {
  const device = {
    userId: user.id,
    sessionId,
    platform,
    updatedAt: clock.getNow(),
  };

  await db.transaction(async (transaction) => {
    // The lock serializes this with a sign-out and with the session's other registrations.
    const [session] = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('update');
    if (!session) {
      throw new ApiError('unauthenticated', 'the session has ended');
    }
    await transaction
      .delete(pushDevices)
      .where(eq(pushDevices.sessionId, sessionId));
    await transaction
      .insert(pushDevices)
      .values({ expoToken, ...device })
      .onConflictDoUpdate({ target: pushDevices.expoToken, set: device });
  });
}

/** Keeps a token that the app registered again after `unregisteredAt`. */
export async function deleteUnregisteredDevice(
  db: Database,
  token: string,
  unregisteredAt: Date | undefined,
): Promise<void> {
  await db
    .delete(pushDevices)
    .where(
      and(
        eq(pushDevices.expoToken, token),
        unregisteredAt && lte(pushDevices.updatedAt, unregisteredAt),
      ),
    );
}
