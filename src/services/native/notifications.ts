import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import type { NotificationPermission, NotificationService } from '../services';

/** The `channel_id` that the server sends to FCM. */
const ANDROID_CHANNEL_ID = 'gate_activity';

function toPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('device.notificationChannel'),
      importance: AndroidImportance.HIGH,
    });
  }
}

export function createNotifications(): NotificationService {
  let lastTappedId: string | undefined;

  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await requestPermissionsAsync());
    },

    async getDeviceToken() {
      // Before Android 13 the permission is granted without requestPermission.
      await createAndroidChannel();
      const token = await getDevicePushTokenAsync();
      return String(token.data);
    },

    addDeviceTokenListener(listener) {
      const subscription = addPushTokenListener((token) =>
        listener(String(token.data)),
      );
      return () => subscription.remove();
    },

    dismissAll: dismissAllNotificationsAsync,

    addTapListener(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        if (response === null) {
          return;
        }
        clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        // The launch response can arrive as both the last response and an event.
        if (identifier !== lastTappedId) {
          lastTappedId = identifier;
          listener(content.data ?? {});
        }
      }

      const subscription =
        addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
