import { getAccess } from '@keelway/domain/entitlement';
import { getDistanceM } from '@keelway/domain/geo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeMap } from '../../dev/fakes/map';
import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import { useAccountCopyStore } from '../../src/stores/accountStore';
import { getTrip } from '../../src/stores/tripStore';
import { launchApp, launchSignedIn, planRoute, pressButton, returnToForeground, spyOnRequests } from './support';
import { getAlertTitles, placeBoat, startLiveRouting } from './support/underway';

/** On a straight stretch of the Kiel Canal, far from any structure. */
const CANAL_DISTANCE_M = 22_000;

async function showRoute(accountOptions, { start, end } = SAMPLE_TRIPS.kielToRendsburg, launchOptions = {}) {
  const { services } = await launchSignedIn(accountOptions, launchOptions);
  await planRoute(start, end);
  return services;
}

async function startTrip(launchOptions = {}) {
  const services = await showRoute({ isPremium: true }, SAMPLE_TRIPS.kielToRendsburg, launchOptions);
  await startLiveRouting(services);
  return services;
}

function getStartButton() {
  return screen.getByRole('button', { name: 'Start live routing' });
}

describe('starting', () => {
  it('acceptance 3: a bridge that is too low disables live routing for a premium user', async () => {
    await showRoute({ isPremium: true, boats: [{ name: 'Aurora', airDraftM: 4 }] }, SAMPLE_TRIPS.upTheSchwentine);
    expect(screen.getAllByText(/is too low/)).not.toHaveLength(0);
    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText('Live routing needs a route that your boat can take.')).toBeOnTheScreen();
  });

  it('acceptance 3: the same route can start with a boat that fits', async () => {
    await showRoute({ isPremium: true, boats: [{ name: 'Marlin', airDraftM: 3.8 }] }, SAMPLE_TRIPS.upTheSchwentine);
    expect(getStartButton()).toBeEnabled();
  });

  it('is disabled for a free user, with the reason', async () => {
    await showRoute({});
    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText('Live routing is part of Premium.')).toBeOnTheScreen();
  });

  it('leads to the settings when location is refused', async () => {
    const services = await showRoute({ isPremium: true });
    services.location.setPromptResult('blocked');
    await pressButton('Start live routing');
    await pressButton('Open settings');
    expect(getStartButton()).toBeDisabled();
    expect(services.location.getOpenSettingsCount()).toBe(1);
  });
});

describe('leaving the route', () => {
  it('acceptance 7: 200 m off route for 25 s recalculates the route', async () => {
    const services = await startTrip();
    await placeBoat(services, CANAL_DISTANCE_M);
    const position = await placeBoat(services, CANAL_DISTANCE_M, { offsetM: 200, durationSec: 25 });
    await waitFor(() => expect(getAlertTitles(services)).toContain('Route recalculated'));
    expect(getDistanceM(getTrip().route.response.stops[0].requested, position)).toBeLessThan(1);
    expect(screen.queryByText('Off route')).toBeNull();
  });

  it.each([
    { offsetM: 200, durationSec: 15 },
    { offsetM: 140, durationSec: 60 },
  ])('acceptance 7: $offsetM m off route for $durationSec s does not recalculate', async deviation => {
    const services = await startTrip();
    const requestSpy = spyOnRequests('route');
    await placeBoat(services, CANAL_DISTANCE_M);
    await placeBoat(services, CANAL_DISTANCE_M, deviation);
    expect(requestSpy).not.toHaveBeenCalled();
  });

  it('keeps the route while offline', async () => {
    const services = await startTrip();
    const { route } = getTrip();
    act(() => services.connectivity.setOnline(false));
    await placeBoat(services, CANAL_DISTANCE_M, { offsetM: 200, durationSec: 25 });
    expect(await screen.findByText('No new route yet. Head back to the line.')).toBeOnTheScreen();
    expect(getTrip().route).toBe(route);
  });
});

describe('under way', () => {
  it('shows the next lock with its hours and channel', async () => {
    const services = await startTrip();
    await placeBoat(services, 500);
    expect(screen.getByText(/Lock, 20 min.*Open all day.*VHF/)).toBeOnTheScreen();
  });

  it('shows "No GPS signal" and greys the figures after 10 s without a fix', async () => {
    const services = await startTrip();
    await placeBoat(services, CANAL_DISTANCE_M);
    expect(screen.getByTestId('trip-figures')).not.toHaveStyle({ opacity: 0.6 });
    services.clock.advance(10_000);
    expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
    expect(screen.getByTestId('trip-figures')).toHaveStyle({ opacity: 0.6 });
  });

  it('renders neither the route line nor its markers again for a fix', async () => {
    const Polyline = jest.fn(fakeMap.Polyline);
    const Marker = jest.fn(fakeMap.Marker);
    const services = await startTrip({ setUp: fakes => (fakes.map = { ...fakeMap, Polyline, Marker }) });
    await placeBoat(services, 2800);
    Polyline.mockClear();
    Marker.mockClear();
    // The grey part behind the boat grows in steps of 16 points, which is many metres.
    const position = await placeBoat(services, 2801);
    expect(Polyline).not.toHaveBeenCalled();
    // Only the boat and its label are drawn again.
    expect(new Set(Marker.mock.calls.map(([props]) => props.position))).toEqual(new Set([position]));
  });

  it('says that notifications are off until the user returns from allowing them', async () => {
    const services = await startTrip({ setUp: fakes => fakes.notifications.setPermitted(false) });
    await placeBoat(services, CANAL_DISTANCE_M);
    await pressButton(/Notifications are off/);
    services.notifications.setPermitted(true);
    await act(async () => returnToForeground());
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('continues when the subscription expires', async () => {
    const services = await startTrip();
    await act(async () => services.billing.setState('expired'));
    await waitFor(() =>
      expect(getAccess(useAccountCopyStore.getState().data.entitlement, Date.now()).isPremium).toBe(false),
    );
    await placeBoat(services, CANAL_DISTANCE_M);
    expect(screen.getByLabelText('Over ground: 9.0 km/h')).toBeOnTheScreen();
  });

  it('resumes offline after the app is killed, without repeating an alert', async () => {
    const services = await startTrip();
    const lockDistanceM = getTrip().route.response.structures[0].distanceKm * 1000;
    await placeBoat(services, lockDistanceM - 300);
    expect(getAlertTitles(services)).toEqual([expect.stringMatching(/in 300 m$/)]);

    const restarted = await launchApp({
      setUp(fakes) {
        fakes.location.setPermission('granted');
        fakes.connectivity.setOnline(false);
      },
    });
    await screen.findByRole('button', { name: 'End' });
    await waitFor(() => expect(restarted.location.isTrackingInBackground()).toBe(true));
    await placeBoat(restarted, lockDistanceM - 200);
    expect(screen.getByText('200 m')).toBeOnTheScreen();
    expect(getAlertTitles(restarted)).toEqual([]);
  });

  it('announces the arrival', async () => {
    const services = await startTrip();
    await placeBoat(services, getTrip().route.lengthM - 30);
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });
});

describe('End', () => {
  it('returns to the Map and releases the device', async () => {
    const services = await startTrip();
    const getDeviceUse = () => ({
      isTracking: services.location.isTrackingInBackground(),
      hasService: services.notifications.tripStatus !== null,
      hasWatchdog: services.notifications.scheduledAlerts.size > 0,
      isAwake: services.keepAwake.isActive(),
    });
    expect(getDeviceUse()).toEqual({ isTracking: true, hasService: true, hasWatchdog: true, isAwake: true });
    await pressButton('End');
    expect(await screen.findByLabelText(/^Map, tab/)).toBeSelected();
    expect(getDeviceUse()).toEqual({ isTracking: false, hasService: false, hasWatchdog: false, isAwake: false });
  });

  it('leaves no trip to resume', async () => {
    const services = await startTrip();
    await pressButton('End');
    await waitFor(async () => expect(await services.files.listFileNames()).toEqual([]));
    await launchApp();
    await screen.findByLabelText(/^Map, tab/);
    expect(getTrip()).toBeNull();
  });
});
