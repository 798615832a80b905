import { screen, waitFor } from '@testing-library/react-native';

import { createDevAccount } from '../../../dev/accounts/createDevAccount';
import { SAMPLE_TRIPS } from '../../../dev/sampleRegion';
import {
  addresses,
  createResponseFault,
  fillNewBoat,
  goBack,
  injectFault,
  injectFaultOnce,
  launchSignedIn,
  launchToMap,
  moveMap,
  openTab,
  planRoute,
  pressButton,
  readDeviceStorage,
  searchFor,
  setStops,
  signOut,
  spyOnRequests,
  submitPassword,
} from '../support';
import { placeBoat, startLiveRouting } from '../support/underway';

const { start, end } = SAMPLE_TRIPS.kielToRendsburg;
const FULL_ACCOUNT = { isPremium: true, boats: [{ name: 'Marlin' }], routes: [{ name: 'Kiel Canal', start, end }] };
const LUEBECK = { lat: 53.872, lon: 10.688 };
const REJECTED_TOKEN = createResponseFault(401, '{"error":{"status":"UNAUTHENTICATED"}}');

/** As after a password change on another device: the ID token is rejected, and so is its refresh. */
function revokeSession() {
  injectFaultOnce('route', REJECTED_TOKEN);
  injectFaultOnce('auth', createResponseFault(400, '{"error":{"message":"TOKEN_EXPIRED"}}'));
}

describe('an expired token', () => {
  test('is refreshed for a function call', async () => {
    await launchToMap();
    await screen.findByTestId('map-tiles');
    const authRequestSpy = spyOnRequests('auth');
    injectFaultOnce('route', REJECTED_TOKEN);

    await planRoute(start, end);

    expect(authRequestSpy).toHaveBeenCalledTimes(1);
  });

  test('is refreshed for a Firestore request', async () => {
    await launchSignedIn();
    await fillNewBoat();
    injectFaultOnce('firestore', REJECTED_TOKEN);

    await pressButton('Save boat');

    expect(await screen.findByRole('button', { name: 'Delete Marlin' })).toBeVisible();
  });

  test('is explained when the new one is rejected too', async () => {
    await launchToMap();
    await setStops(start, end);
    injectFault('route', REJECTED_TOKEN);

    await pressButton('Calculate');

    expect(await screen.findByText(/^Your session could not be confirmed/)).toBeOnTheScreen();
  });
});

describe('a session that the server revokes', () => {
  test('is reported', async () => {
    await launchSignedIn(FULL_ACCOUNT);
    await setStops(start, end);
    revokeSession();

    await pressButton('Calculate');

    expect(await screen.findByText('You are signed out')).toBeOnTheScreen();
  });

  test('does not end a trip', async () => {
    const { services } = await launchSignedIn(FULL_ACCOUNT);
    await planRoute(start, end);
    await startLiveRouting(services);
    revokeSession();

    await placeBoat(services, 22_000, { offsetM: 200, durationSec: 25 });
    await screen.findByText('You are signed out');

    expect(services.location.isTrackingInBackground()).toBe(true);
  });
});

describe('after sign-out', () => {
  test("the device holds none of the account's data", async () => {
    const { account } = await launchSignedIn(FULL_ACCOUNT);
    const userTexts = new RegExp([account.uid, account.email, 'Marlin', 'Kiel Canal'].join('|'));
    expect(await readDeviceStorage()).toMatch(userTexts);

    await signOut();

    await waitFor(async () => expect(await readDeviceStorage()).not.toMatch(userTexts));
  });

  test('the device holds neither the viewed area nor its places and weather', async () => {
    await launchSignedIn();
    moveMap(LUEBECK, 15);
    openTab('Weather');
    await waitFor(async () => expect(await readDeviceStorage()).toMatch(/^(?=.*Hubbrücke Lübeck)(?=.*forecasts)/));

    await signOut();

    await waitFor(async () => expect(await readDeviceStorage()).not.toMatch(/Lübeck|forecasts|53\.872/));
  });

  test('the map shows neither the last area nor the last place', async () => {
    await launchSignedIn();
    const defaultCamera = screen.getByTestId('map').props.camera;
    await searchFor('Yachthafen Laboe');
    await pressButton(/Yachthafen Laboe/);

    await signOut();
    openTab('Map');

    expect((await screen.findByTestId('map')).props.camera).toEqual(defaultCamera);
    expect(screen.queryByText('Yachthafen Laboe')).toBeNull();
  });

  test('exported files are deleted', async () => {
    const { services } = await launchSignedIn();
    await planRoute(start, end);
    await pressButton('Export as GPX');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    await goBack();
    await goBack();

    await signOut();

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test("a second user sees none of the first user's boats, routes or Premium", async () => {
    const secondAccount = await createDevAccount(addresses);
    await launchSignedIn(FULL_ACCOUNT);
    openTab('Routes');
    await signOut();

    await pressButton(/Sign in or register/);
    await submitPassword(secondAccount);

    await screen.findByText(secondAccount.email);
    expect(await screen.findByText('Free plan')).toBeVisible();
    expect(screen.queryByText(/Marlin|Kiel Canal/, { includeHiddenElements: true })).toBeNull();
  });
});
