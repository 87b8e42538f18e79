import { type ReactElement, useState } from 'react';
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
  const [camera, setCamera] = useState<'off' | 'on' | 'denied'>('off');

  function startCamera(): void {
    Keyboard.dismiss();
    setCamera('on');
  }

  function submitScannedCode(code: string): void {
    setCamera('off');
    pairing.changeCode(code);
    pairing.submitCode(code);
  }

  if (camera === 'on') {
    return (
      <>
        <PairingHeading
          title={t('pair.scan.title')}
          message={t('pair.scan.message', { gateName })}
        />
        <PairingScanner
          onCode={submitScannedCode}
          onPermissionDenied={() => setCamera('denied')}
        />
        <Button
          label={t('pair.scan.stop')}
          variant="secondary"
          icon="keypad-outline"
          onPress={() => setCamera('off')}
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
      {camera === 'denied' && (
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
