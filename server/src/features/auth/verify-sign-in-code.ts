import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '../../clock.js';
import { getOnlyRow } from '../../db/rows.js';
import {
  notificationPreferences,
  signInCodes,
  users,
  type User,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rate-limit.js';
import { hashSecret } from '../../secrets.js';
import { joinFirstInvites } from '../users/join-first-invites.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrong sign-in codes',
  maxCount: 10,
  windowMs: DAY_MS,
};

/** Consumes the code and returns its user, who is created on a first sign-in. */
export async function verifySignInCode(
  context: Context,
  email: string,
  signInCode: string,
): Promise<User> {
  await consumeSignInCode(context, email, signInCode);
  const user = await upsertUser(context, email);
  await joinFirstInvites(context, user);
  return user;
}

export async function consumeSignInCode(
  { db, clock }: Context,
  email: string,
  signInCode: string,
): Promise<void> {
  // Both limits count an attempt before the comparison, so that concurrent
  // guesses cannot exceed them.
  const attempts = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, clock.getNow()),
      ),
    );
  if (attempts.rowCount === 0) {
    throw createInvalidCodeError();
  }
  await consumeRateLimit(db, WRONG_CODE_LIMIT, email);

  const matches = await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, hashSecret(signInCode)),
      ),
    );
  if (matches.rowCount === 0) {
    throw createInvalidCodeError();
  }
  await refundRateLimit(db, WRONG_CODE_LIMIT, email);
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_code',
    'signInCode is wrong, expired or already used',
  );
}

function upsertUser({ db, clock }: Context, email: string): Promise<User> {
  return db.transaction(async (transaction) => {
    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email, createdAt: clock.getNow() })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning(),
    );
    await transaction
      .insert(notificationPreferences)
      .values({ userId: user.id })
      .onConflictDoNothing();
    return user;
  });
}
