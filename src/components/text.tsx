import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import { useServices } from '../services';
import {
  type ColorName,
  maxFontScales,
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
  const { textScaling } = useServices();

  return (
    <textScaling.Text
      maxFontSizeMultiplier={maxFontScales.content}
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
