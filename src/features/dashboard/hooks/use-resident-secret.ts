import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api';
import { useServices } from '../../../services';
import { getResidentPassStorageKey, useMembership } from '../../../session';
import { secretKeys, storeSecret } from '../resident-secret';

const SERVER_SECRET_STALE_TIME_MS = 60_000;

interface ResidentSecret {
  /** The TOTP key: the server's once it has answered, until then the stored one. */
  secret: string | undefined;
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useResidentSecret(): ResidentSecret {
  const api = useApi();
  const services = useServices();
  const { id: membershipId, communityId } = useMembership();

  const storageQuery = useQuery({
    queryKey: secretKeys.storage(communityId),
    queryFn: () =>
      services.secureStorage.getItem(getResidentPassStorageKey(membershipId)),
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const serverQuery = useQuery({
    queryKey: secretKeys.server(communityId),
    queryFn: async ({ signal }) => {
      const pass = await api.get('/me/resident-pass', { signal });
      await storeSecret(services, pass);
      return pass.secret;
    },
    staleTime: SERVER_SECRET_STALE_TIME_MS,
    meta: { isPersisted: false },
  });

  return {
    secret: serverQuery.data ?? storageQuery.data ?? undefined,
    isLoading: storageQuery.isPending || serverQuery.isFetching,
    error: serverQuery.error,
    refetch: () => Promise.all([storageQuery.refetch(), serverQuery.refetch()]),
  };
}
