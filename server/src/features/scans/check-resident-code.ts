import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/prepared-query.js';
import {
  memberships,
  residentPasses,
  type Membership,
} from '../../db/schema/index.js';
import type { ResidentCode } from './qr-payload.js';
import { scannedMemberColumns } from './scan-queries.js';
import type { DenialReason } from './schemas.js';

export interface ScanDecision {
  /** Null when the gate opens. */
  reason: DenialReason | null;
  /** The resident who scanned, or the host of the guest pass. */
  member?: Pick<Membership, 'id' | 'userId' | 'unit'>;
}

const getResidentPassQuery = definePreparedQuery((db) =>
  db
    .select({ secret: residentPasses.secret, member: scannedMemberColumns })
    .from(residentPasses)
    .innerJoin(memberships, eq(memberships.id, residentPasses.membershipId))
    .where(
      and(
        or(
          eq(residentPasses.membershipId, sql.placeholder('membershipId')),
          eq(residentPasses.walletSerial, sql.placeholder('walletSerial')),
        ),
        eq(memberships.communityId, sql.placeholder('communityId')),
        inArray(memberships.status, ['active', 'suspended']),
      ),
    )
    .prepare('select_resident_pass'),
);

export async function checkResidentCode(
  db: Database,
  communityId: string,
  code: ResidentCode,
  now: Date,
): Promise<ScanDecision> {
  const [residentPass] = await getResidentPassQuery(db).execute({
    membershipId: null,
    walletSerial: null,
    ...code,
    communityId,
  });
  if (!residentPass) {
    return { reason: 'unknown' };
  }
  const { member, secret } = residentPass;
  if (member.status === 'suspended') {
    return { reason: 'suspended', member };
  }
  if (code.kind === 'resident' && !isTotpValid(code.totp, secret, now)) {
    return { reason: 'expired', member };
  }
  return { reason: null, member };
}

/** RFC 6238 with SHA-1, 6 digits and a 30 s step, accepting one step either side. */
function isTotpValid(totp: string, base64Secret: string, now: Date): boolean {
  const secret = Secret.fromHex(
    Buffer.from(base64Secret, 'base64').toString('hex'),
  );
  return (
    TOTP.validate({
      token: totp,
      secret,
      timestamp: now.getTime(),
      window: 1,
    }) !== null
  );
}
