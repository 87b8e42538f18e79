import type { Schemas } from '../../api';

export type GuestPass = Schemas['GuestPass'];
export type WeeklySchedule = NonNullable<GuestPass['schedule']>;

/** The server's status, with `active` split by what a scan would do now. */
export type PassState = GuestPass['status'] | 'upcoming' | 'paused';

export function isPastExpiry(pass: GuestPass, now: Date): boolean {
  return now >= new Date(pass.expiresAt);
}

/** Compares `expiresAt` with `now`, since a cached pass can expire while it is shown. */
export function getPassState(pass: GuestPass, now: Date): PassState {
  if (pass.status !== 'active') {
    return pass.status;
  }
  if (isPastExpiry(pass, now)) {
    return 'expired';
  }
  if (pass.isHostSuspended) {
    return 'paused';
  }
  return now < new Date(pass.startsAt) ? 'upcoming' : 'active';
}

export function isEndedState(
  state: PassState,
): state is 'expired' | 'exhausted' | 'revoked' {
  return state === 'expired' || state === 'exhausted' || state === 'revoked';
}

export function isScannableState(
  state: PassState,
): state is 'active' | 'upcoming' {
  return state === 'active' || state === 'upcoming';
}
