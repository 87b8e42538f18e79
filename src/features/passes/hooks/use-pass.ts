import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../../api';
import { useMembership } from '../../../session';
import type { GuestPass } from '../pass-state';
import { getPassKey, getPassListsKey } from './query-keys';
import { useRefetchInterval } from './use-refetch-interval';

function findListedPass(
  queryClient: QueryClient,
  communityId: string,
  passId: string,
): GuestPass | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: GuestPass[] }>>({
      queryKey: getPassListsKey(communityId),
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((pass) => pass.id === passId);
}

/** Starts from a cached list, so a listed pass opens at once and also while offline. */
export function usePass(passId: string): UseQueryResult<GuestPass> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { communityId } = useMembership();
  const refetchInterval = useRefetchInterval();

  return useQuery({
    queryKey: getPassKey(communityId, passId),
    queryFn: ({ signal }) =>
      api.get('/passes/{passId}', { params: { path: { passId } }, signal }),
    initialData: () => findListedPass(queryClient, communityId, passId),
    initialDataUpdatedAt: 0,
    refetchInterval,
  });
}
