import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';

import { type BodyOf, type Schemas, useApi } from '../../../api';
import { useServices } from '../../../services';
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
  const { crypto } = useServices();
  // Every attempt sends the same id, so that a retry cannot create a second community.
  const [id] = useState(() => crypto.createUuid());

  return useMutation({
    mutationFn: async (body) => {
      const community = await api.post('/communities', {
        body: { ...body, id },
      });
      // A retry returns the community with the values of the first stored attempt.
      const { name, timezone } = body;
      if (community.name !== name || community.timezone !== timezone) {
        await session
          .createApi(id)
          .patch('/community', { body: { name, timezone } });
      }
      await session.loadAccount();
      return community;
    },
    onSuccess: () => selectCommunity(id),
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
