import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { createEvent } from '../../../../dev/fake-api/activity';
import { eventKeys } from '../query-keys';
import { applyStreamedEvent, reloadMissedEvents } from './event-cache';

const communityId = 'community-id';
const RESPONSE_DELAY_MS = 100;

/** Mounts a list whose requests read `storedEvents` immediately and resolve after a delay. */
function mountList(storedEvents) {
  const queryClient = new QueryClient();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: eventKeys.list(communityId, {}),
    queryFn: () => {
      const page = { items: [...storedEvents], nextCursor: null };
      return new Promise((resolve) =>
        setTimeout(resolve, RESPONSE_DELAY_MS, page),
      );
    },
    initialPageParam: undefined,
    getNextPageParam: () => null,
  });
  observer.subscribe(() => undefined);
  return {
    queryClient,
    getEvents: () => observer.getCurrentResult().data?.pages[0].items,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('keeps a streamed event that the request in flight does not contain', async () => {
  const { queryClient, getEvents } = mountList([]);
  const event = createEvent();

  applyStreamedEvent(queryClient, { communityId, timeZone: 'UTC' }, event);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getEvents()).toEqual([event]);
});

it('loads an event that committed between the first request and stream_ready', async () => {
  const storedEvents = [];
  const { queryClient, getEvents } = mountList(storedEvents);
  await jest.advanceTimersByTimeAsync(1);
  storedEvents.push(createEvent());

  reloadMissedEvents(queryClient, communityId);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getEvents()).toEqual(storedEvents);
});
