import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.js';
import { notificationPreferences } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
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
  return getOnlyRow(
    await db
      .select(preferenceColumns)
      .from(notificationPreferences)
      .where(eq(notificationPreferences.userId, userId)),
  );
}

export async function updateNotificationPreferences(
  { db }: Context,
  userId: string,
  preferences: NotificationPreferences,
): Promise<NotificationPreferences> {
  return getOnlyRow(
    await db
      .update(notificationPreferences)
      .set(preferences)
      .where(eq(notificationPreferences.userId, userId))
      .returning(preferenceColumns),
  );
}
