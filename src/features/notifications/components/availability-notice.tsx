import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useServices } from '../../../services';
import { useMembership } from '../../../session';
import {
  type PushAvailability,
  useRequestPermission,
} from '../hooks/use-push-availability';
import { NoticeCard } from './notice-card';

interface AvailabilityNoticeProps {
  availability: Exclude<PushAvailability, 'granted'>;
}

/** The reason that this phone receives no notifications, with the action that resolves it. */
export function AvailabilityNotice({
  availability,
}: AvailabilityNoticeProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { openSystemSettings, reportError } = useServices();
  const { role } = useMembership();
  const { requestPermission, isRequesting } = useRequestPermission();

  switch (availability) {
    case 'undetermined':
      return (
        <NoticeCard
          icon="notifications-outline"
          tone="accent"
          title={t('prompt.title')}
          message={t('prompt.message')}
        >
          <Button
            label={t('prompt.turnOn')}
            isBusy={isRequesting}
            onPress={requestPermission}
          />
        </NoticeCard>
      );
    case 'denied':
      return (
        <NoticeCard
          icon="notifications-off-outline"
          tone="warning"
          title={t('denied.title')}
          message={t('denied.message')}
        >
          <Button
            label={t('denied.openSettings')}
            onPress={() => void openSystemSettings().catch(reportError)}
          />
        </NoticeCard>
      );
    case 'not_configured':
      return (
        <NoticeCard
          icon="notifications-off-outline"
          tone="info"
          title={t('notConfigured.title')}
          message={t(`notConfigured.${role}`)}
        />
      );
  }
}
