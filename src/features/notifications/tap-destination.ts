import { z } from 'zod';

import type { Destination } from '../../components';
import type { NotificationData } from '../../services';

const tapDataSchema = z.object({
  communityId: z.guid(),
  passId: z.guid().optional(),
  eventId: z.guid().optional(),
  gateId: z.guid().optional(),
});

/** Returns undefined for a push that is about no record, such as the test notification. */
export function getTapDestination(
  data: NotificationData,
): Destination | undefined {
  const result = tapDataSchema.safeParse(data);
  if (!result.success) {
    return undefined;
  }
  const { communityId, passId, eventId, gateId } = result.data;
  if (passId) {
    return { communityId, path: `/passes/${passId}` };
  }
  if (eventId) {
    return { communityId, path: `/events/${eventId}` };
  }
  return gateId ? { communityId, path: `/gates/${gateId}` } : undefined;
}
