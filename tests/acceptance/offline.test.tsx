import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { getTrip } from '../../src/stores/tripStore';
import { chooseRouteAction, launchApp, launchSignedIn, openTab, pressButton, setStops } from './support';
import { placeBoat, startLiveRouting } from './support/underway';

const TRIP = SAMPLE_TRIPS.luebeckToBerkenthin;
const ROUTE_NAME = 'Up the canal';

async function showRoutes(accountOptions = {}) {
  const { services } = await launchSignedIn({
    isPremium: true,
    routes: [{ name: ROUTE_NAME, ...TRIP }],
    ...accountOptions,
  });
  openTab('Routes');
  return services;
}

async function downloadRoute(accountOptions = {}) {
  const services = await showRoutes(accountOptions);
  await chooseRouteAction(ROUTE_NAME, /Download for offline/);
  await screen.findByText('Offline');
  return services;
}

async function restartInAirplaneMode() {
  const services = await launchApp({ setUp: fakes => fakes.connectivity.setOnline(false) });
  await screen.findByTestId('map');
  return services;
}

async function openRoute() {
  openTab('Routes');
  fireEvent.press(await screen.findByText(ROUTE_NAME));
}

async function editPackFile({ files }, edit: (text: string) => string) {
  const [fileName] = await files.listFileNames();
  await files.writeText(fileName, edit(await files.readText(fileName)));
}

describe('in airplane mode', () => {
  it('acceptance 8: a downloaded route opens with its geometry and POIs, and Calculate is disabled', async () => {
    await downloadRoute();
    await restartInAirplaneMode();
    await openRoute();
    await screen.findByText('Places on the way');
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-polyline')).not.toHaveLength(0);
    expect(screen.getAllByTestId('map-polygon')).not.toHaveLength(0);
    expect(screen.getAllByLabelText(/Marina/)).not.toHaveLength(0);
    expect(screen.getByText(/Wind on the way, updated/)).toBeOnTheScreen();
    await pressButton('Edit route');
    await pressButton(/Edit stops/);
    expect(await screen.findByRole('button', { name: 'Calculate' })).toBeDisabled();
  });

  it('a cold start reaches the boats', async () => {
    await launchSignedIn({ boats: [{ name: 'Marlin' }] });
    await restartInAirplaneMode();
    openTab('Menu');
    await pressButton(/Boats/);
    expect(await screen.findByText('Marlin')).toBeOnTheScreen();
  });

  it('Calculate recovers on reconnect', async () => {
    await launchSignedIn();
    const services = await restartInAirplaneMode();
    await setStops(TRIP.start, TRIP.end);
    act(() => services.connectivity.setOnline(true));
    await pressButton('Calculate');
    expect(await screen.findByLabelText(/^Distance:/)).toBeOnTheScreen();
  });

  it('a route that is not downloaded says so', async () => {
    await showRoutes();
    await restartInAirplaneMode();
    await openRoute();
    expect(await screen.findByText(/This route is not downloaded/)).toBeOnTheScreen();
  });

  it('live routing follows a downloaded route', async () => {
    await downloadRoute();
    const services = await restartInAirplaneMode();
    await openRoute();
    await startLiveRouting(services);
    await placeBoat(services, getTrip().route.lengthM - 5000);
    expect(screen.getByLabelText('Remaining: 5.0 km')).toBeOnTheScreen();
  });

  it('live routing does not start for a boat other than the planned one', async () => {
    await downloadRoute();
    useSettingsStore.setState({ presetBoatType: 'sail' });
    await restartInAirplaneMode();
    await openRoute();
    await pressButton('Start live routing');
    expect(await screen.findByText(/The route could not be checked for/)).toBeOnTheScreen();
    expect(getTrip()).toBeNull();
  });
});

it('a saved route that is blocked for the active boat does not start', async () => {
  await showRoutes({
    boats: [{ name: 'Svala', type: 'sail' }, { name: 'Marlin' }],
    routes: [{ name: ROUTE_NAME, ...TRIP, boatName: 'Marlin' }],
  });
  await openRoute();
  await pressButton('Start live routing');
  expect(await screen.findByText('This route is now blocked for Svala')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start live routing' })).toBeDisabled();
});

describe('a download', () => {
  it('leads a free user to Premium', async () => {
    await showRoutes({ isPremium: false });
    await chooseRouteAction(ROUTE_NAME, /Download for offline/);
    expect(await screen.findByText(/Restore purchases/)).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    await showRoutes();
    await chooseRouteAction(ROUTE_NAME, /Download for offline/);
    expect(screen.getByText('Preparing download')).toBeOnTheScreen();
    await screen.findByText('Offline');
  });

  it('shows its size', async () => {
    await downloadRoute();
    await pressButton(`Options for ${ROUTE_NAME}`);
    expect(screen.getByText(/^\d+ kB$/)).toBeOnTheScreen();
  });

  it('is removed from the menu', async () => {
    const services = await downloadRoute();
    await chooseRouteAction(ROUTE_NAME, /Remove download/);
    await waitFor(async () => expect(await services.files.listFileNames()).toEqual([]));
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('is removed on sign-out', async () => {
    const services = await downloadRoute();
    await act(() => signOut(services.backend.auth));
    await waitFor(async () => expect(await services.files.listFileNames()).toEqual([]));
  });

  it('reports a full disk and leaves no file', async () => {
    const services = await showRoutes();
    services.files.setFreeBytes(1000);
    await chooseRouteAction(ROUTE_NAME, /Download for offline/);
    expect(await screen.findByText(/Your phone is out of space. Free up \d+.kB/)).toBeOnTheScreen();
    expect(await services.files.listFileNames()).toEqual([]);
  });

  it('survives an update that fails on a full disk', async () => {
    const services = await downloadRoute();
    services.files.setFreeBytes(1000);
    await chooseRouteAction(ROUTE_NAME, /Update download/);
    await screen.findByText(/Your phone is out of space/);
    await restartInAirplaneMode();
    await openRoute();
    expect(await screen.findByText('Places on the way')).toBeOnTheScreen();
  });

  it('that is cut short is reported when the route is opened offline', async () => {
    await editPackFile(await downloadRoute(), text => text.slice(0, text.length / 2));
    await restartInAirplaneMode();
    await openRoute();
    expect(await screen.findByText(/The download of this route is damaged/)).toBeOnTheScreen();
  });

  it('with a changed figure is reported at launch and can be downloaded again', async () => {
    await editPackFile(await downloadRoute(), text => text.replace(/"clearanceM":\d/, '"clearanceM":99'));
    await launchApp();
    await screen.findByTestId('map');
    openTab('Routes');
    await screen.findByText('Download damaged');
    await chooseRouteAction(ROUTE_NAME, /Download again/);
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});
