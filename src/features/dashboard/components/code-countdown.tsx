import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useServerTimeStep } from '../hooks/use-server-time-step';
import { TOTP_STEP_MS } from '../totp';

const SECOND_MS = 1000;
const STEP_SECONDS = TOTP_STEP_MS / SECOND_MS;

/** Holds the once-a-second state, so that the QR code does not render with it. */
export function CodeCountdown({ align }: { align?: 'center' }): ReactElement {
  const { t } = useTranslation('dashboard');
  const unixSeconds = useServerTimeStep(SECOND_MS);
  const remainingSeconds = STEP_SECONDS - (unixSeconds % STEP_SECONDS);

  return (
    <View style={styles.countdown}>
      <Text variant="caption" color="textSecondary" align={align} isTabular>
        {t('pass.countdown', { seconds: remainingSeconds })}
      </Text>
      <Meter fraction={remainingSeconds / STEP_SECONDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm },
});
