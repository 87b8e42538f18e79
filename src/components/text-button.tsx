import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, maxFontScales, minHeights } from '../theme';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  size?: 'regular' | 'compact';
  color?: ColorName;
  isDisabled?: boolean;
}

/** An action without a fill or padding, for headers, section labels and banners. */
export function TextButton({
  label,
  onPress,
  size = 'regular',
  color = 'accent',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant={size === 'compact' ? 'captionStrong' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: minHeights.touchTarget,
    minHeight: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
