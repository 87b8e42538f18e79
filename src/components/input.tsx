import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputProps,
} from 'react-native';

import { useServices } from '../services';
import { maxFontScales, typography, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` in the theme's font and colors. Its parent draws the frame and the focus state. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const { colors } = useTheme();
  const { textScaling } = useServices();

  return (
    <textScaling.TextInput
      maxFontSizeMultiplier={maxFontScales.content}
      placeholderTextColor={colors.textSecondary}
      // Android takes its cursor and selection colors from the native theme.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
