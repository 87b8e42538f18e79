import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';

import { createThemedStyles, motion, radii, spacing } from '../theme';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { announceMessage } from './use-announcement';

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
  title: string;
  message?: string;
}

function ToastCard({
  tone,
  isVisible,
  text1: title,
  text2: message,
}: ToastConfigParams<unknown> & { tone: ToastTone }): ReactElement {
  const styles = useStyles();

  return (
    // A hidden toast stays mounted outside the screen.
    <View aria-hidden={!isVisible} style={styles.card}>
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
  success: (params) => <ToastCard tone="success" {...params} />,
  danger: (params) => <ToastCard tone="danger" {...params} />,
  info: (params) => <ToastCard tone="info" {...params} />,
};

const slideAnimation = { type: 'timing', duration: motion.slowMs } as const;
const instantAnimation = { type: 'timing', duration: 0 } as const;

/** Mount one after the navigator. Each `Modal` adds its own, which takes precedence. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleToast = useRef<ToastShowParams>(null);

  // A toast that is visible when its modal closes moves to the remaining host.
  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      animationConfig={isMotionReduced ? instantAnimation : slideAnimation}
      onShow={(params) => (visibleToast.current = params)}
      onHide={() => (visibleToast.current = null)}
    />
  );
}

/** Shows a toast and announces it to the screen reader. */
export function showToast({ tone, title, message }: ToastContent): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: message,
    visibilityTime: visibilityTimesMs[tone],
  });
  announceMessage(message ? `${title}. ${message}` : title);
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
    backgroundColor: colors.surfaceOverlay,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  texts: { flexShrink: 1 },
}));
