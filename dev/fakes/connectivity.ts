import type { ConnectivityService } from '../../src/services/connectivity';

export interface FakeConnectivity extends ConnectivityService {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const listeners = new Set<() => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}
