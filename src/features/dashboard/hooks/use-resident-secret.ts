import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type Schemas, useApi } from '../../../api';
import { type Services, useServices } from '../../../services';
import {
  getResidentPassStorageKey,
  useAccount,
  useMembership,
} from '../../../session';

type ResidentPass = Schemas['ResidentPass'];

const SERVER_SECRET_STALE_TIME_MS = 60_000;

interface ResidentSecret {
  /** The TOTP key: the server's once it has answered, until then the stored one. */
  secret: string | undefined;
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function getQueryKey(
  communityId: string,
  source?: 'server' | 'storage',
): string[] {
  return [communityId, 'residentSecret', ...(source ? [source] : [])];
}

/** A keychain failure is reported and not thrown: the code works until the app exits. */
async function storeSecret(
  { secureStorage, reportError }: Services,
  { membershipId, secret }: ResidentPass,
): Promise<void> {
  await secureStorage
    .setItem(getResidentPassStorageKey(membershipId), secret)
    .catch(reportError);
}

export function useResidentSecret(): ResidentSecret {
  const api = useApi();
  const services = useServices();
  const { id: membershipId, communityId } = useMembership();

  const storageQuery = useQuery({
    queryKey: getQueryKey(communityId, 'storage'),
    queryFn: () =>
      services.secureStorage.getItem(getResidentPassStorageKey(membershipId)),
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const serverQuery = useQuery({
    queryKey: getQueryKey(communityId, 'server'),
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

export function useRegenerateResidentPass(): UseMutationResult<
  ResidentPass,
  Error,
  void
> {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { memberships } = useAccount();
  const { communityId } = useMembership();

  async function discardSecret(
    membership: Schemas['OwnMembership'],
  ): Promise<void> {
    await services.secureStorage
      .removeItem(getResidentPassStorageKey(membership.id))
      .catch(services.reportError);
    queryClient.removeQueries({
      queryKey: getQueryKey(membership.communityId),
    });
  }

  return useMutation({
    mutationFn: () => api.post('/me/resident-pass/regenerate'),
    onSuccess: async (pass) => {
      // A read that is in flight would bring the old secret back.
      await queryClient.cancelQueries({ queryKey: getQueryKey(communityId) });
      queryClient.setQueryData(getQueryKey(communityId, 'server'), pass.secret);
      await storeSecret(services, pass);
      // The server has invalidated the secrets of the other communities too.
      await Promise.all(
        memberships
          .filter((membership) => membership.communityId !== communityId)
          .map(discardSecret),
      );
    },
    // Without a response, the server may still have replaced the secret.
    onError: () =>
      void queryClient.invalidateQueries({
        queryKey: getQueryKey(communityId, 'server'),
      }),
  });
}
