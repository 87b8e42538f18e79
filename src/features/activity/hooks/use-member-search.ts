import {
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type Schemas, useApi, usePagedQuery } from '../../../api';
import { useMembership } from '../../../session';

export function useMemberSearch(
  search: string,
): UseInfiniteQueryResult<Schemas['Resident'][]> {
  const api = useApi();
  const { communityId } = useMembership();

  return usePagedQuery({
    queryKey: [communityId, 'residents', 'search', search],
    fetchPage: (cursor, signal) =>
      api.get('/residents', { params: { query: { search, cursor } }, signal }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}
