import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Schemas, useApi } from '../../../api';
import { useMembership } from '../../../session';

const CONTROLLER_STATUS_INTERVAL_MS = 5_000;

/** The community's gates, refetched every 5 s while the calling screen is visible. */
export function useGates(): UseQueryResult<Schemas['Gate'][]> {
  const api = useApi();
  const { communityId } = useMembership();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [communityId, 'gates'],
    queryFn: async ({ signal }) => (await api.get('/gates', { signal })).items,
    refetchInterval: isFocused && CONTROLLER_STATUS_INTERVAL_MS,
    meta: { isRequiredAtLaunch: true },
  });
}
