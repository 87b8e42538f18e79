import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAnonymousApi } from './api-context';
import { reportServerUnreachable, useIsOffline } from './connectivity';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Tells TanStack Query when the app is in the foreground and when it is
 * offline. Only an answer from the server ends the offline state, since a phone
 * can have a network that leads nowhere.
 */
export function useConnectivityMonitor(): void {
  const api = useAnonymousApi();
  const isOffline = useIsOffline();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) {
        reportServerUnreachable();
      }
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, []);

  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    const probes = new AbortController();
    const probeServer = (): void => {
      if (focusManager.isFocused()) {
        api.get('/health', { signal: probes.signal }).then(
          () => onlineManager.setOnline(true),
          // The next probe follows after PROBE_INTERVAL_MS.
          () => undefined,
        );
      }
    };
    probeServer();
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(probeServer);
    return () => {
      probes.abort();
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }, [api, isOffline]);
}
