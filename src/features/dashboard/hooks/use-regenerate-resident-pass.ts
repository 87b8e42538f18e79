import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { type Schemas, useApi } from '../../../api';
import { useServices } from '../../../services';
import {
  getResidentPassStorageKey,
  useAccount,
  useMembership,
} from '../../../session';
import { secretKeys, storeSecret } from '../resident-secret';

export function useRegenerateResidentPass(): UseMutationResult<
  Schemas['ResidentPass'],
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
      queryKey: secretKeys.all(membership.communityId),
    });
  }

  return useMutation({
    mutationFn: () => api.post('/me/resident-pass/regenerate'),
    onSuccess: async (pass) => {
      // A request in flight would overwrite the new secret with the old one.
      await queryClient.cancelQueries({
        queryKey: secretKeys.all(communityId),
      });
      queryClient.setQueryData(secretKeys.server(communityId), pass.secret);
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
        queryKey: secretKeys.server(communityId),
      }),
  });
}
