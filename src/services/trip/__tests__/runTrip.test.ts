import { ApiError } from '@keelway/domain/api';
import { PRESET_BOATS } from '@keelway/domain/boat';
import { METERS_PER_DEGREE } from '@keelway/domain/geo';
import { createGuidanceState, skipNextVia } from '@keelway/domain/guidance';

import { createFakeCrashReporter } from '../../../../dev/fakes/crashReporter';
import { createFakeFiles } from '../../../../dev/fakes/files';
import { createFakeHaptics } from '../../../../dev/fakes/haptics';
import { createFakeLocation } from '../../../../dev/fakes/location';
import { createFakeNotifications } from '../../../../dev/fakes/notifications';
import { createSyntheticRoute } from '../../../../dev/simulation/syntheticRoute';
import { createI18n } from '../../../i18n';
import { endTrip, getTrip, startTrip, updateTrip, useTripSettingsStore } from '../../../stores/tripStore';
import { createQuantityFormat } from '../../../utils/quantityFormat';
import { createTimeFormat } from '../../../utils/timeFormat';
import { runTrip } from '../runTrip';

// These tests mount no component, as on a phone with its screen off.

const { t } = createI18n(['en']);
const format = {
  ...createQuantityFormat(t, 'en', { units: 'metric', prefersNauticalUnits: false }),
  ...createTimeFormat(t, 'en', true),
};

function getPosition(eastM: number, northM = 0) {
  return { lat: northM / METERS_PER_DEGREE, lon: eastM / METERS_PER_DEGREE };
}

const LINE = [getPosition(0), getPosition(3000), getPosition(5000)];
const DETOUR = createSyntheticRoute([getPosition(1000, 200), getPosition(5000)]);
const LOW_BRIDGE = {
  code: 'CLEARANCE',
  reason: 'height',
  name: 'Mill Bridge',
  isBlocking: true,
  structureIndex: null,
  required: 3.1,
  available: 2,
};
const BLOCKED_DETOUR = { ...DETOUR, navigability: 'blocked', warnings: [LOW_BRIDGE] };

let stopTrip: () => void;

async function launchTrip(routeOptions = {}, boat = PRESET_BOATS.motor) {
  const callApi = jest.fn().mockResolvedValue(DETOUR);
  const services = {
    backend: { api: { call: callApi } },
    clock: { getTimeMs: () => Date.now() },
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
  };
  const response = createSyntheticRoute(LINE, routeOptions);
  startTrip({ boat, destinationName: 'Laboe' }, response, createGuidanceState(Date.now()), Date.now());
  stopTrip = runTrip({ services, t, format });
  await jest.advanceTimersByTimeAsync(0);

  async function holdPosition(eastM: number, northM: number, durationSec = 0) {
    for (let second = 0; second <= durationSec; second += 1) {
      services.location.emitFix(getPosition(eastM, northM));
      await jest.advanceTimersByTimeAsync(1000);
    }
  }
  const getAlerts = () =>
    services.notifications.shownAlerts.map(({ title, body }) => `${title}: ${body}`.replaceAll('\u00a0', ' '));
  return { ...services, callApi, response, holdPosition, getAlerts };
}

beforeEach(() => {
  jest.useFakeTimers();
  useTripSettingsStore.setState({ isMuted: false });
});

afterEach(() => {
  stopTrip();
  endTrip();
  jest.useRealTimers();
});

describe('a structure', () => {
  const structures = [{ name: 'Mill Bridge', distanceKm: 2, clearanceM: 4, vhf: '18' }];

  it('gives one notification', async () => {
    const { holdPosition, getAlerts } = await launchTrip({ structures });
    await holdPosition(1600, 0, 30);
    expect(getAlerts()).toEqual(['Mill Bridge in 400 m: 1.2 m to spare · VHF 18']);
  });

  it('gives one haptic signal', async () => {
    const { holdPosition, haptics } = await launchTrip({ structures });
    await holdPosition(1600, 0, 30);
    expect(haptics.playedIntents).toEqual(['warning']);
  });

  it('of unknown height is not announced as safe', async () => {
    const { holdPosition, getAlerts } = await launchTrip({
      structures: [{ distanceKm: 2, clearanceM: null, fit: 'unverified' }],
    });
    await holdPosition(1600, 0);
    expect(getAlerts()).toEqual(['Bridge in 400 m: Height unknown']);
  });

  it('is announced without sound when muted', async () => {
    useTripSettingsStore.setState({ isMuted: true });
    const { holdPosition, notifications } = await launchTrip({ structures });
    await holdPosition(1600, 0);
    expect(notifications.shownAlerts).toMatchObject([{ isMuted: true }]);
  });
});

describe('recalculation', () => {
  it('asks for the unvisited via points', async () => {
    const { holdPosition, callApi } = await launchTrip({ viaIndexes: [1] });
    await holdPosition(1000, 200, 20);
    expect(callApi.mock.lastCall[1].vias).toEqual([LINE[1]]);
  });

  it('leaves out a skipped via point', async () => {
    const { holdPosition, callApi } = await launchTrip({ viaIndexes: [1] });
    await holdPosition(1000, 200, 10);
    updateTrip({ guidance: skipNextVia(getTrip().guidance) });
    await holdPosition(1000, 200, 10);
    expect(callApi.mock.lastCall[1].vias).toEqual([]);
  });

  it('does not switch to a blocked route', async () => {
    const { holdPosition, callApi, response } = await launchTrip();
    callApi.mockResolvedValue(BLOCKED_DETOUR);
    await holdPosition(1000, 200, 25);
    expect(getTrip().route.response).toBe(response);
  });

  it('says once why no passable route exists', async () => {
    const { holdPosition, callApi, getAlerts } = await launchTrip();
    callApi.mockResolvedValue(BLOCKED_DETOUR);
    await holdPosition(1000, 200, 90);
    expect(getAlerts()).toEqual(['No passable route from here: Mill Bridge is too low. Your route has not changed.']);
  });

  it('succeeds after a failed request', async () => {
    const { holdPosition, callApi } = await launchTrip();
    callApi.mockRejectedValueOnce(new ApiError('TIMEOUT', 'No response'));
    await holdPosition(1000, 200, 55);
    expect(getTrip().route.response).toBe(DETOUR);
  });

  it('ignores a response that arrives after the boat has rejoined the route', async () => {
    const { holdPosition, callApi, response } = await launchTrip();
    callApi.mockImplementation(() => new Promise(resolve => setTimeout(() => resolve(DETOUR), 5000)));
    await holdPosition(1000, 200, 20);
    await holdPosition(1000, 0, 10);
    expect(getTrip().route.response).toBe(response);
  });

  it('is silent for a sailboat on open water', async () => {
    const { holdPosition, getAlerts, haptics } = await launchTrip(
      { segment: { kind: 'openWater' } },
      PRESET_BOATS.sail,
    );
    await holdPosition(1000, 200, 25);
    expect(getTrip().route.response).toBe(DETOUR);
    expect([...getAlerts(), ...haptics.playedIntents]).toEqual([]);
  });
});

it('reports a lost signal by notification', async () => {
  const { holdPosition, getAlerts } = await launchTrip();
  await holdPosition(1000, 0);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getAlerts()).toEqual([expect.stringContaining('No GPS signal')]);
});

it('keeps the status notification up to date', async () => {
  const { holdPosition, notifications } = await launchTrip();
  await holdPosition(1000, 0);
  expect(notifications.tripStatus.body).toMatch(/^4\.0.km to go/);
});

it('stops tracking and the foreground service on arrival', async () => {
  const { holdPosition, location, notifications } = await launchTrip();
  await holdPosition(5000, 0);
  expect([location.isTrackingInBackground(), notifications.tripStatus]).toEqual([false, null]);
});

it('leaves the watchdog scheduled when the app stops during a trip', async () => {
  const { notifications } = await launchTrip();
  stopTrip();
  expect([...notifications.scheduledAlerts.values()]).toMatchObject([{ title: 'Live routing has stopped' }]);
});

it('continues when the disk is too full to store a new route', async () => {
  const { holdPosition, files } = await launchTrip();
  files.setFreeBytes(0);
  await holdPosition(1000, 200, 25);
  await holdPosition(3000, 100);
  expect(getTrip().guidance.progressM).toBeCloseTo(2000, -2);
});
