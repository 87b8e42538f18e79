import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewGateForm } from '../components/new-gate-form';

export function NewGateScreen(): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();

  return (
    <NewGateForm
      header={{ title: t('gate.add') }}
      defaultName=""
      onCreated={(gateId) => router.replace(`/gates/${gateId}/pair`)}
    />
  );
}
