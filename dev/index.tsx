import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/root';
import type { Services } from '../src/services';
import type * as nativeServices from '../src/services/native';
import type * as browserServices from './services';

const DEV_SERVER_PORT = 4000;

function reportError(error: unknown): void {
  console.error(error);
}

function getApiUrl(bundleHostname: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${bundleHostname}:${DEV_SERVER_PORT}`
  );
}

// Each set of services throws when imported on the other's platform, so neither is imported statically.
/* eslint-disable @typescript-eslint/no-require-imports */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const { createBrowserServices } =
      require('./services') as typeof browserServices;
    // Each end-to-end test points the preview at its own server through this key.
    const apiUrl =
      localStorage.getItem('gatepost.apiUrl') ?? getApiUrl(location.hostname);
    return createBrowserServices({ apiUrl, reportError });
  }
  const { createNativeServices } =
    require('../src/services/native') as typeof nativeServices;
  const bundleHostname =
    Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createNativeServices({
    apiUrl: getApiUrl(bundleHostname),
    reportError,
  });
}

registerApp(createServices());
