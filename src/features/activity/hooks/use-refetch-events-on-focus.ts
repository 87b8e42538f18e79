import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useMembership } from '../../../session';
import { eventKeys } from '../query-keys';
import type { EventPage } from '../stream/event-pages';

/**
 * The stream does not report changes to stored events, such as the removal of a
 * deleted account's names. A list of several pages costs one request a page, so it is skipped.
 */
export function useRefetchEventsOnFocus(): void {
  const queryClient = useQueryClient();
  const { communityId } = useMembership();

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {
          queryKey: eventKeys.lists(communityId),
          type: 'active',
          predicate: ({ state }) =>
            (state.data as InfiniteData<EventPage> | undefined)?.pages
              .length === 1,
        },
        { cancelRefetch: false },
      );
    }, [queryClient, communityId]),
  );
}
