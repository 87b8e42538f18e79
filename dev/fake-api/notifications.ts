import type { Schemas } from '../../src/api';
import type { Handlers } from './handlers';

export interface NotificationsState {
  notificationPreferences: Schemas['NotificationPreferences'];
}

export function createNotificationsState(): NotificationsState {
  return {
    notificationPreferences: {
      ownOpens: true,
      guestEntries: true,
      allEvents: false,
    },
  };
}

export const notificationsHandlers: Handlers = {
  'GET /me/notification-preferences': (state) => state.notificationPreferences,
  'PUT /me/notification-preferences': (state, { body }) =>
    Object.assign(state.notificationPreferences, body),
  'PUT /me/push-device': () => undefined,
  'POST /me/push-device/test': () => undefined,
};
