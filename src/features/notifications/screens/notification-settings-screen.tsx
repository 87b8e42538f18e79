import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryFallback,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import { AvailabilityNotice } from '../components/availability-notice';
import { NotificationPreview } from '../components/notification-preview';
import { PreferenceSwitches } from '../components/preference-switches';
import { SettingsSkeleton } from '../components/settings-skeleton';
import { TestNotificationButton } from '../components/test-notification-button';
import { useNotificationPreferences } from '../hooks/use-notification-preferences';
import { usePushAvailability } from '../hooks/use-push-availability';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const availability = usePushAvailability();
  const preferencesQuery = useNotificationPreferences();

  return (
    <StackScreen title={t('title')} offlineDetail={t('offlineDetail')}>
      <ScreenScrollView>
        {preferencesQuery.data ? (
          <>
            {availability === undefined || availability === 'granted' ? (
              <NotificationPreview />
            ) : (
              <AvailabilityNotice availability={availability} />
            )}
            <PreferenceSwitches
              savedPreferences={preferencesQuery.data}
              availability={availability}
            />
            {availability === 'granted' && <TestNotificationButton />}
          </>
        ) : (
          <QueryFallback
            query={preferencesQuery}
            skeleton={<SettingsSkeleton />}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
