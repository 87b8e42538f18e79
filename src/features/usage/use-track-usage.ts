import { useCallback } from 'react';

import { type BodyOf, useAnonymousApi } from '../../api';

type UsageEventName = BodyOf<'/usage-events', 'post'>['eventName'];

/** Increments a daily counter on the server. The request identifies nobody. */
export function useTrackUsage(): (eventName: UsageEventName) => void {
  const api = useAnonymousApi();
  return useCallback(
    (eventName) => {
      // A lost count is not worth a retry or an error message.
      api.post('/usage-events', { body: { eventName } }).catch(() => undefined);
    },
    [api],
  );
}
