import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_TRIPS } from '../../../dev/sampleRegion';
import {
  chooseRouteAction,
  fillNewBoat,
  killApp,
  launchApp,
  launchSignedIn,
  launchToMap,
  openTab,
  planRoute,
  pressButton,
  readDeviceStorage,
} from '../support';
import { startLiveRouting } from '../support/underway';

const { start, end } = SAMPLE_TRIPS.luebeckToBerkenthin;
const SAVED_ROUTE = { name: 'Up the canal', start, end };
const READ_FAULT_TITLE = 'Some data on this phone could not be read';
const WRITE_FAULT_TITLE = 'Changes could not be stored on this phone';

const setItem = jest.mocked(AsyncStorage.setItem);
const writeItem = setItem.getMockImplementation();

function fillDisk() {
  setItem.mockRejectedValue(new Error('ENOSPC'));
}

/** Kills the app and cuts the stored value whose key starts with `keyPrefix` in half. */
async function truncateStoredValue(keyPrefix: string) {
  await killApp();
  const key = (await AsyncStorage.getAllKeys()).find(candidate => candidate.startsWith(keyPrefix));
  const text = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, text.slice(0, text.length / 2));
}

async function launchWithDownload() {
  const { services } = await launchSignedIn({ isPremium: true, boats: [{ name: 'Marlin' }], routes: [SAVED_ROUTE] });
  openTab('Routes');
  await chooseRouteAction(SAVED_ROUTE.name, /Download for offline/);
  await screen.findByText('Offline');
  return services;
}

async function findDownloadAfterRestart() {
  await launchApp();
  await screen.findByRole('button', { name: /Marlin/ });
  openTab('Routes');
  return screen.findByText('Offline');
}

afterEach(() => setItem.mockImplementation(writeItem));

describe('on a full disk', () => {
  test('the app says so and continues', async () => {
    fillDisk();

    await launchToMap();

    expect(await screen.findByText(WRITE_FAULT_TITLE)).toBeOnTheScreen();
  });

  test('a new guest can calculate a route', async () => {
    await launchToMap({ setUp: fillDisk });

    await planRoute(start, end);

    expect(screen.getByLabelText('Locks: 2')).toBeOnTheScreen();
  });

  test('a restart keeps the user signed in', async () => {
    await launchSignedIn();
    fillDisk();

    const { backend } = await launchApp();
    await backend.auth.authStateReady();

    expect(backend.auth.currentUser?.isAnonymous).toBe(false);
  });

  test('a new boat is saved to the account', async () => {
    await launchSignedIn();
    fillDisk();
    await fillNewBoat();

    await pressButton('Save boat');

    expect(await screen.findByRole('button', { name: 'Delete Marlin' })).toBeVisible();
  });

  test('live routing runs', async () => {
    const { services } = await launchSignedIn({ isPremium: true });
    await planRoute(start, end);
    fillDisk();
    services.files.setFreeBytes(0);

    await startLiveRouting(services);

    expect(services.notifications.tripStatus).not.toBeNull();
  });

  test('a failed export says so', async () => {
    const { sharing } = await launchToMap();
    await planRoute(start, end);
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export as GPX');

    expect(await screen.findByText('Check that your phone has free storage.')).toBeOnTheScreen();
  });
});

describe('corrupt stored data', () => {
  let consoleSpies;

  // Firebase and TanStack Query log the values that they cannot parse.
  beforeEach(() => {
    consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method).mockImplementation(() => {}));
  });

  afterEach(() => consoleSpies.forEach(spy => spy.mockRestore()));

  test('is reported', async () => {
    await launchToMap();
    await truncateStoredValue('keelway.settings');

    await launchApp();

    expect(await screen.findByText(READ_FAULT_TITLE)).toBeOnTheScreen();
  });

  test.each(['keelway.session', 'keelway.accountCopies', 'keelway.mapCamera'])(
    'in %s costs neither the boat nor the download',
    async key => {
      await launchWithDownload();
      await truncateStoredValue(key);

      expect(await findDownloadAfterRestart()).toBeOnTheScreen();
    },
  );

  test('in the query cache is loaded again', async () => {
    await launchToMap();
    await waitFor(async () => expect(await readDeviceStorage()).toContain('createTileToken'));
    await truncateStoredValue('keelway.queries');

    await launchApp();

    expect(await screen.findByTestId('map-tiles')).toBeOnTheScreen();
  });

  test("in Firebase's session signs the user out, and says so", async () => {
    await launchSignedIn();
    await truncateStoredValue('firebase:authUser');

    await launchApp();

    expect(await screen.findByText('You are signed out')).toBeOnTheScreen();
  });

  test("in a trip's route is reported", async () => {
    const { services } = await launchSignedIn({ isPremium: true });
    await planRoute(start, end);
    await startLiveRouting(services);
    await waitFor(async () => expect(await AsyncStorage.getItem('keelway.trip')).toContain('routeFileName'));
    await truncateStoredValue('fakeFiles.trip-');

    await launchApp();

    expect(await screen.findByText('Your last trip could not be resumed')).toBeOnTheScreen();
  });
});
