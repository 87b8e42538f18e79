import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOffline } from '../../../api';
import {
  Button,
  FullScreenCode,
  Icon,
  PressableScale,
  QrCode,
  Text,
} from '../../../components';
import { useCurrentUser, useMembership } from '../../../session';
import { spacing, useIsLargeText } from '../../../theme';
import { useAddToWallet } from '../hooks/use-add-to-wallet';
import { useServerTimeStep } from '../hooks/use-server-time-step';
import { computeTotp, TOTP_STEP_MS } from '../totp';
import { CodeCountdown } from './code-countdown';

export const CODE_SIZE = 132;
const NARROW_CODE_SIZE = 112;
const LARGE_TEXT_CODE_SIZE = 200;
/** Below this window width, the Wallet button does not fit beside the code. */
const MIN_SIDE_BY_SIDE_WIDTH = 370;

export interface FullScreenProps {
  isFullScreen: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
}

export function ResidentCode({
  secret,
  isFullScreen,
  onFullScreenChange,
}: FullScreenProps & { secret: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH;
  const { name } = useCurrentUser();
  const { id: membershipId, community } = useMembership();
  const { addToWallet, isAdding } = useAddToWallet();
  const step = useServerTimeStep(TOTP_STEP_MS);
  const qrPayload = `R.${membershipId}.${computeTotp(secret, step)}`;

  const inlineCodeSize = isNarrow ? NARROW_CODE_SIZE : CODE_SIZE;
  const walletButton = (
    <Button
      label={t('wallet.add')}
      icon="wallet-outline"
      variant="secondary"
      size="compact"
      isBusy={isAdding}
      isDisabled={isOffline}
      onPress={addToWallet}
    />
  );

  return (
    <View style={styles.stack}>
      <View style={isLargeText ? styles.stack : styles.columns}>
        <PressableScale
          aria-label={t('pass.showFullScreen')}
          onPress={() => onFullScreenChange(true)}
          style={styles.code}
        >
          <QrCode
            value={qrPayload}
            size={isLargeText ? LARGE_TEXT_CODE_SIZE : inlineCodeSize}
            label={t('pass.codeLabel')}
          />
        </PressableScale>
        <View style={[styles.details, isNarrow && styles.centeredDetails]}>
          {/* A second touch target for the code's action. Screen readers get its text only. */}
          <Pressable
            accessible={false}
            focusable={false}
            onPress={() => onFullScreenChange(true)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="bodyStrong" style={styles.title}>
                {t('pass.title')}
              </Text>
              {!isNarrow && (
                <Icon name="expand-outline" size={18} color="textSecondary" />
              )}
            </View>
            <CodeCountdown />
          </Pressable>
          {!isNarrow && walletButton}
        </View>
      </View>
      {isNarrow && walletButton}
      <FullScreenCode
        isVisible={isFullScreen}
        onClose={() => onFullScreenChange(false)}
        value={qrPayload}
        title={name ?? t('pass.title')}
        subtitle={community.name}
      >
        <CodeCountdown align="center" />
      </FullScreenCode>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  code: { alignSelf: 'center' },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  centeredDetails: { justifyContent: 'center' },
  pressed: { opacity: 0.8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
