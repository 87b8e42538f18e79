import { randomInt } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock.js';
import { signInCodes } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../http/rate-limit.js';
import { renderSignInCodeMail } from '../../mail/messages.js';
import { hashSecret } from '../../secrets.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const EMAIL_LIMIT: RateLimit = {
  name: 'sign-in codes for one email address',
  maxCount: 5,
  windowMs: HOUR_MS,
};
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'sign-in codes from one IP address',
  maxCount: 1_000,
  windowMs: HOUR_MS,
};

export async function requestSignInCode(
  { db, clock, logger, mailSender, settings }: Context,
  email: string,
  ipAddress = '',
): Promise<void> {
  await consumeRateLimit(db, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(db, EMAIL_LIMIT, email);

  const signInCode = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailSender.sendMail(
      renderSignInCodeMail({
        to: email,
        signInCode,
        publicUrl: settings.publicUrl,
      }),
    );
  } catch (error) {
    logger.error({ err: error }, 'sending a sign-in code failed');
    // An SMTP outage must not lock the address out for the rest of the window.
    await refundRateLimit(db, EMAIL_LIMIT, email);
    throw new ApiError(
      'mail_unavailable',
      'the SMTP server did not accept the sign-in code message',
    );
  }

  // Stored last, so that a failed resend leaves the earlier code valid.
  const values = {
    codeHash: hashSecret(signInCode),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.getNow(), CODE_LIFETIME_MS),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}
