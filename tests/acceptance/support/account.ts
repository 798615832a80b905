import { waitFor } from '@testing-library/react-native';

import {
  createDevAccount,
  type DevAccountOptions,
  hasAccountData,
  signInDevAccount,
} from '../../../dev/accounts/createDevAccount';
import { addresses, launchToMap } from './launchApp';

type LaunchOptions = NonNullable<Parameters<typeof launchToMap>[0]>;

/** Launches a fresh install that is signed in to a new account, and waits until the device holds that account's data. */
export async function launchSignedIn(accountOptions: DevAccountOptions = {}, launchOptions: LaunchOptions = {}) {
  const account = await createDevAccount(addresses, accountOptions);
  const services = await launchToMap({
    ...launchOptions,
    async setUp(fakeServices) {
      await signInDevAccount(fakeServices.backend.auth, account);
      await launchOptions.setUp?.(fakeServices);
    },
  });
  await waitFor(() => expect(hasAccountData()).toBe(true));
  return { services, account };
}
