import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import { Button, FormScreen, Section } from '../../../components';
import { usePairing } from '../hooks/use-pairing';
import type { ScreenHeader } from '../screen-header';
import { ControllerDetails } from './controller-details';
import { PairingCodeEntry } from './pairing-code-entry';
import { PairingResult } from './pairing-result';

interface PairingFormProps {
  /** Its action is hidden once the controller is paired. */
  header: ScreenHeader;
  gate: Schemas['Gate'];
  onDone: () => void;
  /** Shown above the code. */
  children?: ReactNode;
}

export function PairingForm({
  header,
  gate,
  onDone,
  children,
}: PairingFormProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const isOffline = useIsOffline();
  const pairing = usePairing(gate);
  const isReplacing =
    gate.controller !== null && !pairing.isPending && !pairing.isPaired;

  function renderFooter(): ReactElement {
    if (pairing.isPaired) {
      return <Button label={t('common:done')} onPress={onDone} />;
    }
    if (pairing.cameraState === 'on') {
      return (
        <Button
          label={t('pair.scan.stop')}
          variant="secondary"
          icon="keypad-outline"
          onPress={() => pairing.setCameraState('off')}
        />
      );
    }
    return (
      <Button
        label={pairing.isPending ? t('pair.pending') : t('pair.submit')}
        isBusy={pairing.isPending}
        isDisabled={isOffline}
        onPress={() => pairing.submitCode(pairing.code)}
      />
    );
  }

  return (
    <FormScreen
      {...header}
      action={pairing.isPaired ? undefined : header.action}
      offlineDetail={t('offlineDetail')}
      error={pairing.requestError}
      footer={renderFooter()}
    >
      {children}
      {pairing.isPaired ? (
        <PairingResult gate={gate} />
      ) : (
        <PairingCodeEntry gateName={gate.name} pairing={pairing} />
      )}
      <Section
        title={isReplacing ? t('pair.currentDevice') : t('pair.device')}
        footer={isReplacing ? t('pair.replaceHint') : undefined}
      >
        <ControllerDetails controller={gate.controller} />
      </Section>
    </FormScreen>
  );
}
