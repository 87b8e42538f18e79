import { i18n } from '../../i18n';
import {
  formatDate,
  formatRelativeDay,
  formatTime,
  formatWeekday,
  getDayOffset,
} from '../../time';
import { formatUnit } from '../community-switcher/format-membership';
import { getPassState, type GuestPass, isPastExpiry } from './pass-state';
import { formatWeekdays } from './schedule';

const MS_PER_MINUTE = 60_000;
const DAYS_PER_WEEK = 7;
const EXPIRY_WARNING_MINUTES = 60;

function getRemainingMinutes(pass: GuestPass, now: Date): number {
  return Math.ceil(
    (Date.parse(pass.expiresAt) - now.getTime()) / MS_PER_MINUTE,
  );
}

export function isExpiringSoon(pass: GuestPass, now: Date): boolean {
  return (
    getPassState(pass, now) === 'active' &&
    getRemainingMinutes(pass, now) < EXPIRY_WARNING_MINUTES
  );
}

/** For use inside a sentence: "today, 6:00 PM" or "Feb 9". */
function formatNearbyTime(
  instant: string,
  timeZone: string,
  now: Date,
): string {
  if (Math.abs(getDayOffset(instant, timeZone, now)) > 1) {
    return formatDate(instant, timeZone);
  }
  return i18n.t('time.dayAndTime', {
    day: formatRelativeDay(instant, timeZone, now).toLowerCase(),
    time: formatTime(instant, timeZone),
  });
}

/** "Expires Feb 9" or "Expired Jan 8" */
function formatExpiryDate(
  pass: GuestPass,
  timeZone: string,
  now: Date,
): string {
  return i18n.t(
    isPastExpiry(pass, now) ? 'passes:row.expired' : 'passes:row.expires',
    { time: formatDate(pass.expiresAt, timeZone) },
  );
}

/** "Tomorrow", "Sat" within a week, otherwise "Jan 22". */
function formatStartDay(startsAt: string, timeZone: string, now: Date): string {
  const dayOffset = getDayOffset(startsAt, timeZone, now);
  if (dayOffset <= 1) {
    return formatRelativeDay(startsAt, timeZone, now);
  }
  return dayOffset < DAYS_PER_WEEK
    ? formatWeekday(startsAt, timeZone)
    : formatDate(startsAt, timeZone);
}

function formatUpcomingWindow(
  { startsAt, expiresAt }: GuestPass,
  timeZone: string,
  now: Date,
): string {
  if (getDayOffset(expiresAt, timeZone, new Date(startsAt)) > 0) {
    return i18n.t('passes:row.dateRange', {
      startDate: formatDate(startsAt, timeZone),
      endDate: formatDate(expiresAt, timeZone),
    });
  }
  return i18n.t('passes:row.timeRange', {
    day: formatStartDay(startsAt, timeZone, now),
    startTime: formatTime(startsAt, timeZone),
    endTime: formatTime(expiresAt, timeZone),
  });
}

/** The line below the guest's name in a list. */
export function formatPassSummary(
  pass: GuestPass,
  timeZone: string,
  now: Date,
): string {
  const state = getPassState(pass, now);
  const expiryTime = formatNearbyTime(pass.expiresAt, timeZone, now);

  if (state === 'revoked') {
    return i18n.t('passes:row.revoked', {
      date: formatDate(pass.revokedAt ?? pass.expiresAt, timeZone),
      expiry: formatExpiryDate(pass, timeZone, now),
    });
  }
  if (state === 'exhausted') {
    return i18n.t('passes:row.exhausted', {
      expiry: formatExpiryDate(pass, timeZone, now),
    });
  }
  if (state === 'expired') {
    return i18n.t('passes:row.expired', { time: expiryTime });
  }
  if (isExpiringSoon(pass, now)) {
    return i18n.t('passes:row.expiresInMinutes', {
      count: getRemainingMinutes(pass, now),
    });
  }
  const validity =
    state === 'upcoming'
      ? formatUpcomingWindow(pass, timeZone, now)
      : i18n.t('passes:row.expires', { time: expiryTime });
  return pass.schedule
    ? `${formatWeekdays(pass.schedule.weekdays)} · ${validity}`
    : validity;
}

export function formatHost({ hostName, hostUnit }: GuestPass): string {
  const unit = hostUnit && formatUnit(hostUnit);
  return [hostName, unit].filter(Boolean).join(' · ');
}
