import type { LatLng } from '@keelway/domain/geo';
import type { LocationFix } from '@keelway/domain/guidance';

import type { FixListener, LocationPermission, LocationService } from '../../src/services/location';

interface FakeLocationOptions {
  permission?: LocationPermission;
  /** The user's choice in the system prompt. */
  promptResult?: LocationPermission;
  /** The position that a new watch receives at once. */
  position?: LatLng;
  getNowMs?: () => number;
}

export interface FakeLocation extends LocationService {
  setPermission(permission: LocationPermission): void;
  setPromptResult(permission: LocationPermission): void;
  /** Sends a fix to every watch. It is accurate, stationary and current unless `overrides` says otherwise. */
  emitFix(position: LatLng, overrides?: Partial<LocationFix>): void;
  getOpenSettingsCount(): number;
  isTrackingInBackground(): boolean;
}

export function createFakeLocation(options: FakeLocationOptions = {}): FakeLocation {
  const { getNowMs = Date.now } = options;
  let { permission = 'granted', promptResult = 'granted', position: lastPosition } = options;
  let openSettingsCount = 0;
  const foregroundListeners = new Set<FixListener>();
  const backgroundListeners = new Set<FixListener>();

  function createFix(position: LatLng): LocationFix {
    return { position, accuracyM: 5, headingDeg: null, speedKmh: 0, timestampMs: getNowMs() };
  }

  function addListener(listeners: Set<FixListener>, listener: FixListener): () => void {
    listeners.add(listener);
    void Promise.resolve().then(() => {
      if (lastPosition && permission === 'granted' && listeners.has(listener)) {
        listener(createFix(lastPosition));
      }
    });
    return () => listeners.delete(listener);
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined' || permission === 'denied') {
        permission = promptResult;
      }
      return permission;
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    watchPosition: listener => addListener(foregroundListeners, listener),
    trackPosition: listener => addListener(backgroundListeners, listener),
    setPermission(value) {
      permission = value;
    },
    setPromptResult(value) {
      promptResult = value;
    },
    emitFix(position, overrides) {
      lastPosition = position;
      if (permission === 'granted') {
        const fix = { ...createFix(position), ...overrides };
        [...backgroundListeners, ...foregroundListeners].forEach(listener => listener(fix));
      }
    },
    getOpenSettingsCount: () => openSettingsCount,
    isTrackingInBackground: () => backgroundListeners.size > 0,
  };
}
