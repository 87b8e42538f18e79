import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import type { EventFilters, GateEvent } from '../gate-event';
import { eventKeys } from '../query-keys';
import { type EventPage, insertEvent, matchesFilters } from './event-pages';

async function addEventToList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  event: GateEvent,
): Promise<void> {
  function mergeEvent(): void {
    queryClient.setQueryData<InfiniteData<EventPage>>(
      queryKey,
      (list) => list && { ...list, pages: insertEvent(list.pages, event) },
    );
  }

  mergeEvent();
  // A request in flight may have been answered before the event committed, and
  // its result replaces the list. With cancelRefetch false this joins that request.
  if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
    await queryClient.refetchQueries(
      { queryKey, exact: true },
      { cancelRefetch: false },
    );
    mergeEvent();
  }
}

/** Refetches, discarding any request in flight, whose response may be stale. */
async function restartQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Updates the mounted lists; the others refetch when they mount. */
export function applyStreamedEvent(
  queryClient: QueryClient,
  { communityId, timeZone }: { communityId: string; timeZone: string },
  event: GateEvent,
): void {
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: eventKeys.lists(communityId), type: 'active' });
  for (const { queryKey } of lists) {
    if (matchesFilters(event, queryKey.at(-1) as EventFilters, timeZone)) {
      void addEventToList(queryClient, queryKey, event);
    }
  }
  if (event.passId !== null) {
    void restartQueries(queryClient, [communityId, 'passes']);
  }
}

/** Reloads the lists and passes that an undelivered event can have changed. */
export function reloadMissedEvents(
  queryClient: QueryClient,
  communityId: string,
): void {
  void restartQueries(queryClient, eventKeys.lists(communityId));
  void restartQueries(queryClient, [communityId, 'passes']);
}
