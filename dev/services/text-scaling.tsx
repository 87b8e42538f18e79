import type { ReactElement, RefAttributes } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
  type TextStyle,
} from 'react-native';

import type { TextScalingService } from '../../src/services';
import { useFontScale } from '../../src/theme';

const DEFAULT_ROOT_FONT_SIZE_PX = 16;

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'
>;

function readFontScale(): number {
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE_PX;
}

// Cached, because getComputedStyle in each render would force a style recalculation.
let currentFontScale = readFontScale();
window.addEventListener('resize', () => (currentFontScale = readFontScale()));

/** Applies the rule of React Native's `Text`, which react-native-web omits. */
function useScaledStyle({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
}: ScalingProps): TextStyle | undefined {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? Infinity);
  if (!allowFontScaling || scale === 1) {
    return undefined;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

function ScaledText(props: TextProps): ReactElement {
  return <Text {...props} style={[props.style, useScaledStyle(props)]} />;
}

function ScaledTextInput(
  props: TextInputProps & RefAttributes<TextInput>,
): ReactElement {
  return <TextInput {...props} style={[props.style, useScaledStyle(props)]} />;
}

/** Follows the browser's font size setting, which is read at each window resize. */
export const textScaling: TextScalingService = {
  getFontScale: () => currentFontScale,
  addFontScaleListener(listener) {
    window.addEventListener('resize', listener);
    return () => window.removeEventListener('resize', listener);
  },
  Text: ScaledText,
  TextInput: ScaledTextInput,
};
