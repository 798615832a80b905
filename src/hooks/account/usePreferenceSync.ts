import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { useSessionStore } from '../../stores/accountStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import type { UnitPreferences } from '../../utils/units';
import { useAccountData } from './useAccountData';
import { useProfileUpdate } from './useProfileUpdate';

/** Changes the units on this device at once, and in the account's profile as soon as the server can be reached. */
export function changeUnits(changes: Partial<UnitPreferences>): void {
  updateSettings(changes);
  if (useSessionStore.getState().account) {
    const { units, prefersNauticalUnits } = useSettingsStore.getState();
    useSessionStore.setState({ unsyncedUnits: { units, prefersNauticalUnits } });
  }
}

/**
 * Keeps the device's units and the profile's alike. The safety acknowledgement only goes to the profile, because each
 * install must show the notice. One write runs at a time; a failed one is repeated after the next read of the profile.
 */
export function usePreferenceSync(): void {
  const { data: profile, dataUpdatedAt: profileReadAtMs } = useAccountData('profile');
  const unsyncedUnits = useSessionStore(session => session.unsyncedUnits);
  const safetyAckVersion = useSettingsStore(settings => settings.safetyAckVersion);
  const { mutate: updateProfile, isPending, isError, submittedAt: writtenAtMs } = useProfileUpdate();
  const isWaiting = isPending || (isError && writtenAtMs >= profileReadAtMs);

  useEffect(() => {
    if (!profile || isWaiting) {
      return;
    }
    const profileUnits = { units: profile.units, prefersNauticalUnits: profile.prefersNauticalUnits };
    if (unsyncedUnits && !shallow(unsyncedUnits, profileUnits)) {
      updateProfile(unsyncedUnits);
      return;
    }
    useSessionStore.setState({ unsyncedUnits: null });
    updateSettings(profileUnits);
    if (safetyAckVersion !== null && safetyAckVersion !== profile.safetyAckVersion) {
      updateProfile({ safetyAckVersion });
    }
  }, [profile, isWaiting, unsyncedUnits, safetyAckVersion, updateProfile]);
}
