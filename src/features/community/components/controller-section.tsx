import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import { Banner, Button, Section } from '../../../components';
import { ControllerDetails } from './controller-details';

export function ControllerSection({
  gate: { id, controller },
}: {
  gate: Schemas['Gate'];
}): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const isOffline = useIsOffline();

  return (
    <Section title={t('controller.title')}>
      {controller?.status === 'offline' && !isOffline && (
        <Banner
          icon="warning-outline"
          message={t('controller.offlineAdvice')}
        />
      )}
      {!controller && (
        <Banner
          icon="warning-outline"
          message={t('controller.unpairedAdvice')}
        />
      )}
      <ControllerDetails controller={controller} />
      <Button
        label={controller ? t('controller.replace') : t('pair.title')}
        variant={controller ? 'secondary' : 'primary'}
        icon={controller ? 'swap-horizontal' : 'link'}
        isDisabled={isOffline}
        onPress={() => router.push(`/gates/${id}/pair`)}
      />
    </Section>
  );
}
