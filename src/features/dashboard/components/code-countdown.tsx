import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useServerTimeStep } from '../hooks/use-server-time-step';
import { TOTP_STEP_MS } from '../totp';

const STEP_SECONDS = TOTP_STEP_MS / 1000;

/** Holds the once-a-second state, so that the QR code does not render with it. */
export function CodeCountdown({ align }: { align?: 'center' }): ReactElement {
  const { t } = useTranslation('dashboard');
  const seconds = STEP_SECONDS - (useServerTimeStep(1000) % STEP_SECONDS);

  return (
    <View style={styles.countdown}>
      <Text variant="caption" color="textSecondary" align={align} isTabular>
        {t('pass.countdown', { seconds })}
      </Text>
      <Meter fraction={seconds / STEP_SECONDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm },
});
