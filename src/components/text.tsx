import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  type ColorName,
  type TextVariant,
  typography,
  useTheme,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, so that a changing counter does not shift. */
  isTabular?: boolean;
}

const tabularStyle: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && tabularStyle,
        style,
      ]}
    />
  );
}
