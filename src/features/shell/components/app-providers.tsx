import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { SessionProvider } from '../../../session';
import { createThemedStyles, fontAssets } from '../../../theme';
import { useNavigationTheme } from '../hooks/use-navigation-theme';
import { CrashScreen } from '../screens/crash-screen';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const navigationTheme = useNavigationTheme();
  const { reportError } = useServices();
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...Ionicons.font,
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="auto" />
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => reportError(error)}
            >
              <SessionProvider>
                {areFontsLoaded || fontError ? children : null}
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
