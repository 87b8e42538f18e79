import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, Button, CodeInput } from '../../../components';
import { useServices } from '../../../services';
import type { Pairing } from '../hooks/use-pairing';
import { PAIRING_CODE_LENGTH } from '../pairing-code';
import { PairingHeading } from './pairing-heading';
import { PairingScanner } from './pairing-scanner';

interface PairingCodeEntryProps {
  gateName: string;
  pairing: Pairing;
}

export function PairingCodeEntry({
  gateName,
  pairing,
}: PairingCodeEntryProps): ReactElement {
  const { t } = useTranslation('community');
  const { openSystemSettings, reportError } = useServices();
  const { cameraState, setCameraState } = pairing;

  function startCamera(): void {
    Keyboard.dismiss();
    setCameraState('on');
  }

  function submitScannedCode(code: string): void {
    setCameraState('off');
    pairing.changeCode(code);
    pairing.submitCode(code);
  }

  if (cameraState === 'on') {
    return (
      <>
        <PairingHeading
          title={t('pair.scan.title')}
          message={t('pair.scan.message', { gateName })}
        />
        <PairingScanner
          onCode={submitScannedCode}
          onPermissionDenied={() => setCameraState('denied')}
        />
      </>
    );
  }
  return (
    <>
      <PairingHeading
        icon="hardware-chip-outline"
        title={t('pair.enter.title')}
        message={t('pair.enter.message', { gateName })}
      />
      <CodeInput
        label={t('pair.enter.label')}
        length={PAIRING_CODE_LENGTH}
        kind="alphanumeric"
        value={pairing.code}
        error={pairing.codeError}
        onChangeText={pairing.changeCode}
        onComplete={pairing.submitCode}
      />
      <Button
        label={t('pair.scan.start')}
        variant="secondary"
        icon="scan-outline"
        isDisabled={pairing.isPending}
        onPress={startCamera}
      />
      {cameraState === 'denied' && (
        <Banner
          icon="videocam-off-outline"
          message={t('pair.scan.denied')}
          action={{
            label: t('pair.scan.openSettings'),
            onPress: () => void openSystemSettings().catch(reportError),
          }}
        />
      )}
    </>
  );
}
