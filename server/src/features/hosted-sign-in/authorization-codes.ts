import { hash } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import { authorizationCodes, users, type User } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { generateSecret, hashSecret } from '../../secrets.js';

const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;

export async function issueAuthorizationCode(
  { db, clock }: Context,
  user: User,
  codeChallenge: string,
): Promise<string> {
  const authorizationCode = generateSecret();
  await db.insert(authorizationCodes).values({
    codeHash: hashSecret(authorizationCode),
    userId: user.id,
    codeChallenge,
    expiresAt: addMilliseconds(clock.getNow(), AUTHORIZATION_CODE_LIFETIME_MS),
  });
  return authorizationCode;
}

/** Deletes the code and returns its user, if `codeVerifier` matches the S256 challenge. */
export async function consumeAuthorizationCode(
  { db, clock }: Context,
  authorizationCode: string,
  codeVerifier: string,
): Promise<User> {
  const [grant] = await db
    .delete(authorizationCodes)
    .where(
      and(
        eq(authorizationCodes.codeHash, hashSecret(authorizationCode)),
        eq(
          authorizationCodes.codeChallenge,
          hash('sha256', codeVerifier, 'base64url'),
        ),
        gt(authorizationCodes.expiresAt, clock.getNow()),
      ),
    )
    .returning();
  const [user] = grant
    ? await db.select().from(users).where(eq(users.id, grant.userId))
    : [];
  if (!user) {
    throw new ApiError(
      'invalid_code',
      'authorizationCode is unknown, expired or already used, or codeVerifier does not match it',
    );
  }
  return user;
}
