import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigateBack } from '../../../components';
import { GateLoader } from '../components/gate-loader';
import { PairingForm } from '../components/pairing-form';

export function PairControllerScreen(): ReactElement {
  const { t } = useTranslation('community');
  const navigateBack = useNavigateBack();
  const { gateId } = useLocalSearchParams<{ gateId: string }>();
  const header = { title: t('pair.title') };

  return (
    <GateLoader gateId={gateId} header={header}>
      {(gate) => (
        <PairingForm header={header} gate={gate} onDone={navigateBack} />
      )}
    </GateLoader>
  );
}
