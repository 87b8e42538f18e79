import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../api';
import { useServices } from '../services';

interface Confirmation {
  openSheet: () => void;
  /** Spread these onto a `ConfirmSheet`. */
  sheetProps: {
    isVisible: boolean;
    isBusy: boolean;
    error: string | undefined;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** Runs `mutation` once the user confirms. The sheet stays open to show a failure. */
export function useConfirmation(
  mutation: UseMutationResult<unknown, Error, void>,
  onSuccess?: () => void,
): Confirmation {
  const { haptics } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsVisible(true);
  }

  function handleSuccess(): void {
    setIsVisible(false);
    haptics.play('success');
    onSuccess?.();
  }

  function confirmAction(): void {
    // A success can unmount the caller, which would skip the callbacks of mutate().
    mutation.mutateAsync().then(handleSuccess, () => haptics.play('error'));
  }

  return {
    openSheet,
    sheetProps: {
      isVisible,
      isBusy: mutation.isPending,
      error: mutation.error ? getErrorMessage(mutation.error) : undefined,
      onConfirm: confirmAction,
      onClose: () => setIsVisible(false),
    },
  };
}
