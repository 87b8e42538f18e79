import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../services';
import { createThemedStyles, spacing } from '../theme';
import { Button } from './button';
import { Modal } from './modal';
import { OfflineBanner } from './offline-banner';
import { QrCode } from './qr-code';
import { Text } from './text';

const MAX_CODE_SIZE = 420;

interface FullScreenCodeProps {
  isVisible: boolean;
  onClose: () => void;
  /** The QR payload. */
  value: string;
  title: string;
  /** The small label above the title. */
  subtitle?: string;
  /** Shown below the code, for example a countdown. */
  children?: ReactNode;
}

/** Shows a QR code at full size and full brightness, and keeps the screen awake. */
export function FullScreenCode({
  isVisible,
  onClose,
  value,
  title,
  subtitle,
  children,
}: FullScreenCodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const codeSize = Math.min(MAX_CODE_SIZE, width - 2 * spacing.screenEdge);
  const { display } = useServices();

  useEffect(
    () => (isVisible ? display.maximizeBrightness() : undefined),
    [display, isVisible],
  );

  return (
    <Modal isVisible={isVisible} label={title} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.screen,
          {
            paddingTop: insets.top + spacing.xs,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <OfflineBanner detail={t('fullScreenCode.offlineDetail')} />
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.titles}>
            {subtitle ? (
              <Text
                variant="label"
                color="accent"
                align="center"
                numberOfLines={2}
              >
                {subtitle}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant="title"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </View>
          <QrCode
            value={value}
            size={codeSize}
            label={t('fullScreenCode.label', { title })}
          />
          <Text color="textSecondary" align="center">
            {t('fullScreenCode.hint')}
          </Text>
          {children ? (
            <View style={{ width: codeSize }}>{children}</View>
          ) : null}
        </ScrollView>
        <Button
          label={t('done')}
          variant="secondary"
          onPress={onClose}
          style={styles.doneButton}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screenEdge,
  },
  titles: { alignSelf: 'stretch', gap: spacing.xs },
  doneButton: { marginHorizontal: spacing.screenEdge },
}));
