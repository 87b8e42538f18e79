import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useSuccessEffect } from '../../../components';
import { GateEditor } from '../components/gate-editor';
import { GateLoader } from '../components/gate-loader';
import { useDeleteGate } from '../hooks/use-gate-mutations';

export function GateScreen(): ReactElement | null {
  const { t } = useTranslation('community');
  const router = useRouter();
  const { gateId } = useLocalSearchParams<{ gateId: string }>();
  // Held here because the editor unmounts when the gate leaves the cached list.
  const deletion = useDeleteGate(gateId);

  useSuccessEffect(deletion, () => {
    showToast({ tone: 'success', title: t('gate.delete.done') });
    router.dismissTo('/settings');
  });

  if (deletion.isSuccess) {
    return null;
  }
  return (
    <GateLoader gateId={gateId} header={{ title: t('gate.title') }}>
      {(gate) => <GateEditor key={gate.id} gate={gate} deletion={deletion} />}
    </GateLoader>
  );
}
