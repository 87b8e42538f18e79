import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import {
  Button,
  ConfirmSheet,
  showToast,
  useConfirmation,
  useNavigateBack,
} from '../../../components';
import { useDeletePass, useRevokePass } from '../hooks/use-pass-mutations';
import type { GuestPass } from '../pass-state';

interface ConfirmedActionProps {
  action: 'revoke' | 'delete';
  guestName: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onDone?: () => void;
}

function ConfirmedAction({
  action,
  guestName,
  mutation,
  onDone,
}: ConfirmedActionProps): ReactElement {
  const { t } = useTranslation('passes');
  const isOffline = useIsOffline();
  const { openSheet, sheetProps } = useConfirmation(mutation, () => {
    showToast({ tone: 'success', title: t(`${action}.done`) });
    onDone?.();
  });

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t(`${action}.action`)}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t(`${action}.title`, { guestName })}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.action`)}
        cancelLabel={t('keepPass')}
      />
    </>
  );
}

export function RevokePassButton({ pass }: { pass: GuestPass }): ReactElement {
  const revokeMutation = useRevokePass(pass.id);

  return (
    <ConfirmedAction
      action="revoke"
      guestName={pass.guestName}
      mutation={revokeMutation}
    />
  );
}

export function DeletePassButton({ pass }: { pass: GuestPass }): ReactElement {
  const navigateBack = useNavigateBack();
  const deleteMutation = useDeletePass(pass.id);

  return (
    <ConfirmedAction
      action="delete"
      guestName={pass.guestName}
      mutation={deleteMutation}
      onDone={navigateBack}
    />
  );
}
