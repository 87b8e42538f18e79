import { and, eq, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import { memberships, type Membership } from '../../db/schema/index.js';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

/** An invite whose invitedAt is at or before the returned time has expired. */
export function getInviteCutoff(now: Date): Date {
  return addMilliseconds(now, -INVITE_LIFETIME_MS);
}

export function getInviteExpiry(invitedAt: Date): Date {
  return addMilliseconds(invitedAt, INVITE_LIFETIME_MS);
}

export function isInviteExpired(
  { status, invitedAt }: Membership,
  now: Date,
): boolean {
  return status === 'invited' && invitedAt <= getInviteCutoff(now);
}

/** The SQL condition that matches the memberships for which isInviteExpired is true. */
export function matchesExpiredInvite(now: Date): SQL | undefined {
  return and(
    eq(memberships.status, 'invited'),
    lte(memberships.invitedAt, getInviteCutoff(now)),
  );
}
