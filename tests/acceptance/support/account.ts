import { screen, waitFor } from '@testing-library/react-native';

import {
  createDevAccount,
  type DevAccountOptions,
  hasAccountData,
  signInDevAccount,
} from '../../../dev/accounts/createDevAccount';
import { SAFETY_ACK_VERSION } from '../../../src/config/versions';
import { useAccountCopyStore } from '../../../src/stores/accountStore';
import { pressButton } from './actions';
import { openMenuRow, typeText } from './forms';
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
  // This write would otherwise overlap with the test's own requests.
  await waitFor(() => expect(useAccountCopyStore.getState().data.profile.safetyAckVersion).toBe(SAFETY_ACK_VERSION));
  return { services, account };
}

export async function launchToSignIn() {
  const services = await launchToMap();
  await openMenuRow(/Sign in or register/);
  return services;
}

export async function signOut() {
  await openMenuRow(/Sign out/);
  await pressButton('Sign out on this device');
  await screen.findByText('Sign in or register');
}

/** Fills in the boat editor, with a decimal comma and stray spaces. `fields` replaces values by their label. */
export async function fillBoatFields(fields = {}) {
  const validFields = { Name: 'Marlin', Length: '9,2', Beam: ' 3.1 ', Draft: '0.9', 'Air draft': '2.4' };
  for (const [label, text] of Object.entries({ ...validFields, ...fields })) {
    await typeText(label, text);
  }
}

/** Opens the editor for an account's first boat, and fills it in. */
export async function fillNewBoat() {
  await openMenuRow(/Boats/);
  await pressButton('Add a boat');
  await fillBoatFields();
}

/** Chooses an action in a saved route's menu, on the Routes tab. */
export async function chooseRouteAction(routeName: string, actionName: string | RegExp) {
  await pressButton(`Options for ${routeName}`);
  await pressButton(actionName);
}
