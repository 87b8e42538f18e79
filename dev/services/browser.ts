import type { BrowserService } from '../../src/services';

const POPUP_POLL_INTERVAL_MS = 100;

/** Returns null while the popup shows another origin, whose URL is unreadable. */
function readPopupUrl(popup: Window): string | null {
  try {
    return popup.location.href;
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
    const popup = window.open(url, 'sign-in', 'width=420,height=720');
    if (popup === null) {
      return Promise.reject(new Error(`the browser blocked a popup of ${url}`));
    }
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        const popupUrl = readPopupUrl(popup);
        const callbackUrl = popupUrl?.startsWith(redirectUri) ? popupUrl : null;
        if (callbackUrl !== null || popup.closed) {
          clearInterval(timer);
          popup.close();
          resolve(callbackUrl);
        }
      }, POPUP_POLL_INTERVAL_MS);
    });
  },
};
