import { toIsoDate } from '../date-filter';
import type { EventFilters, GateEvent } from '../gate-event';

export interface EventPage {
  items: GateEvent[];
  nextCursor: string | null;
}

/** Whether the server would list `event` under `filters`. */
export function matchesFilters(
  event: GateEvent,
  { fromDate, toDate, ...fieldFilters }: EventFilters,
  timeZone: string,
): boolean {
  // ISO dates sort in calendar order.
  const day = toIsoDate(new Date(event.at), timeZone);
  const fieldNames = Object.keys(fieldFilters) as (keyof typeof fieldFilters)[];
  return (
    day >= (fromDate ?? day) &&
    day <= (toDate ?? day) &&
    fieldNames.every(
      (name) =>
        fieldFilters[name] === undefined || fieldFilters[name] === event[name],
    )
  );
}

/** The server's order: by time, then by id, descending. */
function compareNewestFirst(left: GateEvent, right: GateEvent): number {
  return (
    Date.parse(right.at) - Date.parse(left.at) || (right.id > left.id ? 1 : -1)
  );
}

function isInPageRange(event: GateEvent, page: EventPage): boolean {
  const lastEvent = page.items.at(-1);
  return (
    page.nextCursor === null ||
    lastEvent === undefined ||
    compareNewestFirst(event, lastEvent) < 0
  );
}

/**
 * Adds `event` once, in sort order. A controller reports queued events late,
 * so it can belong to an earlier page, or to one that is not loaded yet.
 */
export function insertEvent(pages: EventPage[], event: GateEvent): EventPage[] {
  if (pages.some(({ items }) => items.some(({ id }) => id === event.id))) {
    return pages;
  }
  const targetPage = pages.find((page) => isInPageRange(event, page));
  return pages.map((page) =>
    page === targetPage
      ? { ...page, items: [event, ...page.items].sort(compareNewestFirst) }
      : page,
  );
}
