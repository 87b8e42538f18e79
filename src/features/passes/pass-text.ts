import { i18n } from '../../i18n';
import {
  formatDate,
  formatRelativeDay,
  formatTime,
  formatTimeWithZone,
  formatWeekday,
  getDayOffset,
} from '../../time';
import { formatUnit } from '../community-switcher/format-membership';
import { getPassState, type GuestPass } from './pass-state';
import { formatSchedule, formatWeekdays, omitZeroMinutes } from './schedule';

const MS_PER_MINUTE = 60_000;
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
  const isNearby = getDayOffset(startsAt, timeZone, now) <= 1;
  return i18n.t('passes:row.timeRange', {
    day: isNearby
      ? formatRelativeDay(startsAt, timeZone, now)
      : formatDate(startsAt, timeZone),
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
  const expiry = formatNearbyTime(pass.expiresAt, timeZone, now);

  if (state === 'revoked') {
    return i18n.t('passes:row.revoked', {
      time: formatNearbyTime(pass.revokedAt ?? pass.expiresAt, timeZone, now),
    });
  }
  if (state === 'exhausted') {
    return i18n.t('passes:row.exhausted', {
      date: formatDate(pass.expiresAt, timeZone),
    });
  }
  if (state === 'expired') {
    return i18n.t('passes:row.expired', { time: expiry });
  }
  if (isExpiringSoon(pass, now)) {
    return i18n.t('passes:row.expiresInMinutes', {
      count: getRemainingMinutes(pass, now),
    });
  }
  const validity =
    state === 'upcoming'
      ? formatUpcomingWindow(pass, timeZone, now)
      : i18n.t('passes:row.expires', { time: expiry });
  return pass.schedule
    ? `${formatWeekdays(pass.schedule.weekdays)} · ${validity}`
    : validity;
}

export function formatHost({ hostName, hostUnit }: GuestPass): string {
  const unit = hostUnit && formatUnit(hostUnit);
  return [hostName, unit].filter(Boolean).join(' · ');
}

/** "Tue, Jan 12". Never relative: a guest may read it days later. */
export function formatTicketDate(instant: string, timeZone: string): string {
  return `${formatWeekday(instant, timeZone)}, ${formatDate(instant, timeZone)}`;
}

/** "8 AM PST" or "8:30 AM PST" */
export function formatTicketTime(instant: string, timeZone: string): string {
  return omitZeroMinutes(formatTimeWithZone(instant, timeZone));
}

/** The text that accompanies the ticket image. It omits the note, which is private. */
export function formatShareMessage(
  pass: GuestPass,
  community: { name: string; timezone: string },
): string {
  const formatInstant = (instant: string): string =>
    i18n.t('time.dayAndTime', {
      day: formatTicketDate(instant, community.timezone),
      time: formatTicketTime(instant, community.timezone),
    });

  return [
    i18n.t('passes:share.introduction', {
      guestName: pass.guestName,
      communityName: community.name,
    }),
    i18n.t('passes:share.validity', {
      startsAt: formatInstant(pass.startsAt),
      expiresAt: formatInstant(pass.expiresAt),
    }),
    pass.schedule &&
      i18n.t('passes:share.schedule', {
        schedule: formatSchedule(pass.schedule),
      }),
    i18n.t('passes:share.link', { url: pass.shareUrl }),
  ]
    .filter(Boolean)
    .join('\n');
}
