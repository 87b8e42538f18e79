import '@expo/metro-runtime';

import { captureException, init as initSentry } from '@sentry/react-native';

import { createSentryOptions } from './src/features/crash-reports/sentry-options';
import { registerApp } from './src/root';
import { createNativeServices } from './src/services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

if (sentryDsn) {
  initSentry(createSentryOptions(sentryDsn));
}
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be set to the server's PUBLIC_URL at build time",
  );
}

registerApp(
  createNativeServices({
    apiUrl: apiUrl.replace(/\/+$/, ''),
    reportError: (error) => void captureException(error),
  }),
);
