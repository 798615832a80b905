import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { doc, getDoc } from 'firebase/firestore/lite';

import { signInDevAccount } from '../../dev/accounts/createDevAccount';
import { SAFETY_ACK_VERSION } from '../../src/config/versions';
import {
  goBack,
  killApp,
  launchSignedIn,
  launchToMap,
  openMenuRow,
  openTab,
  pressButton,
  pressRadio,
  typeText,
} from './support';

function waitForProfile({ services, account }, expectedFields) {
  const reference = doc(services.backend.firestore, 'users', account.uid);
  return waitFor(async () => expect((await getDoc(reference)).data()).toMatchObject(expectedFields), { interval: 300 });
}

test('the safety acknowledgement reaches the user document', async () => {
  await waitForProfile(await launchSignedIn(), { safetyAckVersion: SAFETY_ACK_VERSION });
});

test('units chosen offline reach the account on reconnect, and then another device', async () => {
  const session = await launchSignedIn();
  session.services.connectivity.setOnline(false);
  await openMenuRow(/Units/);

  await pressRadio(/Imperial/);
  await screen.findByText('18.6 mi');
  session.services.connectivity.setOnline(true);
  await waitForProfile(session, { units: 'imperial' });

  await killApp();
  await AsyncStorage.clear();
  await launchToMap({ setUp: services => signInDevAccount(services.backend.auth, session.account) });
  openTab('Menu');
  expect(await screen.findByText('Imperial')).toBeVisible();
});

test('the name set under Account shows in the menu', async () => {
  await launchSignedIn();
  await openMenuRow(/@example.com/);

  await pressButton(/Not set/);
  await typeText('Name', 'Skipper');
  await pressButton('Save');
  await screen.findByText('Skipper');
  await goBack();

  await screen.findByText('Saved routes');
  expect(screen.getByText('Skipper')).toBeVisible();
});

test('leaving Support with unsent text asks first', async () => {
  await launchToMap();
  await openMenuRow(/Support/);
  await typeText('Message', 'Hello');
  await screen.findByText('5 of 2000 characters');

  await goBack();

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test("the terms name Google's terms and credit OpenStreetMap", async () => {
  await launchToMap();

  await openMenuRow(/Terms of service/);

  expect(await screen.findByText(/Google Maps\/Google Earth Additional Terms of Service/)).toBeVisible();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});
