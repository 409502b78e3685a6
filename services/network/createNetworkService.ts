import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from './NetworkService';

export function createNetworkService(): NetworkService {
  return {
    onReconnect(listener) {
      // The initial state is unknown. An extra retry is harmless, and a missed one delays sync.
      let wasOnline = false;
      const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
        // Android repeats the current state whenever a capability of the network changes.
        const hasReconnected = isInternetReachable && !wasOnline;
        wasOnline = isInternetReachable;
        if (hasReconnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
