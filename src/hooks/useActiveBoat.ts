import { PRESET_BOATS } from '@keelway/domain/boat';
import { useMemo } from 'react';

import type { PlanningBoat } from '../stores/plannedRouteStore';
import { useSettingsStore } from '../stores/settingsStore';

/** The boat that new routes are planned with. */
export function useActiveBoat(): PlanningBoat {
  const presetBoatType = useSettingsStore(settings => settings.presetBoatType);
  return useMemo(() => ({ id: null, name: null, profile: PRESET_BOATS[presetBoatType] }), [presetBoatType]);
}
