import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DestinationProvider } from '../../../components';
import { useAccess } from '../../../session';
import { useTrackAppOpens } from '../../usage/use-track-app-opens';
import { AppProviders } from '../components/app-providers';
import { useHideSplashScreen } from '../hooks/use-hide-splash-screen';
import { AccountLoadingScreen } from '../screens/account-loading-screen';

export function RootLayout(): ReactElement {
  useTrackAppOpens();
  return (
    <AppProviders>
      <DestinationProvider>
        <RootStack />
      </DestinationProvider>
    </AppProviders>
  );
}

/** A route whose guard turns false is replaced by the first route that is allowed. */
function RootStack(): ReactElement {
  const { isSignedIn, account, membership } = useAccess();
  useHideSplashScreen();

  if (isSignedIn && !account) {
    return <AccountLoadingScreen />;
  }
  const hasName = Boolean(account?.user.name);
  const isActiveMember = membership?.status === 'active';

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasName}>
        <Stack.Screen name="name" />
      </Stack.Protected>
      <Stack.Protected guard={hasName}>
        <Stack.Protected guard={isActiveMember}>
          <Stack.Screen name="(member)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isActiveMember}>
          <Stack.Screen name="no-access" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}
