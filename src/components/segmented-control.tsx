import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  createThemedStyles,
  maxFontScales,
  minHeights,
  radii,
  spacing,
} from '../theme';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the whole control. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.touchTarget,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { flexGrow: 1, minHeight: minHeights.touchTarget, padding: 3 },
  pressed: { opacity: 0.7 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input - 3,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
