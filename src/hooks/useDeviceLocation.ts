import type { LocationFix } from '@keelway/domain/guidance';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { type LocationAccess, useLocationPermission } from './useLocationPermission';

export interface DeviceLocation extends LocationAccess {
  /** The latest fix; null before the first one and without the permission. */
  fix: LocationFix | null;
}

/** Watches the position while the screen is focused. It never prompts by itself. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const access = useLocationPermission();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const isGranted = access.permission === 'granted';

  useEffect(
    () => (isGranted && isFocused ? location.watchPosition(setFix) : undefined),
    [location, isGranted, isFocused],
  );

  return { ...access, fix: isGranted ? fix : null };
}
