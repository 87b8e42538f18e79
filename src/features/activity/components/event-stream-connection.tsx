import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useApi, useIsOffline } from '../../../api';
import { useMembership, useRefreshAccount } from '../../../session';
import { applyStreamedEvent, reloadMissedEvents } from '../stream/event-cache';
import { openEventStream } from '../stream/event-stream';
import { useStreamStatus } from '../stream/stream-status';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Keeps event lists and pass use counts current while the app is in the foreground. */
export function EventStreamConnection(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshAccount = useRefreshAccount();
  const { communityId, community } = useMembership();
  const timeZone = community.timezone;
  const isOffline = useIsOffline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (isOffline || !isForeground) {
      return undefined;
    }
    const closeStream = openEventStream(api, {
      onReady() {
        // The server closes a stream when its member's role changes.
        if (useStreamStatus.getState() === 'reconnecting') {
          void refreshAccount();
        }
        useStreamStatus.setState('live');
        reloadMissedEvents(queryClient, communityId);
      },
      onEvent: (event) =>
        applyStreamedEvent(queryClient, { communityId, timeZone }, event),
      onDisconnect: () => useStreamStatus.setState('reconnecting'),
    });
    return () => {
      closeStream();
      useStreamStatus.setState('connecting');
    };
  }, [
    api,
    queryClient,
    refreshAccount,
    communityId,
    timeZone,
    isOffline,
    isForeground,
  ]);

  return null;
}
