import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { type BodyOf, type Schemas, useApi } from '../../../api';
import {
  useRefreshAccount,
  useSelectCommunity,
  useSession,
} from '../../../session';

type Community = Schemas['Community'];

export type CommunityCreation = UseMutationResult<
  Community,
  Error,
  BodyOf<'/communities', 'post'>
>;

/** Creates a community and makes it the current one. */
export function useCreateCommunity(): CommunityCreation {
  const api = useApi();
  const session = useSession();
  const selectCommunity = useSelectCommunity();
  // When only loadAccount fails, the next attempt must not create a second community.
  const createdCommunity = useRef<Community>(null);

  return useMutation({
    mutationFn: async (body) => {
      const community =
        createdCommunity.current ?? (await api.post('/communities', { body }));
      createdCommunity.current = community;
      await session.loadAccount();
      return community;
    },
    onSuccess: ({ id }) => selectCommunity(id),
  });
}

export function useUpdateCommunity(): UseMutationResult<
  Community,
  Error,
  BodyOf<'/community', 'patch'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshAccount = useRefreshAccount();

  return useMutation({
    mutationFn: (body) => api.patch('/community', { body }),
    onSuccess: async ({ id }) => {
      // The date filters of event lists depend on the time zone.
      void queryClient.invalidateQueries({ queryKey: [id, 'events'] });
      await refreshAccount();
    },
  });
}

export function useDeleteCommunity(): UseMutationResult<unknown, Error, void> {
  const api = useApi();

  return useMutation({ mutationFn: () => api.delete('/community') });
}
