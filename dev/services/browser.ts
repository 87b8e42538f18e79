import type { BrowserService } from '../../src/services';

const POPUP_POLL_INTERVAL_MS = 100;

/** Returns null while the popup shows another origin, whose URL is unreadable. */
function readPopupFragment(popup: Window): string | null {
  try {
    return popup.location.hash.slice(1);
  } catch {
    return null;
  }
}

function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

export const browser: BrowserService = {
  openUrl: openTab,
  openPage: openTab,

  openAuthSession(url, redirectUri) {
    // The dev server redirects to this origin, with the callback URL as the fragment.
    const popupUrl = new URL(url);
    popupUrl.searchParams.set('preview_origin', location.origin);
    const popup = window.open(popupUrl, 'sign-in', 'width=420,height=720');
    if (popup === null) {
      return Promise.reject(new Error(`the browser blocked a popup of ${url}`));
    }
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        const fragment = readPopupFragment(popup);
        const callbackUrl = fragment?.startsWith(redirectUri) ? fragment : null;
        if (callbackUrl !== null || popup.closed) {
          clearInterval(timer);
          popup.close();
          resolve(callbackUrl);
        }
      }, POPUP_POLL_INTERVAL_MS);
    });
  },
};
