import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { LocationPermission } from '../services/location';
import { useServices } from '../services/ServicesContext';

const usePermissionStore = create<{ permission: LocationPermission | null }>(() => ({ permission: null }));

function setPermission(permission: LocationPermission): void {
  usePermissionStore.setState({ permission });
}

interface LocationAccess {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  /** Asks for the permission where the system allows it, and resolves to whether it is granted. */
  requestAccess(): Promise<boolean>;
}

/** The location permission, shared by all screens. It never prompts by itself. */
export function useLocationPermission(): LocationAccess {
  const { location } = useServices();
  const permission = usePermissionStore(state => state.permission);

  // The user can change the permission in the system settings.
  useEffect(() => {
    const readPermission = (): void => void location.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [location]);

  return {
    permission,
    async requestAccess() {
      const newPermission = await location.requestPermission();
      setPermission(newPermission);
      return newPermission === 'granted';
    },
  };
}
