import { createUserProfileEndpoint, deleteAccountEndpoint } from '@keelway/domain/account';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { createUserProfile } from './createUserProfile';
import { deleteAccount } from './deleteAccount';

export function createAccountFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    [createUserProfileEndpoint.name]: createCallable({
      endpoint: createUserProfileEndpoint,
      accessLevel: 'account',
      handleRequest: async (preferences, caller) => ({
        profile: await createUserProfile(dependencies, preferences, caller),
      }),
    }),
    [deleteAccountEndpoint.name]: createCallable({
      endpoint: deleteAccountEndpoint,
      accessLevel: 'account',
      handleRequest: async (_request, caller) => {
        await deleteAccount(dependencies, caller);
        return {};
      },
    }),
  };
}
