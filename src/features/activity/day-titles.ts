import { formatRelativeDay, toZonedDateTime } from '../../time';
import type { GateEvent } from './gate-event';

/**
 * Returns a function that formats the day of an event. Time zone conversions
 * are slow on Hermes, so a sorted list needs them once a day and not once a row.
 */
export function createDayTitleFormatter(
  timeZone: string,
  today: Date,
): (event: GateEvent) => string {
  const titlesByEventId = new Map<string, string>();
  let lastDay = { startMs: 0, endMs: -1, title: '' };

  function formatDayTitle(instant: string): string {
    const timeMs = Date.parse(instant);
    if (timeMs < lastDay.startMs || timeMs > lastDay.endMs) {
      const zonedTime = toZonedDateTime(instant, timeZone);
      lastDay = {
        startMs: zonedTime.startOf('day').toMillis(),
        endMs: zonedTime.endOf('day').toMillis(),
        title: formatRelativeDay(instant, timeZone, today),
      };
    }
    return lastDay.title;
  }

  return ({ id, at }) => {
    const title = titlesByEventId.get(id) ?? formatDayTitle(at);
    titlesByEventId.set(id, title);
    return title;
  };
}
