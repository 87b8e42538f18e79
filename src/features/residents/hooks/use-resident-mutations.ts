import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { type BodyOf, type Schemas, useApi } from '../../../api';
import { useMembership, useRefreshAccount } from '../../../session';

type Resident = Schemas['Resident'];
type Mutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

export function useInvalidateResidents(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { communityId } = useMembership();
  return useCallback(
    () =>
      queryClient.invalidateQueries({ queryKey: [communityId, 'residents'] }),
    [queryClient, communityId],
  );
}

/** A request can fail because the cached member is stale, or time out after it was applied. */
function useInvalidateOnError(): () => void {
  const invalidateResidents = useInvalidateResidents();
  return () => void invalidateResidents();
}

/** Reloads what a change to `membershipId` affects, which can be the user's own access. */
function useRefreshMember(membershipId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const { id: ownMembershipId, communityId } = useMembership();
  const invalidateResidents = useInvalidateResidents();
  const refreshAccount = useRefreshAccount();

  return async () => {
    if (membershipId === ownMembershipId) {
      await refreshAccount();
    }
    void queryClient.invalidateQueries({ queryKey: [communityId, 'passes'] });
    await invalidateResidents();
  };
}

export function useCreateInvite(): Mutation<
  Resident,
  BodyOf<'/invites', 'post'>
> {
  const api = useApi();
  const invalidateResidents = useInvalidateResidents();
  return useMutation({
    mutationFn: (body) => api.post('/invites', { body }),
    onSuccess: () => void invalidateResidents(),
  });
}

export function useResendInvite(membershipId: string): Mutation<Resident> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post('/invites/{membershipId}/resend', {
        params: { path: { membershipId } },
      }),
    onSuccess: useInvalidateResidents(),
    onError: useInvalidateOnError(),
  });
}

export function useResendExpiredInvites(): Mutation<{ resentCount: number }> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/invites/resend-expired'),
    onSuccess: useInvalidateResidents(),
    onError: useInvalidateOnError(),
  });
}

type ResidentUpdate = Mutation<
  Resident,
  BodyOf<'/residents/{membershipId}', 'patch'>
>;

export function useUpdateResident(membershipId: string): ResidentUpdate {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      api.patch('/residents/{membershipId}', {
        params: { path: { membershipId } },
        body,
      }),
    onSuccess: useRefreshMember(membershipId),
    onError: useInvalidateOnError(),
  });
}

export function useChangeSuspension(
  membershipId: string,
  action: 'suspend' | 'reactivate',
): Mutation<Resident> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post(`/residents/{membershipId}/${action}`, {
        params: { path: { membershipId } },
      }),
    onSuccess: useRefreshMember(membershipId),
    onError: useInvalidateOnError(),
  });
}

export function useRemoveResident(membershipId: string): Mutation<unknown> {
  const api = useApi();
  const refreshMember = useRefreshMember(membershipId);
  return useMutation({
    mutationFn: () =>
      api.delete('/residents/{membershipId}', {
        params: { path: { membershipId } },
      }),
    // Not awaited: the caller leaves the member's screen before it reloads.
    onSuccess: () => void refreshMember(),
    onError: useInvalidateOnError(),
  });
}
