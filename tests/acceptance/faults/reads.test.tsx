import { fireEvent, screen } from '@testing-library/react-native';

import { createDevAccount } from '../../../dev/accounts/createDevAccount';
import { SAMPLE_TRIPS } from '../../../dev/sampleRegion';
import {
  addresses,
  launchSignedIn,
  launchToMap,
  moveMap,
  openMenuRow,
  openTab,
  planRoute,
  pressButton,
  pressMarker,
  pressRadio,
  searchFor,
  setStops,
  submitPassword,
} from '../support';
import { FUNCTION_FAULTS, pressRetry, retryThroughFaults } from './backendFaults';

const { start, end } = SAMPLE_TRIPS.lauenburgToMoelln;
const SAVED_ROUTE = { name: 'To Mölln', start, end };
const CUXHAVEN_GAUGE = { lat: 53.868, lon: 8.719 };
const LUEBECK = { lat: 53.872, lon: 10.688 };

describe('each backend fault is explained, and a retry succeeds', () => {
  test('when calculating a route', async () => {
    const services = await launchToMap();
    await setStops(start, end);

    await retryThroughFaults(services, 'route', () => pressButton('Calculate'), pressRetry);

    expect(await screen.findByLabelText('Duration: 3:40 h')).toBeOnTheScreen();
  });

  test('when editing a route', async () => {
    const services = await launchToMap();
    await planRoute(start, SAMPLE_TRIPS.luebeckToBerkenthin.end);

    await retryThroughFaults(services, 'route', () => fireEvent(screen.getByLabelText('Destination'), 'dragEnd', end));

    expect(await screen.findByLabelText('Duration: 3:40 h')).toBeOnTheScreen();
  });

  test("when loading a route's wind", async () => {
    const services = await launchToMap();
    async function showWind() {
      await planRoute(start, end);
      await pressRadio('Wind');
    }

    await retryThroughFaults(services, 'weather', showWind, pressRetry);

    expect(await screen.findAllByText(/^Gusts \d+/)).not.toHaveLength(0);
  });

  test('when searching', async () => {
    const services = await launchToMap();

    await retryThroughFaults(services, 'searchPlaces', () => searchFor('Laboe'), pressRetry);

    expect(await screen.findByRole('button', { name: /Yachthafen Laboe/ })).toBeOnTheScreen();
  });

  test("when loading a POI's details", async () => {
    const services = await launchToMap();
    await searchFor('Schleuse Kiel-Holtenau');

    await retryThroughFaults(services, 'pois', () => pressButton(/Schleuse Kiel-Holtenau/), pressRetry);

    expect(await screen.findByText('In service')).toBeOnTheScreen();
  });

  test.each([
    ['weather', 'Next 48 hours'],
    ['tides', /station, .* above chart datum/],
  ])('when loading the %s', async (functionName, expectedText) => {
    const services = await launchToMap();
    moveMap(CUXHAVEN_GAUGE, 12);

    await retryThroughFaults(services, functionName, () => openTab('Weather'), pressRetry);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("when loading a gauge's level", async () => {
    const services = await launchToMap();
    moveMap(CUXHAVEN_GAUGE, 16);

    await retryThroughFaults(services, 'waterLevels', () => pressMarker(/^Pegel Cuxhaven/), pressRetry);

    expect(await screen.findByText(/^\d+ cm$/)).toBeOnTheScreen();
  });

  test('when loading the news', async () => {
    const services = await launchToMap();

    await retryThroughFaults(services, 'news', () => openTab('News'), pressRetry);

    expect(await screen.findByText('Rathausschleuse closed for gate repairs')).toBeOnTheScreen();
  });

  test.each(['createUserProfile', 'firestore'])('when loading the saved routes after sign-in (%s)', async target => {
    const account = await createDevAccount(addresses, { routes: [SAVED_ROUTE] });
    const services = await launchToMap();
    async function signInAndShowRoutes() {
      await openMenuRow(/Sign in or register/);
      await submitPassword(account);
      await screen.findByRole('button', { name: /Sign out/ });
      openTab('Routes');
    }

    await retryThroughFaults(services, target, signInAndShowRoutes, pressRetry);

    expect(await screen.findByText(SAVED_ROUTE.name)).toBeOnTheScreen();
  });
});

describe.each(FUNCTION_FAULTS)('with the backend %s', (_description, injectFunctionFault) => {
  test('the map says that places are missing', async () => {
    injectFunctionFault(await launchToMap(), 'pois');

    moveMap(LUEBECK, 15);

    expect(await screen.findByText('Places not loaded')).toBeOnTheScreen();
  });

  test('the map says that the nautical chart is missing', async () => {
    await launchToMap({ setUp: services => injectFunctionFault(services, 'createTileToken') });

    expect(await screen.findByText('Nautical chart not loaded')).toBeOnTheScreen();
  });

  test('the map says that AIS is missing', async () => {
    const { services } = await launchSignedIn({ isPremium: true });
    injectFunctionFault(services, 'ais');

    moveMap(LUEBECK, 12);

    expect(await screen.findByText('AIS is not available')).toBeOnTheScreen();
  });

  test('a saved route starts with a warning that it was not checked again', async () => {
    const { services } = await launchSignedIn({ isPremium: true, routes: [SAVED_ROUTE] });
    injectFunctionFault(services, 'route');
    openTab('Routes');
    fireEvent.press(await screen.findByText(SAVED_ROUTE.name));

    await pressButton('Start live routing');

    expect(await screen.findByText('Closures could not be checked')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'End' })).toBeOnTheScreen();
  });
});
