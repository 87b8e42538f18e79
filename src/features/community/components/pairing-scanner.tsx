import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components';
import { useServices } from '../../../services';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { parsePairingCode } from '../pairing-code';

interface PairingScannerProps {
  onCode: (pairingCode: string) => void;
  onPermissionDenied: () => void;
}

/** Keeps scanning until a QR code holds a pairing code. */
export function PairingScanner({
  onCode,
  onPermissionDenied,
}: PairingScannerProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { CodeScanner, haptics } = useServices();
  const [error, setError] = useState<string>();

  function handleScan(text: string): void {
    const pairingCode = parsePairingCode(text);
    if (pairingCode) {
      onCode(pairingCode);
    } else {
      haptics.play('error');
      setError(t('pair.scan.otherCode'));
    }
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <CodeScanner
          style={StyleSheet.absoluteFill}
          onScan={handleScan}
          onPermissionDenied={onPermissionDenied}
        />
        <View style={styles.target} />
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flex: 1,
    margin: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.brand,
    pointerEvents: 'none',
  },
}));
