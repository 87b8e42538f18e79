import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Pauses all queries until the connectivity monitor reaches the server again. */
export function reportServerUnreachable(): void {
  onlineManager.setOnline(false);
}

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** True while the phone has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(
    subscribeToConnectivity,
    () => !onlineManager.isOnline(),
  );
}
