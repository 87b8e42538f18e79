import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode, type Schemas, useIsOffline } from '../../../api';
import { Banner } from '../../../components';
import { useMembership } from '../../../session';
import { spacing } from '../../../theme';
import { isUnanswered } from '../hooks/use-open-gate';
import { useResidentSecret } from '../hooks/use-resident-secret';

interface GateAdviceProps {
  gate: Schemas['Gate'];
  /** The failure of the latest request to open `gate`. */
  error: Error | null;
  onShowPass: () => void;
}

function getFailureKind(error: Error): 'unanswered' | 'rateLimited' | 'failed' {
  if (isUnanswered(error)) {
    return 'unanswered';
  }
  return hasErrorCode(error, 'rate_limited') ? 'rateLimited' : 'failed';
}

/** A banner with the next step when the button cannot open the gate, otherwise null. */
export function GateAdvice({
  gate,
  error,
  onShowPass,
}: GateAdviceProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const router = useRouter();
  const isOffline = useIsOffline();
  const { role } = useMembership();
  const { secret } = useResidentSecret();

  if (!isOffline && !gate.controller) {
    return role === 'manager' ? (
      <Banner
        style={styles.banner}
        icon="hardware-chip-outline"
        message={t('advice.unpairedForManager')}
        action={{
          label: t('gate.pair'),
          onPress: () => router.push(`/gates/${gate.id}/pair`),
        }}
      />
    ) : (
      <Banner
        style={styles.banner}
        icon="hardware-chip-outline"
        message={t('advice.unpairedForResident')}
      />
    );
  }
  // The scanner needs the controller's connection too, so the pass is not offered.
  if (!isOffline && gate.controller?.status === 'offline') {
    return (
      <Banner
        style={styles.banner}
        icon="keypad-outline"
        message={t('advice.offline')}
      />
    );
  }
  if (!error || hasErrorCode(error, 'controller_offline')) {
    return null;
  }
  return (
    <Banner
      style={styles.banner}
      message={t(`advice.${getFailureKind(error)}`)}
      action={
        secret ? { label: t('open.showPass'), onPress: onShowPass } : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
});
