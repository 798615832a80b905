import { type LocationFix, SIGNAL_TIMEOUT_MS } from '@keelway/domain/guidance';
import Geolocation, { type GeolocationOptions, type GeolocationResponse } from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { FixListener, LocationService } from '../location';
import { createLocationPermission } from './locationPermission';

const KMH_PER_METER_PER_SECOND = 3.6;
/** Android reports a heading of 0 when it has none, so a heading counts only above this speed. */
const MIN_HEADING_SPEED_KMH = 1;
const WATCH_RETRY_DELAY_MS = 10_000;

// The library's defaults are one fix every 10 s and every 100 m.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

/** iOS marks an unknown speed or course with a negative value. */
function convertToFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  const speedKmh = coords.speed !== null && coords.speed >= 0 ? coords.speed * KMH_PER_METER_PER_SECOND : null;
  const isMoving = speedKmh !== null && speedKmh >= MIN_HEADING_SPEED_KMH;
  return {
    position: { lat: coords.latitude, lon: coords.longitude },
    accuracyM: coords.accuracy,
    headingDeg: isMoving && coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    speedKmh,
    timestampMs: timestamp,
  };
}

export function createNativeLocation(): LocationService {
  const foregroundListeners = new Set<FixListener>();
  const backgroundListeners = new Set<FixListener>();
  // All listeners share one native watch, because the library reuses the ids of concurrent watches.
  let watchId: number | null = null;
  let lastFix: LocationFix | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Geolocation 3.4.0 drops `enableBackgroundLocationUpdates` on iOS. It enables background updates only in
  // `requestAuthorization` at the level "always", which `trackPosition` calls.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'always',
    locationProvider: 'playServices',
  });

  function emitFix(response: GeolocationResponse): void {
    const fix = convertToFix(response);
    lastFix = fix;
    [...backgroundListeners, ...foregroundListeners].forEach(listener => listener(fix));
  }

  /** Android abandons a watch that starts while location is switched off; iOS resumes by itself. */
  function scheduleRetry(): void {
    if (Platform.OS === 'android') {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(restartWatch, WATCH_RETRY_DELAY_MS);
    }
  }

  function stopWatch(): void {
    clearTimeout(retryTimer);
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function updateWatch(): void {
    const isInBackground = AppState.currentState === 'background';
    if (backgroundListeners.size > 0 || (foregroundListeners.size > 0 && !isInBackground)) {
      watchId ??= Geolocation.watchPosition(emitFix, scheduleRetry, WATCH_OPTIONS);
    } else {
      stopWatch();
    }
  }

  function restartWatch(): void {
    stopWatch();
    updateWatch();
  }

  function addListener(listeners: Set<FixListener>, listener: FixListener): () => void {
    listeners.add(listener);
    updateWatch();
    return () => {
      listeners.delete(listener);
      updateWatch();
    };
  }

  // A restart resumes updates that iOS paused while the boat lay still. Android starts a watch asynchronously, and
  // never stops one that is cleared while it starts, as would happen when the permission prompt closes.
  AppState.addEventListener('change', state =>
    state === 'active' && Platform.OS === 'ios' ? restartWatch() : updateWatch(),
  );

  return {
    ...createLocationPermission(),
    openSettings: () => openSettings('application'),
    watchPosition(listener) {
      if (lastFix && Date.now() - lastFix.timestampMs < SIGNAL_TIMEOUT_MS) {
        listener(lastFix);
      }
      return addListener(foregroundListeners, listener);
    },
    trackPosition(listener) {
      if (Platform.OS === 'ios') {
        Geolocation.requestAuthorization();
      }
      return addListener(backgroundListeners, listener);
    },
  };
}
