import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { hasErrorCode, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useMembership } from '../../../session';
import { useTrackUsage } from '../../usage/use-track-usage';
import type { PassInput } from '../form/pass-form-values';
import type { GuestPass } from '../pass-state';
import { getPassKey, getPassListsKey } from './query-keys';

/** Returns a function that caches a changed pass and refetches the lists. */
function useCachePass(): (pass: GuestPass) => void {
  const queryClient = useQueryClient();

  return (pass) => {
    queryClient.setQueryData(getPassKey(pass.communityId, pass.id), pass);
    void queryClient.invalidateQueries({
      queryKey: getPassListsKey(pass.communityId),
    });
  };
}

/** Every attempt of one form sends the same id, so a retry never creates a second pass. */
export function useCreatePass(): UseMutationResult<
  GuestPass,
  Error,
  PassInput
> {
  const api = useApi();
  const cachePass = useCachePass();
  const trackUsage = useTrackUsage();
  const { crypto } = useServices();
  const [passId] = useState(() => crypto.createUuid());
  const attemptCount = useRef(0);

  return useMutation({
    mutationFn: async (input) => {
      attemptCount.current += 1;
      const pass = await api.post('/passes', {
        body: { ...input, id: passId },
      });
      // An earlier attempt whose response was lost may have stored other values under this id.
      return attemptCount.current > 1 && pass.isEditable
        ? api.patch('/passes/{passId}', {
            params: { path: { passId } },
            body: input,
          })
        : pass;
    },
    onSuccess: (pass) => {
      cachePass(pass);
      trackUsage('pass_created');
    },
  });
}

export function useUpdatePass(
  passId: string,
): UseMutationResult<GuestPass, Error, PassInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { communityId } = useMembership();
  const cachePass = useCachePass();

  return useMutation({
    mutationFn: (input) =>
      api.patch('/passes/{passId}', {
        params: { path: { passId } },
        body: input,
      }),
    onSuccess: cachePass,
    onError: (error) => {
      if (hasErrorCode(error, 'pass_not_editable')) {
        void queryClient.invalidateQueries({
          queryKey: getPassKey(communityId, passId),
        });
      }
    },
  });
}

export function useRevokePass(
  passId: string,
): UseMutationResult<GuestPass, Error, void> {
  const api = useApi();
  const cachePass = useCachePass();
  const trackUsage = useTrackUsage();

  return useMutation({
    mutationFn: () =>
      api.post('/passes/{passId}/revoke', { params: { path: { passId } } }),
    onSuccess: (pass) => {
      cachePass(pass);
      trackUsage('pass_revoked');
    },
  });
}

export function useDeletePass(
  passId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { communityId } = useMembership();

  return useMutation({
    mutationFn: () =>
      api.delete('/passes/{passId}', { params: { path: { passId } } }),
    onSuccess: () => {
      void queryClient.invalidateQueries({
        queryKey: getPassListsKey(communityId),
      });
    },
  });
}
