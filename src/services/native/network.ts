import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import type { NetworkService, Services } from '../services';

// isInternetReachable is ignored: the server may be on a network without internet access.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(
  reportError: Services['reportError'],
): NetworkService {
  return {
    addListener(listener) {
      let isInitialStateObsolete = false;

      const subscription = addNetworkStateListener((state) => {
        isInitialStateObsolete = true;
        listener(isConnected(state));
      });
      getNetworkStateAsync().then((state) => {
        if (!isInitialStateObsolete) {
          listener(isConnected(state));
        }
      }, reportError);

      return () => {
        isInitialStateObsolete = true;
        subscription.remove();
      };
    },
  };
}
