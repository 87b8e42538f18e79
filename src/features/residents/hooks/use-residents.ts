import {
  keepPreviousData,
  partialMatchKey,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Schemas,
  useApi,
  useIsOffline,
  usePagedQuery,
} from '../../../api';
import { useMembership } from '../../../session';

export const LISTED_STATUSES = ['active', 'invited', 'suspended'] as const;
export type ListedStatus = (typeof LISTED_STATUSES)[number];

/** While a search loads, the previous rows of the same status stay visible. */
export function useResidentList(
  status: ListedStatus,
  search: string,
): UseInfiniteQueryResult<Schemas['Resident'][]> {
  const api = useApi();
  const { communityId } = useMembership();
  const isOffline = useIsOffline();
  const statusKey = [communityId, 'residents', 'list', status];

  return usePagedQuery({
    queryKey: [...statusKey, search],
    placeholderData: (previousData, previousQuery) =>
      !isOffline && partialMatchKey(previousQuery?.queryKey ?? [], statusKey)
        ? previousData
        : undefined,
    fetchPage: (cursor, signal) =>
      api.get('/residents', {
        params: { query: { status, search, cursor } },
        signal,
      }),
    meta: { isPersisted: search === '' },
  });
}

export function useResidentCounts(
  search: string,
): UseQueryResult<Schemas['ResidentCounts']> {
  const api = useApi();
  const { communityId } = useMembership();

  return useQuery({
    queryKey: [communityId, 'residents', 'counts', search],
    queryFn: ({ signal }) =>
      api.get('/residents/counts', { params: { query: { search } }, signal }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: search === '' },
  });
}

export function useResidentDetail(
  membershipId: string,
): UseQueryResult<Schemas['ResidentDetail']> {
  const api = useApi();
  const { communityId } = useMembership();

  return useQuery({
    queryKey: [communityId, 'residents', 'detail', membershipId],
    queryFn: ({ signal }) =>
      api.get('/residents/{membershipId}', {
        params: { path: { membershipId } },
        signal,
      }),
  });
}
