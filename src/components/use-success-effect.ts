import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onSuccess` after the render in which `mutation` succeeded, so that an
 * `UnsavedChangesGuard` is already disabled when `onSuccess` navigates.
 */
export function useSuccessEffect<Data>(
  mutation: { isSuccess: true; data: Data } | { isSuccess: false },
  onSuccess: (data: Data) => void,
): void {
  const reportSuccess = useEffectEvent(() => {
    if (mutation.isSuccess) {
      onSuccess(mutation.data);
    }
  });

  useEffect(() => reportSuccess(), [mutation.isSuccess]);
}
