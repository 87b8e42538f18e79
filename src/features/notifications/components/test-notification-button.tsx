import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useApi, useIsOffline } from '../../../api';
import { Banner, Button, useAnnouncement } from '../../../components';
import { useDeviceRegistration } from '../hooks/use-device-registration';

export function TestNotificationButton(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const api = useApi();
  const isOffline = useIsOffline();
  const registration = useDeviceRegistration();
  const testPush = useMutation({
    mutationFn: () => api.post('/me/push-device/test'),
  });
  useAnnouncement(testPush.isSuccess ? t('test.sent') : undefined);

  if (registration.status === 'failed' && !isOffline) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message={t('registration.failed')}
        action={{
          label: t('common:retry'),
          onPress: registration.retryRegistration,
        }}
      />
    );
  }
  const isRegistering = registration.status === 'pending' && !isOffline;

  // The outcome is inline, since the system's banner would cover a toast.
  return (
    <>
      <Button
        label={isRegistering ? t('registration.pending') : t('test.send')}
        variant="secondary"
        isBusy={isRegistering || testPush.isPending}
        isDisabled={isOffline}
        onPress={testPush.mutate}
      />
      {testPush.isSuccess && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t('test.sent')}
        />
      )}
      {testPush.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={getErrorMessage(testPush.error)}
        />
      )}
    </>
  );
}
