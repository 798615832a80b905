import { boatProfileSchema, findActiveBoat, PRESET_BOATS } from '@keelway/domain/boat';
import { useMemo } from 'react';

import type { PlanningBoat } from '../stores/plannedRouteStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useAccountData } from './account/useAccountData';

/** The boat that new routes are planned with: the account's active boat, else the chosen preset. */
export function useActiveBoat(): PlanningBoat {
  const presetBoatType = useSettingsStore(settings => settings.presetBoatType);
  const ownBoat = findActiveBoat(useAccountData('boats').data ?? []);
  return useMemo(
    () =>
      ownBoat
        ? { id: ownBoat.id, name: ownBoat.name, profile: boatProfileSchema.parse(ownBoat) }
        : { id: null, name: null, profile: PRESET_BOATS[presetBoatType] },
    [ownBoat, presetBoatType],
  );
}
