import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones, useTheme } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  /** A `danger` banner is announced by the screen reader. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="captionMedium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton size="compact" color={foreground} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 10 },
});
