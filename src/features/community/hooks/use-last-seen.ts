import type { Schemas } from '../../../api';
import { useMembership, useServerNow } from '../../../session';
import { formatTimeAgo } from '../../../time';

const UPDATE_INTERVAL_MS = 10_000;
const MS_PER_MINUTE = 60_000;

interface LastSeen {
  /** "Just now", "12 min ago" or "10:15 PM" */
  text: string;
  isWithinLastMinute: boolean;
}

/** Returns undefined when `controller` has never connected. */
export function useLastSeen(
  controller: Schemas['Gate']['controller'],
): LastSeen | undefined {
  const { community } = useMembership();
  const now = useServerNow(UPDATE_INTERVAL_MS);
  const lastSeenAt = controller?.lastSeenAt;

  if (!lastSeenAt) {
    return undefined;
  }
  return {
    text: formatTimeAgo(lastSeenAt, community.timezone, now),
    isWithinLastMinute: now.getTime() - Date.parse(lastSeenAt) < MS_PER_MINUTE,
  };
}
