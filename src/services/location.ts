import type { LocationFix } from '@keelway/domain/guidance';

/**
 * Only precise location counts as `granted`. After `denied` the system can ask again; after `blocked` only its settings
 * can grant the permission.
 */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type FixListener = (fix: LocationFix) => void;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for precise foreground location where the system allows it. */
  requestPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /**
   * Reports the latest fix if it is current, and each new one while the app is in the foreground. Needs the permission.
   * Returns the function that stops it.
   */
  watchPosition(listener: FixListener): () => void;
  /**
   * Like `watchPosition`, but continues in the background. On iOS it asks for background location;
   * on Android the caller must also run the foreground service.
   */
  trackPosition(listener: FixListener): () => void;
}
