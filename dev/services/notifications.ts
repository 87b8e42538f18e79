import { randomUUID } from 'expo-crypto';

import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../../src/services';
import { createElement, showBanner, showDialog } from './system-ui';

const PERMISSION_KEY = 'notifications.permission';
const DEVICE_TOKEN_KEY = 'notifications.deviceToken';
const SHOWN_PUSH_IDS_KEY = 'notifications.shownPushIds';
const POLL_INTERVAL_MS = 1_000;

interface RecordedPush {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined';
}

async function promptForPermission(title: string): Promise<void> {
  const question = createElement('p', {
    textContent: 'Allow Gatepost to send you notifications?',
  });
  const answer = await showDialog(title, [question], ['Allow', "Don't allow"]);
  if (answer !== '') {
    localStorage.setItem(
      PERMISSION_KEY,
      answer === 'Allow' ? 'granted' : 'denied',
    );
  }
}

export async function openSystemSettings(): Promise<void> {
  await promptForPermission('System settings');
  // Returning from the settings of a phone brings the app to the foreground.
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

async function fetchNewPushes(apiUrl: string): Promise<RecordedPush[]> {
  const deviceToken = localStorage.getItem(DEVICE_TOKEN_KEY);
  if (deviceToken === null || readPermission() !== 'granted') {
    return [];
  }
  const response = await fetch(
    `${apiUrl}/dev/pushes?deviceToken=${deviceToken}`,
  );
  const pushes = (await response.json()) as RecordedPush[];
  const shownIds = localStorage.getItem(SHOWN_PUSH_IDS_KEY)?.split(',') ?? [];
  localStorage.setItem(SHOWN_PUSH_IDS_KEY, pushes.map(({ id }) => id).join());
  return pushes.filter(({ id }) => !shownIds.includes(String(id)));
}

/** Shows the pushes that the dev server recorded for this browser as banners. */
export function createNotifications(apiUrl: string): NotificationService {
  const tapListeners = new Set<(data: NotificationData) => void>();

  async function pollPushes(): Promise<void> {
    // The dev server may be restarting; the next poll repeats the request.
    const pushes = await fetchNewPushes(apiUrl).catch(() => []);
    for (const { title, body, data } of pushes) {
      showBanner(title, body, () =>
        tapListeners.forEach((listener) => listener(data)),
      );
    }
    setTimeout(() => void pollPushes(), POLL_INTERVAL_MS);
  }
  void pollPushes();

  return {
    platform: 'ios',
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        await promptForPermission('Notifications');
      }
      return readPermission();
    },
    getDeviceToken() {
      const deviceToken =
        localStorage.getItem(DEVICE_TOKEN_KEY) ?? `preview-${randomUUID()}`;
      localStorage.setItem(DEVICE_TOKEN_KEY, deviceToken);
      return Promise.resolve(deviceToken);
    },
    addDeviceTokenListener: () => () => undefined,
    // A banner disappears by itself, and the preview has no tray.
    dismissAll: () => Promise.resolve(),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
