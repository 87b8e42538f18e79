import type { UseMutationResult } from '@tanstack/react-query';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';

import { getErrorMessage, useIsOffline } from '../../../api';
import { Button, ConfirmSheet, type IconName } from '../../../components';

interface ConfirmedActionProps {
  label: string;
  icon: IconName;
  buttonVariant: ComponentProps<typeof Button>['variant'];
  title: string;
  message: string;
  cancelLabel?: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess: () => void;
  /** Further content of the sheet. */
  children?: ReactNode;
}

/** A button that runs `mutation` once the user confirms in a sheet. */
export function ConfirmedAction({
  label,
  icon,
  buttonVariant,
  mutation,
  onSuccess,
  ...sheetProps
}: ConfirmedActionProps): ReactElement {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsSheetVisible(true);
  }

  function confirmAction(): void {
    // A success can unmount this component, which would skip the callbacks of mutate().
    mutation.mutateAsync().then(
      () => {
        setIsSheetVisible(false);
        onSuccess();
      },
      // The sheet shows mutation.error.
      () => undefined,
    );
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={buttonVariant}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        confirmLabel={label}
        variant={buttonVariant === 'primary' ? 'primary' : 'danger'}
        isBusy={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={confirmAction}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
