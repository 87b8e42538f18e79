import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, radii, useTheme } from '../theme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. Omit it when text beside the meter gives the value. */
  label?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Meter({
  fraction,
  label,
  color = 'brand',
  style,
}: MeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: 4, borderRadius: radii.full },
}));
