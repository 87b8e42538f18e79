import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  maxFontScales,
  radii,
  spacing,
  type Tone,
  tones,
  useTheme,
} from '../theme';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <Text
        variant="footnoteStrong"
        color={foreground}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
