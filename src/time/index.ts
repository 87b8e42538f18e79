import { DateTime } from 'luxon';

import { i18n } from '../i18n';

/** A `Date` or an ISO 8601 string with an offset. */
type Instant = Date | string;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

const formatOptions = {
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  timeWithZone: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  hourWithLongZone: { hour: 'numeric', timeZoneName: 'long' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is slow on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

// Only `format` is used: on iOS, Hermes mislabels the parts of `formatToParts`.
function formatInstant(
  instant: Instant,
  timeZone: string,
  formatName: keyof typeof formatOptions,
): string {
  const cacheKey = `${timeZone} ${formatName}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      ...formatOptions[formatName],
      timeZone,
    });
  formatterCache.set(cacheKey, formatter);
  // ICU versions differ in the space character before AM and PM.
  return formatter.format(new Date(instant)).replace(/\s/g, ' ');
}

/** For calendar arithmetic in `timeZone`. Display goes through the format functions. */
export function toZonedDateTime(instant: Instant, timeZone: string): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone });
}

/** Days from 1970-01-01 to the calendar date of `instant` in `timeZone`. */
function getEpochDay(instant: Instant, timeZone: string): number {
  const { year, month, day } = toZonedDateTime(instant, timeZone);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** Calendar days from `now` to `instant` in `timeZone`: 0 today, -1 yesterday. */
export function getDayOffset(
  instant: Instant,
  timeZone: string,
  now: Date,
): number {
  return getEpochDay(instant, timeZone) - getEpochDay(now, timeZone);
}

/** "9:12 AM" */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'time');
}

/** "9:12:05 AM" */
export function formatTimeWithSeconds(
  instant: Instant,
  timeZone: string,
): string {
  return formatInstant(instant, timeZone, 'timeWithSeconds');
}

/** "6:00 PM PST" */
export function formatTimeWithZone(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'timeWithZone');
}

/** "Jan 12" */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'date');
}

/** "Jan 12, 2027" */
export function formatDateWithYear(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'dateWithYear');
}

/** "Sat" */
export function formatWeekday(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'weekday');
}

/** "Today", "Tomorrow", "Yesterday", "Sat, Jan 16", or "Dec 30, 2026" in another year. */
export function formatRelativeDay(
  instant: Instant,
  timeZone: string,
  now: Date,
): string {
  switch (getDayOffset(instant, timeZone, now)) {
    case -1:
      return i18n.t('time.yesterday');
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.tomorrow');
    default:
      return toZonedDateTime(instant, timeZone).year ===
        toZonedDateTime(now, timeZone).year
        ? `${formatWeekday(instant, timeZone)}, ${formatDate(instant, timeZone)}`
        : formatDateWithYear(instant, timeZone);
  }
}

/** "Tomorrow, 9:41 AM" */
export function formatRelativeDateTime(
  instant: Instant,
  timeZone: string,
  now: Date,
): string {
  return i18n.t('time.dayAndTime', {
    day: formatRelativeDay(instant, timeZone, now),
    time: formatTime(instant, timeZone),
  });
}

/** A short timestamp for a row: "9:12 AM" today, otherwise "Jan 9, 9:12 AM". */
export function formatTimestamp(
  instant: Instant,
  timeZone: string,
  now: Date,
): string {
  const time = formatTime(instant, timeZone);
  return getDayOffset(instant, timeZone, now) === 0
    ? time
    : i18n.t('time.dayAndTime', { day: formatDate(instant, timeZone), time });
}

/** "Just now", "12 min ago", and after an hour the result of `formatTimestamp`. */
export function formatTimeAgo(
  instant: Instant,
  timeZone: string,
  now: Date,
): string {
  const elapsedMinutes = Math.floor(
    (now.getTime() - new Date(instant).getTime()) / MS_PER_MINUTE,
  );
  if (elapsedMinutes < 1) {
    return i18n.t('time.justNow');
  }
  return elapsedMinutes < 60
    ? i18n.t('time.minutesAgo', { count: elapsedMinutes })
    : formatTimestamp(instant, timeZone, now);
}

/** "Pacific Time". Hermes has no `longGeneric` style, so the name is cut from the `long` one. */
export function formatTimeZoneName(timeZone: string, now: Date): string {
  return formatInstant(now, timeZone, 'hourWithLongZone')
    .replace(/^.*?[AP]M,? /, '')
    .replace(/ (Standard|Daylight) /, ' ');
}
