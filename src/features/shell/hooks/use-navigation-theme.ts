import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '../../../theme';

/** The colors that navigators draw behind and between screens. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
