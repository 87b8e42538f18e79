import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepHeading } from '../../auth/components/step-heading';
import { NewGateForm } from '../components/new-gate-form';

export function NewGateScreen(): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();

  return (
    <NewGateForm
      header={{ title: t('gate.add') }}
      defaultName=""
      onCreated={(gateId) => router.replace(`/gates/${gateId}/pair`)}
    >
      <StepHeading title={t('gate.new.title')}>
        {t('gate.new.message')}
      </StepHeading>
    </NewGateForm>
  );
}
