import { DateTime } from 'luxon';
import type {
  GuestPass,
  Membership,
  WeeklySchedule,
} from '../../db/schema/index.js';
import { getPassStatus } from '../passes/pass-rules.js';
import type { DenialReason } from './schemas.js';

/** Returns the first reason that denies the pass at `now`, or null when it is valid. */
export function getDenialReason(
  pass: Pick<GuestPass, 'status' | 'startsAt' | 'expiresAt' | 'schedule'>,
  hostStatus: Membership['status'],
  timezone: string,
  now: Date,
): Exclude<DenialReason, 'unknown'> | null {
  const status = getPassStatus(pass, now);
  if (
    status === 'revoked' ||
    (status === 'active' && hostStatus === 'removed')
  ) {
    return 'revoked';
  }
  if (hostStatus === 'suspended') {
    return 'suspended';
  }
  if (status !== 'active') {
    return status;
  }
  if (now < pass.startsAt) {
    return 'not_started';
  }
  if (pass.schedule && !isWithinSchedule(pass.schedule, timezone, now)) {
    return 'outside_schedule';
  }
  return null;
}

function isWithinSchedule(
  { weekdays, startTime, endTime }: WeeklySchedule,
  timezone: string,
  now: Date,
): boolean {
  const localNow = DateTime.fromJSDate(now, { zone: timezone });
  // Zero-padded HH:mm strings sort in time order.
  const time = localNow.toFormat('HH:mm');
  const hasStartedToday =
    weekdays.includes(localNow.weekday) && time >= startTime;
  if (startTime < endTime) {
    return hasStartedToday && time < endTime;
  }
  // The period runs past midnight and belongs to the day on which it starts.
  const previousWeekday = localNow.weekday === 1 ? 7 : localNow.weekday - 1;
  return (
    hasStartedToday || (weekdays.includes(previousWeekday) && time < endTime)
  );
}
