import { eq } from 'drizzle-orm';
import { notificationPreferences } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { requireRecord } from '../../http/api-error.js';
import type { NotificationPreferences } from './schemas.js';

export const preferenceColumns = {
  ownOpens: notificationPreferences.ownOpens,
  guestEntries: notificationPreferences.guestEntries,
  allEvents: notificationPreferences.allEvents,
};

export async function getNotificationPreferences(
  { db }: Context,
  userId: string,
): Promise<NotificationPreferences> {
  const [storedPreferences] = await db
    .select(preferenceColumns)
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return requireRecord(
    storedPreferences,
    `the notification preference row of user ${userId}`,
  );
}

export async function updateNotificationPreferences(
  { db }: Context,
  userId: string,
  preferences: NotificationPreferences,
): Promise<NotificationPreferences> {
  const [storedPreferences] = await db
    .update(notificationPreferences)
    .set(preferences)
    .where(eq(notificationPreferences.userId, userId))
    .returning(preferenceColumns);
  return requireRecord(
    storedPreferences,
    `the notification preference row of user ${userId}`,
  );
}
