import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { type Services, useServices } from '../services';
import { useAnonymousApi } from './api-context';
import type { ApiClient } from './client';
import { reportServerUnreachable, useIsOffline } from './connectivity';

const PROBE_INTERVAL_MS = 2_000;

/** Calls `listener` each time the network state changes from disconnected to connected. */
function subscribeToReconnection(
  network: Services['network'],
  listener: () => void,
): () => void {
  let wasDisconnected = false;
  return network.addListener((isConnected) => {
    if (isConnected && wasDisconnected) {
      listener();
    }
    wasDisconnected = !isConnected;
  });
}

/**
 * Requests /health at each interval, reconnection and return to the foreground,
 * and returns the function that stops it. There is no immediate probe: it would
 * loop without delay while only one operation is unreachable.
 */
function startHealthProbes(
  api: ApiClient,
  network: Services['network'],
): () => void {
  const abortController = new AbortController();

  function probeServer(): void {
    if (focusManager.isFocused()) {
      api.get('/health', { signal: abortController.signal }).then(
        () => onlineManager.setOnline(true),
        // The next probe follows after PROBE_INTERVAL_MS.
        () => undefined,
      );
    }
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(probeServer);
  const unsubscribeFromNetwork = subscribeToReconnection(network, probeServer);
  return () => {
    abortController.abort();
    clearInterval(timer);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
  };
}

/**
 * Updates TanStack Query's focus and online state. Only a response from the
 * server ends the offline state, since a connected network may have no route to it.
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

  useEffect(
    () => (isOffline ? startHealthProbes(api, network) : undefined),
    [api, network, isOffline],
  );
}
