import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import { Button, ConfirmSheet, showToast } from '../../../components';
import { useServices } from '../../../services';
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
  const { haptics } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsSheetVisible(true);
  }

  function handleSuccess(): void {
    setIsSheetVisible(false);
    haptics.play('success');
    showToast({ tone: 'success', title: t(`${action}.done`) });
    onDone?.();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t(`${action}.action`)}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t(`${action}.title`, { guestName })}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.action`)}
        cancelLabel={t('keepPass')}
        isBusy={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        // Unlike the callbacks of mutate, the promise settles after a revoke has unmounted this component.
        onConfirm={() =>
          void mutation
            .mutateAsync()
            .then(handleSuccess, () => haptics.play('error'))
        }
        onClose={() => setIsSheetVisible(false)}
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
  const router = useRouter();
  const deleteMutation = useDeletePass(pass.id);

  function leaveScreen(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/passes');
    }
  }

  return (
    <ConfirmedAction
      action="delete"
      guestName={pass.guestName}
      mutation={deleteMutation}
      onDone={leaveScreen}
    />
  );
}
