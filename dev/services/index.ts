import type { Services, ServicesOptions } from '../../src/services';
import { clipboard } from '../../src/services/native/clipboard';
import { crypto } from '../../src/services/native/crypto';
import { createNetwork } from '../../src/services/native/network';
import { browser } from './browser';
import { CodeScanner } from './code-scanner';
import { DateTimePicker } from './date-time-picker';
import { filePicker } from './file-picker';
import { createNotifications, openSystemSettings } from './notifications';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { Switch } from './switch';
import { textScaling } from './text-scaling';

/** The services of the browser preview. A browser has no brightness or haptics. */
export function createBrowserServices({
  apiUrl,
  reportError,
}: ServicesOptions): Services {
  return {
    apiUrl,
    reportError,
    fetch: (request) => fetch(request),
    network: createNetwork(reportError),
    secureStorage,
    notifications: createNotifications(apiUrl),
    sharing,
    clipboard,
    display: { maximizeBrightness: () => () => undefined },
    textScaling,
    haptics: { play: () => undefined },
    filePicker,
    browser,
    crypto,
    openSystemSettings,
    DateTimePicker,
    CodeScanner,
    Switch,
  };
}
