import { i18n } from '../../i18n';
import { formatDate, formatTimeWithZone, formatWeekday } from '../../time';
import type { GuestPass } from './pass-state';
import { formatSchedule, omitZeroMinutes } from './schedule';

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
