import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type SwitchProps, View } from 'react-native';

import { radii } from '../../src/theme';

/** Has the dimensions of the iOS switch. react-native-web's is smaller and ignores `thumbColor` when on. */
export function Switch({
  accessibilityLabel,
  value,
  onValueChange,
  disabled,
  trackColor,
  thumbColor,
  style,
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        value && styles.checkedTrack,
        {
          backgroundColor:
            (value ? trackColor?.true : trackColor?.false) ?? undefined,
        },
        style,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: radii.full },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 27, height: 27, borderRadius: radii.full },
});
