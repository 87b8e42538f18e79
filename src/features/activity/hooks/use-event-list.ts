import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi, useIsOffline, usePagedQuery } from '../../../api';
import { useMembership } from '../../../session';
import type { EventFilters, GateEvent } from '../gate-event';
import { eventKeys } from '../query-keys';
import type { EventPage } from '../stream/event-pages';

/** The events that match `filters`, newest first. `EventStreamConnection` keeps them current. */
export function useEventList(
  filters: EventFilters = {},
): UseInfiniteQueryResult<GateEvent[]> {
  const api = useApi();
  const { communityId } = useMembership();

  return usePagedQuery({
    queryKey: eventKeys.list(communityId, filters),
    fetchPage: (cursor, signal) =>
      api.get('/events', { params: { query: { ...filters, cursor } }, signal }),
    // Structural sharing compares by index, so one inserted event would copy all later ones.
    structuralSharing: false,
  });
}

/**
 * Returns the list's pull-to-refresh handler. A refetch requests every loaded
 * page in sequence, so it first discards all pages but the first.
 */
export function useRefreshEventList(
  filters: EventFilters,
): () => Promise<void> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const queryKey = eventKeys.list(useMembership().communityId, filters);

  return async () => {
    if (isOffline) {
      return;
    }
    queryClient.setQueryData<InfiniteData<EventPage>>(
      queryKey,
      (list) =>
        list && {
          pages: list.pages.slice(0, 1),
          pageParams: list.pageParams.slice(0, 1),
        },
    );
    await queryClient.refetchQueries({ queryKey, exact: true });
  };
}
