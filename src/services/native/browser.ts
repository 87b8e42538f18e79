import { openURL } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import type { BrowserService } from '../services';

export const browser: BrowserService = {
  async openUrl(url) {
    await openURL(url);
  },
  async openPage(url) {
    await openBrowserAsync(url);
  },
  async openAuthSession(url, redirectUri) {
    const result = await openAuthSessionAsync(url, redirectUri, {
      // The hosted page sets no cookie, so iOS need not ask to share cookies.
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
