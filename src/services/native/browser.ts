import { openURL } from 'expo-linking';
import {
  getCustomTabsSupportingBrowsersAsync,
  openAuthSessionAsync,
  openBrowserAsync,
} from 'expo-web-browser';
import { Platform } from 'react-native';

import type { BrowserService } from '../services';

/** Without a browser's package, Android resolves a verified app link to this app again. */
async function getBrowserPackage(): Promise<string | undefined> {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const { preferredBrowserPackage, browserPackages } =
    await getCustomTabsSupportingBrowsersAsync();
  return preferredBrowserPackage ?? browserPackages[0];
}

export const browser: BrowserService = {
  async openUrl(url) {
    await openURL(url);
  },
  async openPage(url) {
    await openBrowserAsync(url, { browserPackage: await getBrowserPackage() });
  },
  async openAuthSession(url, redirectUri) {
    const result = await openAuthSessionAsync(url, redirectUri, {
      // The hosted page sets no cookie, so iOS need not ask to share cookies.
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
