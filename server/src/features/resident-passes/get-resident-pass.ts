import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { residentPasses } from '../../db/schema/index.js';
import { requireRecord } from '../../http/api-error.js';
import type { ResidentPass } from './schemas.js';

/** The key length that RFC 4226 recommends for HMAC-SHA1. */
const TOTP_SECRET_BYTES = 20;

export async function createResidentPassIfMissing(
  db: Queryable,
  membershipId: string,
): Promise<void> {
  const secret = randomBytes(TOTP_SECRET_BYTES).toString('base64');
  await db
    .insert(residentPasses)
    .values({ membershipId, secret })
    .onConflictDoNothing();
}

/** Creates the pass on its first read. */
export async function getResidentPass(
  db: Queryable,
  membershipId: string,
): Promise<ResidentPass> {
  await createResidentPassIfMissing(db, membershipId);
  const [pass] = await db
    .select({
      membershipId: residentPasses.membershipId,
      secret: residentPasses.secret,
      walletPlatform: residentPasses.walletPlatform,
    })
    .from(residentPasses)
    .where(eq(residentPasses.membershipId, membershipId));
  return requireRecord(pass, `the resident pass of membership ${membershipId}`);
}
