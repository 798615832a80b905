import type { Boat } from '@keelway/domain/boat';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateBoats } from '../../services/account/boatRepository';
import { useAccountClient } from './useAccountData';

/** Saves a change to the list of boats, such as `upsertBoat`, `activateBoat` or `removeBoat`. */
export function useBoatUpdate(): UseMutationResult<void, Error, (boats: Boat[]) => Boat[]> {
  const client = useAccountClient();
  return useMutation({
    scope: { id: 'boats' },
    mutationFn: async changeBoats => {
      const boats = await client.runRequest(database => updateBoats(database, changeBoats));
      await client.applyChange('boats', () => boats);
    },
  });
}
