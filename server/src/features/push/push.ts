import { z } from 'zod';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import { pushDevices } from '../../db/schema/index.js';
import type { PushText } from './messages.js';
import type { PushData, PushPlatform } from './push-sender.js';

const PUSH_LIFETIME_MS = 10 * MINUTE_MS;

export const eventSourceSchema = z.object({ eventId: z.uuid() });

export const controllerAlertSchema = z.object({
  gateId: z.uuid(),
  status: z.enum(['offline', 'online']),
  raisedAt: z.iso.datetime(),
});
export type ControllerAlert = z.infer<typeof controllerAlertSchema>;

/** What a push is about. Jobs store it in place of the text and the token. */
export const pushSourceSchema = z.union([
  eventSourceSchema,
  controllerAlertSchema,
]);
export type PushSource = z.infer<typeof pushSourceSchema>;

export interface PushDevice {
  /** Identifies the device in jobs and logs; a session has one device. */
  sessionId: string;
  token: string;
  platform: PushPlatform;
}

export const deviceColumns = {
  sessionId: pushDevices.sessionId,
  token: pushDevices.expoToken,
  platform: pushDevices.platform,
};

/** One notification for one device. */
export interface Push extends PushText {
  source: PushSource;
  device: PushDevice;
  data: PushData;
}

export function getPushExpiry(occurredAt: Date): string {
  return addMilliseconds(occurredAt, PUSH_LIFETIME_MS).toISOString();
}
