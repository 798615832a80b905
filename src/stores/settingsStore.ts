import { BOAT_TYPES } from '@keelway/domain/boat';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  /** Shows distance and speed in nautical miles and knots. */
  prefersNauticalUnits: z.boolean(),
  appearance: z.enum(['auto', 'light', 'dark', 'night']),
  /** The value of SAFETY_ACK_VERSION when the safety notice was last accepted. */
  safetyAckVersion: z.string().nullable(),
  presetBoatType: z.enum(BOAT_TYPES),
});
type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: {
    units: 'metric',
    prefersNauticalUnits: false,
    appearance: 'auto',
    safetyAckVersion: null,
    presetBoatType: 'motor',
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
