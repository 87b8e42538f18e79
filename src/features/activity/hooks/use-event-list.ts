import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi, usePagedQuery } from '../../../api';
import { useMembership } from '../../../session';
import type { EventFilters, GateEvent } from '../gate-event';
import { eventKeys } from '../query-keys';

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
  });
}
