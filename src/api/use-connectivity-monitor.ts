import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';
import { useAnonymousApi } from './api-context';
import { reportServerUnreachable, useIsOffline } from './connectivity';

const PROBE_INTERVAL_MS = 2_000;

/**
 * Tells TanStack Query when the app is in the foreground and when it is
 * offline. Only an answer from the server ends the offline state, since a phone
 * can have a network that leads nowhere.
 */
export function useConnectivityMonitor(): void {
  const api = useAnonymousApi();
  const { network } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      network.addListener((isConnected) => {
        if (!isConnected) {
          reportServerUnreachable();
        }
      }),
    [network],
  );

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
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(probeServer);
    // The first probe waits for the timer or a reconnection. An immediate one
    // would loop without delay while only one operation is unreachable.
    let wasDisconnected = false;
    const removeNetworkListener = network.addListener((isConnected) => {
      if (isConnected && wasDisconnected) {
        probeServer();
      }
      wasDisconnected = !isConnected;
    });
    return () => {
      probes.abort();
      clearInterval(timer);
      unsubscribeFromFocus();
      removeNetworkListener();
    };
  }, [api, network, isOffline]);
}
