import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  maxFontScales,
  radii,
  spacing,
  type Tone,
  tones,
  useIsLargeText,
  useTheme,
} from '../theme';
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
  const isStacked = useIsLargeText();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        isStacked && styles.stackedBanner,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          isStacked ? styles.stackedContent : styles.rowContent,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="captionMedium"
          color={foreground}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <TextButton size="compact" color={foreground} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  stackedBanner: { flexDirection: 'column', alignItems: 'flex-end' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowContent: { flex: 1 },
  stackedContent: { alignSelf: 'stretch' },
  message: { flex: 1, paddingVertical: 10 },
});
