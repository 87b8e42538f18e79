import { addMilliseconds, DAY_MS } from '../../clock.js';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

/** An invite whose invitedAt is at or before the returned time has expired. */
export function getInviteCutoff(now: Date): Date {
  return addMilliseconds(now, -INVITE_LIFETIME_MS);
}
