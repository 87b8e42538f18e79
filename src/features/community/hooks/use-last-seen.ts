import type { Schemas } from '../../../api';
import { useMembership, useServerNow } from '../../../session';
import { formatTimeAgo } from '../../../time';

const UPDATE_INTERVAL_MS = 10_000;

/** "Just now", "12 min ago" or "10:15 PM"; undefined when `controller` has never connected. */
export function useLastSeen(
  controller: Schemas['Gate']['controller'],
): string | undefined {
  const { community } = useMembership();
  const now = useServerNow(UPDATE_INTERVAL_MS);

  return controller?.lastSeenAt
    ? formatTimeAgo(controller.lastSeenAt, community.timezone, now)
    : undefined;
}
