import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  type LocationAccuracy,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermission, LocationService } from '../location';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'PreciseLocation';

const PERMISSION_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** iOS also reports `granted` for approximate location, which is kilometres off. The app can ask again for that. */
async function requireFullAccuracy(
  status: PermissionStatus,
  getAccuracy: () => Promise<LocationAccuracy>,
): Promise<PermissionStatus> {
  if (status !== 'granted') {
    return status;
  }
  // The call rejects when iOS declines to show its prompt.
  const accuracy = await getAccuracy().catch(() => 'reduced');
  return accuracy === 'full' ? 'granted' : 'denied';
}

async function checkStatus(): Promise<PermissionStatus> {
  return Platform.OS === 'ios'
    ? requireFullAccuracy(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE), checkLocationAccuracy)
    : check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION);
}

async function requestStatus(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return requireFullAccuracy(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE), () =>
      requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY }),
    );
  }
  // Android 12 and later require fine and coarse location in one request.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_FINE_LOCATION];
}

export function createLocationPermission(): Pick<LocationService, 'getPermission' | 'requestPermission'> {
  // `check` returns "denied" before the first request and, on Android, after any refusal.
  let lastRefusal: LocationPermission = 'undetermined';
  return {
    async getPermission() {
      const status = await checkStatus();
      return status === 'denied' ? lastRefusal : PERMISSION_BY_STATUS[status];
    },
    async requestPermission() {
      const permission = PERMISSION_BY_STATUS[await requestStatus()];
      lastRefusal = permission === 'granted' ? 'undetermined' : permission;
      return permission;
    },
  };
}
