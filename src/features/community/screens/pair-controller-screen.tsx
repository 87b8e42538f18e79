import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GateLoader } from '../components/gate-loader';
import { PairingForm } from '../components/pairing-form';

export function PairControllerScreen(): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const { gateId } = useLocalSearchParams<{ gateId: string }>();
  const header = { title: t('pair.title') };

  function closeScreen(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/settings');
    }
  }

  return (
    <GateLoader gateId={gateId} header={header}>
      {(gate) => (
        <PairingForm header={header} gate={gate} onDone={closeScreen} />
      )}
    </GateLoader>
  );
}
