import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from '../ports/Connectivity';

export function createNetInfoConnectivity(serverUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any answer of our server counts, a 503 included. A captive portal's answer lacks this header.
    reachabilityTest: async (response) => response.headers.has('X-Server-Time'),
    useNativeReachability: false,
  });

  const store = createStore(() => true);
  // Both fields are null while a check is pending.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    store.setState(isConnected !== false && isInternetReachable !== false),
  );

  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
