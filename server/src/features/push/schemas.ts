import { z } from 'zod';
import { pushPlatform } from '../../db/schema/index.js';

export const notificationPreferencesSchema = z
  .object({
    ownOpens: z.boolean(),
    guestEntries: z.boolean(),
    allEvents: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.infer<
  typeof notificationPreferencesSchema
>;

export const deviceRegistrationSchema = z.object({
  // An APNs token becomes a segment of the request path.
  expoToken: z
    .string()
    .max(1024)
    .regex(/^[\w-][\w:.-]*$/, 'must be the native APNs or FCM device token')
    .describe('The native APNs or FCM device token.'),
  platform: z.enum(pushPlatform.enumValues),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
