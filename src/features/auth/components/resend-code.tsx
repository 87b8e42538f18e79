import { Duration } from 'luxon';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, Text, TextButton } from '../../../components';
import { minHeights } from '../../../theme';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  sentAtMs: number;
  /** Hides the hint for an email that has not arrived. */
  hasEnteredCode: boolean;
  isBusy: boolean;
  error?: string;
  onResend: () => void;
}

/** A countdown from `sentAtMs`, then the button that sends a new code. */
export function ResendCode({
  sentAtMs,
  hasEnteredCode,
  isBusy,
  error,
  onResend,
}: ResendCodeProps): ReactElement {
  const { t } = useTranslation('auth');
  const [nowMs, setNowMs] = useState(() => Date.now());
  const elapsedSeconds = Math.max(0, Math.round((nowMs - sentAtMs) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (isWaiting) {
    const countdown = Duration.fromMillis(remainingSeconds * 1000).toFormat(
      'm:ss',
    );
    return (
      <View style={styles.action}>
        <Text variant="caption" color="textSecondary" isTabular>
          {t('code.resendCountdown', { countdown })}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <View style={styles.action}>
        <TextButton
          label={t('code.resend')}
          isDisabled={isBusy}
          onPress={onResend}
        />
      </View>
      <FieldError message={error} />
      {!error && !hasEnteredCode && (
        <Text variant="caption" color="textSecondary">
          {t('code.spamHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: minHeights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
