import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../components';
import { useAccess } from '../../../session';
import { StepHeading } from '../../auth/components/step-heading';
import { GateLoader } from '../components/gate-loader';
import { NewCommunityForm } from '../components/new-community-form';
import { NewGateForm } from '../components/new-gate-form';
import { PairingForm } from '../components/pairing-form';
import { SetupProgress } from '../components/setup-progress';
import { useCreateCommunity } from '../hooks/use-community-mutations';

/** The steps that follow the creation of the community. Both can be done later in Settings. */
function GateSteps(): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const [gateId, setGateId] = useState<string>();

  function finishSetup(): void {
    router.dismissTo('/');
  }

  const header = {
    title: t('setup.title'),
    hasBackButton: false,
    action: <TextButton label={t('setup.skip')} onPress={finishSetup} />,
  };

  if (!gateId) {
    return (
      <NewGateForm
        header={header}
        defaultName={t('setup.gate.defaultName')}
        onCreated={setGateId}
      >
        <SetupProgress step="gate" />
        <StepHeading title={t('setup.gate.title')}>
          {t('setup.gate.message')}
        </StepHeading>
      </NewGateForm>
    );
  }
  return (
    <GateLoader gateId={gateId} header={header}>
      {(gate) => (
        <PairingForm header={header} gate={gate} onDone={finishSetup}>
          <SetupProgress step="controller" />
        </PairingForm>
      )}
    </GateLoader>
  );
}

export function SetupScreen(): ReactElement {
  const { membership } = useAccess();
  const creation = useCreateCommunity();
  const isNewCommunityCurrent =
    membership?.status === 'active' &&
    membership.communityId === creation.data?.id;

  return isNewCommunityCurrent ? (
    <GateSteps />
  ) : (
    <NewCommunityForm creation={creation} />
  );
}
