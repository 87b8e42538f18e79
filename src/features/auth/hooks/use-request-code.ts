import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAnonymousApi } from '../../../api';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const api = useAnonymousApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email } }),
  });
}
