import type { Handlers } from './handlers';

export type NotificationsState = object;

export function createNotificationsState(): NotificationsState {
  return {};
}

export const notificationsHandlers: Handlers = {};
