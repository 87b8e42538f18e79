import {
  type InfiniteData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../../api';
import { useMembership } from '../../../session';
import type { GateEvent } from '../gate-event';
import { eventKeys } from '../query-keys';
import type { EventPage } from '../stream/event-pages';

/** Starts from the copy in a cached list, so that the event opens at once and offline. */
export function useEvent(eventId: string): UseQueryResult<GateEvent> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { communityId } = useMembership();

  return useQuery({
    queryKey: eventKeys.detail(communityId, eventId),
    queryFn: ({ signal }) =>
      api.get('/events/{eventId}', { params: { path: { eventId } }, signal }),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<EventPage>>({
          queryKey: eventKeys.lists(communityId),
        })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap((page) => page.items)
        .find((event) => event.id === eventId),
    meta: { isPersisted: false },
  });
}
