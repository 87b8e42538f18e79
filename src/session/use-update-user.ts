import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { type BodyOf, useApi } from '../api';
import { type Account, ACCOUNT_QUERY_KEY } from './account';

/** Saves the user's name or phone, and updates the cached account. */
export function useUpdateUser(): UseMutationResult<
  Account['user'],
  Error,
  BodyOf<'/me', 'patch'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.patch('/me', { body }),
    onSuccess: (user) => {
      queryClient.setQueryData<Account>(
        ACCOUNT_QUERY_KEY,
        (account) => account && { ...account, user },
      );
    },
  });
}
