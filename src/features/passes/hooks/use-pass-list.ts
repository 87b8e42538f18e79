import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { type QueryOf, useApi, usePagedQuery } from '../../../api';
import { useMembership } from '../../../session';
import type { GuestPass } from '../pass-state';
import { getPassListsKey } from './query-keys';
import { useRefetchInterval } from './use-refetch-interval';

export type PassFilters = Omit<QueryOf<'/passes'>, 'cursor'>;
export type PassScope = NonNullable<PassFilters['scope']>;

/** Lists passes, newest first. While a search loads, the previous result stays visible. */
export function usePassList(
  filters: PassFilters,
): UseInfiniteQueryResult<GuestPass[]> {
  const api = useApi();
  const { communityId } = useMembership();
  const refetchInterval = useRefetchInterval();

  return usePagedQuery({
    queryKey: [...getPassListsKey(communityId), filters],
    fetchPage: (cursor, signal) =>
      api.get('/passes', { params: { query: { ...filters, cursor } }, signal }),
    placeholderData: filters.search ? keepPreviousData : undefined,
    refetchInterval,
    meta: { isPersisted: !filters.search },
  });
}

/** A tab stays mounted, and no event reports that a manager revoked or edited a pass. */
export function useRefetchPassListsOnFocus(): void {
  const queryClient = useQueryClient();
  const { communityId } = useMembership();

  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries(
        { queryKey: getPassListsKey(communityId) },
        { cancelRefetch: false },
      );
    }, [communityId, queryClient]),
  );
}
