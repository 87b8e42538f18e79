import { and, eq, gt, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.js';
import { definePreparedQuery } from '../../db/prepared-query.js';
import { sessions, users, type User } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import type { ResponseOf } from '../../http/add-route.js';
import { ApiError } from '../../http/api-error.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import type { sessionSchema } from './schemas.js';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** A session's expiry is extended at most this often, so most requests write nothing. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export interface SessionCaller {
  user: User;
  sessionId: string;
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({
      user: users,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_session'),
);

export async function createSession(
  { db, clock }: Context,
  user: User,
): Promise<ResponseOf<typeof sessionSchema>> {
  const sessionToken = generateSecret();
  await db.insert(sessions).values({
    userId: user.id,
    tokenHash: hashSecret(sessionToken),
    expiresAt: addMilliseconds(clock.getNow(), SESSION_LIFETIME_MS),
  });
  return { sessionToken, user };
}

export async function authenticateSession(
  { db, clock }: Context,
  tokenHash: string,
): Promise<SessionCaller> {
  const now = clock.getNow();
  const [session] = await getSessionQuery(db).execute({ tokenHash, now });
  if (!session) {
    throw new ApiError(
      'unauthenticated',
      'the session token is unknown or expired',
    );
  }
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await db
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.id, session.sessionId));
  }
  return { user: session.user, sessionId: session.sessionId };
}

export async function endSession(
  { db }: Context,
  sessionId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
