import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi, usePagedQuery } from '../../../api';
import { useMembership } from '../../../session';
import type { EventFilters, GateEvent } from '../gate-event';
import { eventKeys } from '../query-keys';
import type { EventPage } from '../stream/event-pages';

/** The events that match `filters`, newest first. `EventStreamConnection` keeps them current. */
export function useEventList(
  filters: EventFilters = {},
): UseInfiniteQueryResult<GateEvent[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = eventKeys.list(useMembership().communityId, filters);

  const query = usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) =>
      api.get('/events', { params: { query: { ...filters, cursor } }, signal }),
    // Structural sharing compares by index, so one inserted event would copy all later ones.
    structuralSharing: false,
  });

  // A refetch requests every loaded page in sequence. The controls that call
  // this one are at the top of the list, where only the first page is visible.
  function refetchFirstPage(): ReturnType<typeof query.refetch> {
    queryClient.setQueryData<InfiniteData<EventPage>>(
      queryKey,
      (list) =>
        list && {
          pages: list.pages.slice(0, 1),
          pageParams: list.pageParams.slice(0, 1),
        },
    );
    return query.refetch();
  }

  return { ...query, refetch: refetchFirstPage };
}
