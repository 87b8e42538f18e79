import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useIsOffline } from '../../../api';
import {
  Button,
  ConfirmSheet,
  type IconName,
  useConfirmation,
} from '../../../components';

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
  ...sheetContent
}: ConfirmedActionProps): ReactElement {
  const isOffline = useIsOffline();
  const { openSheet, sheetProps } = useConfirmation(mutation, onSuccess);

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
        {...sheetContent}
        {...sheetProps}
        confirmLabel={label}
        variant={buttonVariant === 'primary' ? 'primary' : 'danger'}
      />
    </>
  );
}
