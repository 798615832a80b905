import { getPlannedBoatStatus, isSameBoatProfile, type PlannedBoatStatus } from '@keelway/domain/savedRoute';

import type { PlanningBoat } from '../../stores/plannedRouteStore';
import { useActiveBoat } from '../useActiveBoat';
import { useAccountData } from './useAccountData';

export interface PlannedBoatState {
  /**
   * A route's verdict describes the boat that the user has now only when this is `current`. `inactive` is an unchanged
   * boat while one of other dimensions is active, and `unchecked` a boat of an account whose boats are not loaded.
   */
  status: Exclude<PlannedBoatStatus, 'unchanged'> | 'current' | 'inactive' | 'unchecked';
  /** The planned boat under its present name. */
  boat: PlanningBoat;
}

export function usePlannedBoatStatus(plannedBoat: PlanningBoat): PlannedBoatState {
  const activeBoat = useActiveBoat();
  const { data: boats, isEnabled } = useAccountData('boats');
  if (isEnabled && !boats) {
    return { status: 'unchecked', boat: plannedBoat };
  }
  const boat = { ...plannedBoat, name: boats?.find(({ id }) => id === plannedBoat.id)?.name ?? plannedBoat.name };
  const status = getPlannedBoatStatus({ boatId: boat.id, boatProfile: boat.profile }, boats ?? []);
  if (status !== 'unchanged') {
    return { status, boat };
  }
  return { status: isSameBoatProfile(boat.profile, activeBoat.profile) ? 'current' : 'inactive', boat };
}
