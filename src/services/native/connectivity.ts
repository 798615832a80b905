import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../connectivity';

export function createNativeConnectivity(): ConnectivityService {
  // The default reachability probe polls a Google host; a failed request to our own backend reports itself instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listeners.forEach(listener => listener());
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
