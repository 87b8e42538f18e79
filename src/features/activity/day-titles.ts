import { formatRelativeDay, toZonedDateTime } from '../../time';

/**
 * Returns a function that titles the day of an instant. It remembers the last
 * day's bounds: a time zone conversion for each row of a long list is slow on Hermes.
 */
export function createDayTitleFormatter(
  timeZone: string,
  now: Date,
): (instant: string) => string {
  let lastDay = { startMs: 0, endMs: -1, title: '' };

  return (instant) => {
    const timeMs = Date.parse(instant);
    if (timeMs < lastDay.startMs || timeMs > lastDay.endMs) {
      const zonedTime = toZonedDateTime(instant, timeZone);
      lastDay = {
        startMs: zonedTime.startOf('day').toMillis(),
        endMs: zonedTime.endOf('day').toMillis(),
        title: formatRelativeDay(instant, timeZone, now),
      };
    }
    return lastDay.title;
  };
}
