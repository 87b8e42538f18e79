import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, useApi } from '../../../api';
import {
  ConfirmSheet,
  type IconName,
  IconTile,
  showToast,
  Text,
} from '../../../components';
import { useAccount, useSession } from '../../../session';
import { spacing } from '../../../theme';

function Consequence({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.consequence}>
      <IconTile icon={icon} size={36} />
      <Text variant="caption" style={styles.consequenceText}>
        {text}
      </Text>
    </View>
  );
}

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
        <>
          <Consequence
            icon="lock-closed-outline"
            text={t('deleteAccount.gateAccess')}
          />
          <Consequence
            icon="ticket-outline"
            text={t('deleteAccount.guestPasses')}
          />
          <Consequence icon="time-outline" text={t('deleteAccount.log')} />
        </>
      )}
      {isManager && (
        <Consequence
          icon="business-outline"
          text={t('deleteAccount.community')}
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  consequenceText: { flex: 1 },
});
