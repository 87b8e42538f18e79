import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { spacing } from '../../../theme';
import { usePromptDismissal } from '../hooks/use-prompt-dismissal';
import {
  usePushAvailability,
  useRequestPermission,
} from '../hooks/use-push-availability';
import { NoticeCard } from './notice-card';

interface NotificationPromptCardProps {
  /** Set on a pass. That card names the guest, and is dismissed separately from the dashboard's. */
  guestName?: string;
}

/** Explains the permission before the system asks. Renders nothing once answered or dismissed. */
export function NotificationPromptCard({
  guestName,
}: NotificationPromptCardProps): ReactElement | null {
  const { t } = useTranslation('notifications');
  const availability = usePushAvailability();
  const { requestPermission, isRequesting } = useRequestPermission();
  const { isDismissed, dismissPrompt } = usePromptDismissal(
    guestName ? 'pass' : 'dashboard',
  );

  if (availability !== 'undetermined' || isDismissed !== false) {
    return null;
  }
  return (
    <NoticeCard
      icon="notifications-outline"
      tone="accent"
      title={
        guestName ? t('prompt.titleForGuest', { guestName }) : t('prompt.title')
      }
      message={t('prompt.message')}
    >
      <View style={styles.actions}>
        <Button
          label={t('prompt.dismiss')}
          variant="secondary"
          size="compact"
          onPress={dismissPrompt}
          style={styles.action}
        />
        <Button
          label={t('prompt.turnOnShort')}
          accessibilityLabel={t('prompt.turnOn')}
          size="compact"
          isBusy={isRequesting}
          onPress={requestPermission}
          style={styles.action}
        />
      </View>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
