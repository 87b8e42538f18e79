import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

// One subscription for all components, so that they change theme in the same render.
const useAppearanceStore = create(() => ({
  colorScheme: Appearance.getColorScheme(),
}));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearanceStore.setState({ colorScheme }),
);

export function useTheme(): Theme {
  return useAppearanceStore().colorScheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
