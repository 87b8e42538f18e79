import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

// Not useColorScheme: in the preview it resubscribes on each render and misses changes.
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getSystemTheme);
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
