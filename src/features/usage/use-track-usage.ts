import { useCallback } from 'react';

import { type BodyOf, useAnonymousApi } from '../../api';

type UsageEventName = BodyOf<'/usage-events', 'post'>['eventName'];

/** Increments a daily counter on the server. The request carries no user or community id. */
export function useTrackUsage(): (eventName: UsageEventName) => void {
  const api = useAnonymousApi();
  return useCallback(
    (eventName) => {
      // Counting is best effort: a failure is neither retried nor shown.
      api.post('/usage-events', { body: { eventName } }).catch(() => undefined);
    },
    [api],
  );
}
