import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, spacing } from '../theme';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type ToastTone = 'success' | 'danger' | 'info';

const toneIcons: Record<ToastTone, IconName> = {
  success: 'checkmark',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
};

const visibilityTimesMs: Record<ToastTone, number> = {
  success: 2500,
  danger: 5000,
  info: 4000,
};

interface ToastContent {
  tone: ToastTone;
  title?: string;
  message?: string;
}

function ToastCard({ tone, title, message }: ToastContent): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <IconTile icon={toneIcons[tone]} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, text2 }) => (
    <ToastCard tone="success" title={text1} message={text2} />
  ),
  danger: ({ text1, text2 }) => (
    <ToastCard tone="danger" title={text1} message={text2} />
  ),
  info: ({ text1, text2 }) => (
    <ToastCard tone="info" title={text1} message={text2} />
  ),
};

/** Mount once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

/** Shows a toast and announces it to the screen reader. */
export function showToast({
  tone,
  title,
  message,
}: ToastContent & { title: string }): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: message,
    visibilityTime: visibilityTimesMs[tone],
  });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  texts: { flexShrink: 1 },
}));
