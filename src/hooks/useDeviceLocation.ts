import type { LocationFix } from '@keelway/domain/guidance';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { LocationPermission } from '../services/location';
import { useServices } from '../services/ServicesContext';

export interface DeviceLocation {
  permission: LocationPermission;
  /** The latest fix; null before the first one and without the permission. */
  fix: LocationFix | null;
  /** Asks for the permission where the system allows it, and resolves to whether it is granted. */
  requestAccess(): Promise<boolean>;
}

/** Watches the position while the screen is focused. It never prompts by itself. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<LocationPermission>('undetermined');
  const [fix, setFix] = useState<LocationFix | null>(null);
  const isGranted = permission === 'granted';

  // The user can change the permission on another screen, or in the system settings.
  useEffect(() => {
    const readPermission = (): void => void location.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [location, isFocused]);

  useEffect(
    () => (isGranted && isFocused ? location.watchPosition(setFix) : undefined),
    [location, isGranted, isFocused],
  );

  return {
    permission,
    fix: isGranted ? fix : null,
    async requestAccess() {
      const answer = await location.requestPermission();
      setPermission(answer);
      return answer === 'granted';
    },
  };
}
