import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createDevAccount } from '../../../dev/accounts/createDevAccount';
import { readSignInCode } from '../../../dev/mail/mailbox';
import { SAMPLE_TRIPS } from '../../../dev/sampleRegion';
import {
  addresses,
  chooseRouteAction,
  createResponseFault,
  fillNewBoat,
  injectFault,
  launchSignedIn,
  launchToMap,
  launchToSignIn,
  openMenuRow,
  openTab,
  planRoute,
  pressButton,
  pressRadio,
  refuseConnection,
  stallRequest,
  submitPassword,
  typeText,
} from '../support';
import { FUNCTION_FAULTS, NETWORK_MESSAGE, retryThroughFaults, TIMEOUT_MESSAGE } from './backendFaults';

const { start, end } = SAMPLE_TRIPS.luebeckToBerkenthin;
const SAVED_ROUTE = { name: 'Up the canal', start, end };

async function launchToRoutes() {
  const { services } = await launchSignedIn({ isPremium: true, routes: [SAVED_ROUTE] });
  openTab('Routes');
  return services;
}

async function launchToCodeRequest(email: string) {
  const services = await launchToSignIn();
  await pressRadio('One-time code');
  await typeText('E-mail', email);
  return services;
}

describe('each backend fault is explained, and a retry with the same input succeeds', () => {
  test('when requesting a code', async () => {
    const services = await launchToCodeRequest(`${randomUUID()}@example.com`);

    await retryThroughFaults(services, 'requestCode', () => pressButton('Send code'));

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });

  test('when entering a code', async () => {
    const email = `${randomUUID()}@example.com`;
    const services = await launchToCodeRequest(email);
    await pressButton('Send code');
    await screen.findByText('Check your e-mail');
    await typeText('6-digit code', await readSignInCode('test', email));

    await retryThroughFaults(services, 'verifyCode', () => pressButton('Sign in'));

    expect(await screen.findByRole('button', { name: /Sign out/ })).toBeVisible();
  });

  test('when saving a boat', async () => {
    const { services } = await launchSignedIn();
    await fillNewBoat();

    await retryThroughFaults(services, 'firestore', () => pressButton('Save boat'));

    expect(await screen.findByRole('button', { name: 'Delete Marlin' })).toBeVisible();
  });

  test('when deleting a boat', async () => {
    const { services } = await launchSignedIn({ boats: [{ name: 'Marlin' }] });
    await openMenuRow(/Boats/);
    await pressButton('Delete Marlin');

    await retryThroughFaults(services, 'firestore', () => pressButton('Delete boat'));

    expect(await screen.findByText('No boats yet')).toBeVisible();
  });

  test('when saving a route', async () => {
    const { services } = await launchSignedIn();
    await planRoute(start, end);
    await pressButton('Save');

    await retryThroughFaults(services, 'saveRoute', () => pressButton('Save route'));

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('when renaming a route', async () => {
    const services = await launchToRoutes();
    await chooseRouteAction(SAVED_ROUTE.name, /Rename/);
    await typeText('Name', 'Summer trip');

    await retryThroughFaults(services, 'firestore', () => pressButton('Save'));

    expect(await screen.findByRole('button', { name: 'Options for Summer trip' })).toBeVisible();
  });

  test('when opening a saved route', async () => {
    const services = await launchToRoutes();

    await retryThroughFaults(services, 'firestore', async () =>
      fireEvent.press(await screen.findByText(SAVED_ROUTE.name)),
    );

    expect(await screen.findByLabelText(/^Distance:/)).toBeOnTheScreen();
  });

  test('when downloading a route', async () => {
    const services = await launchToRoutes();

    await retryThroughFaults(services, 'createOfflinePack', () =>
      chooseRouteAction(SAVED_ROUTE.name, /Download for offline/),
    );

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('when sending a support message', async () => {
    const services = await launchToMap();
    await openMenuRow(/Support/);
    await typeText('Message', 'The bridge is lower.');

    await retryThroughFaults(services, 'feedback', () => pressButton('Send message'));

    expect(await screen.findByText('Your message has reached us.')).toBeVisible();
  });

  test('when deleting the account', async () => {
    const { services } = await launchSignedIn();
    await openMenuRow(/Delete account/);

    await retryThroughFaults(services, 'deleteAccount', () => pressButton('Delete everything'));

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});

test('saving a boat times out when Firestore does not respond', async () => {
  await launchSignedIn();
  await fillNewBoat();
  injectFault('firestore', stallRequest);

  await pressButton('Save boat');

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeVisible();
});

test.each([
  ['down', refuseConnection, NETWORK_MESSAGE],
  ['slow', stallRequest, TIMEOUT_MESSAGE],
  ['returning garbage', createResponseFault(200, '<html>Log in to the marina Wi-Fi</html>'), NETWORK_MESSAGE],
])('with Authentication %s, sign-in says so and can be repeated', async (_description, fault, expectedMessage) => {
  const account = await createDevAccount(addresses);
  await launchToSignIn();
  await screen.findByTestId('map-tiles', { includeHiddenElements: true });
  const removeFault = injectFault('auth', fault);

  await submitPassword(account);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
  removeFault();
  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: /Sign out/ })).toBeVisible();
});

test.each(FUNCTION_FAULTS)(
  'with the backend %s, a purchase is unconfirmed until it is restored',
  async (_description, injectFunctionFault) => {
    const { services } = await launchSignedIn();
    await openMenuRow(/Premium/);
    const removeFault = injectFunctionFault(services, 'verifyPurchase');

    await pressButton(/^Subscribe for/);
    await screen.findByText('Purchase not confirmed yet');
    removeFault();
    await pressButton('Restore purchases');

    expect(await screen.findByText(/^Your Premium is active until/)).toBeVisible();
  },
);
