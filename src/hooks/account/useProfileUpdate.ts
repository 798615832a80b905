import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type ProfileChanges, updateUserProfile } from '../../services/account/profileRepository';
import { useAccountClient } from './useAccountData';

export function useProfileUpdate(): UseMutationResult<void, Error, ProfileChanges> {
  const client = useAccountClient();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: async changes => {
      await client.runRequest(database => updateUserProfile(database, changes));
      await client.applyChange('profile', profile => ({ ...profile, ...changes }));
    },
  });
}
