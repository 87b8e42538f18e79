import { openSettings } from 'expo-linking';
import { Platform, Switch } from 'react-native';

import type { Services, ServicesOptions } from '../services';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { browser } from './browser';
import { clipboard } from './clipboard';
import { CodeScanner } from './code-scanner';
import { crypto } from './crypto';
import { createDisplay } from './display';
import { filePicker } from './file-picker';
import { haptics } from './haptics';
import { IosDateTimePicker } from './ios-date-time-picker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSecureStorage } from './secure-storage';
import { sharing } from './sharing';
import { textScaling } from './text-scaling';

export function createNativeServices({
  apiUrl,
  reportError,
}: ServicesOptions): Services {
  return {
    apiUrl,
    reportError,
    // Expo installs expo/fetch as the global, which streams response bodies.
    fetch: (request) => fetch(request),
    network: createNetwork(reportError),
    secureStorage: createSecureStorage(),
    notifications: createNotifications(),
    sharing,
    clipboard,
    display: createDisplay(reportError),
    textScaling,
    haptics,
    filePicker,
    browser,
    crypto,
    openSystemSettings: openSettings,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    CodeScanner,
    Switch,
  };
}
