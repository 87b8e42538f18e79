import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useApi } from '../../../api';
import { ConfirmSheet, ConsequenceList, showToast } from '../../../components';
import { useAccount, useSession } from '../../../session';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({
  isVisible,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const session = useSession();
  const { user, memberships } = useAccount();
  const deletion = useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: async () => {
      await session.clearLocalData();
      showToast({ tone: 'success', title: t('deleteAccount.done') });
    },
  });
  const hasJoined = memberships.some(({ status }) => status !== 'invited');
  const isManager = memberships.some(
    ({ role, status }) => role === 'manager' && status === 'active',
  );

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message', { email: user.email })}
      confirmLabel={t('deleteAccount.confirm')}
      isBusy={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={closeSheet}
    >
      {hasJoined && (
        <ConsequenceList
          consequences={[
            {
              icon: 'lock-closed-outline',
              text: t('deleteAccount.gateAccess'),
            },
            { icon: 'ticket-outline', text: t('deleteAccount.guestPasses') },
            { icon: 'time-outline', text: t('deleteAccount.log') },
          ]}
        />
      )}
      {isManager && (
        <ConsequenceList
          consequences={[
            { icon: 'business-outline', text: t('deleteAccount.community') },
          ]}
        />
      )}
    </ConfirmSheet>
  );
}
