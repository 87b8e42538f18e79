import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type Services, ServicesProvider } from './services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app with the services that the entry point has chosen. */
export function registerApp(services: Services): void {
  // The first screen hides the splash screen once it can draw from the cache.
  void preventAutoHideAsync();

  registerRootComponent(function Root(): ReactNode {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  });
}
