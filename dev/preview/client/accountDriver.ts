import type { Auth } from 'firebase/auth';

import {
  createDevAccount,
  type DevAccount,
  type DevAccountOptions,
  hasAccountData,
  signInDevAccount,
} from '../../accounts/createDevAccount';
import type { BackendAddresses } from '../../backend/addresses';

export interface AccountDriver {
  /** Signs in to a new account. */
  signIn(options: DevAccountOptions): Promise<DevAccount>;
  hasData(): boolean;
}

export function createAccountDriver(addresses: BackendAddresses, auth: Auth): AccountDriver {
  return {
    async signIn(options) {
      const account = await createDevAccount(addresses, options);
      await signInDevAccount(auth, account);
      return account;
    },
    hasData: hasAccountData,
  };
}
