import { execFileSync } from 'node:child_process';

import { MAX_VIA_COUNT, routeEndpoint } from '@keelway/domain/route';

import { callFunction, createGuest, postCallable, testDependencies } from '../../../../tests/support';

const BOAT = { type: 'motor', lengthM: 10, beamM: 3.4, draftM: 1, airDraftM: 2.6, cruiseKmh: 10 };
// A 30 km canal with two locks, in tests/fixtures/inland.geojsonl.
const CANAL_REQUEST = { start: { lat: 48.3, lon: 9.3 }, end: { lat: 48.3, lon: 9.7055682 }, boat: BOAT };

let guest;

beforeAll(async () => {
  guest = await createGuest();
});

function requestRoute(overrides = {}) {
  return callFunction(routeEndpoint, { ...CANAL_REQUEST, ...overrides }, guest);
}

test('plans a route for a guest', async () => {
  await expect(requestRoute()).resolves.toMatchObject({
    distanceKm: expect.closeTo(30, 0),
    durationMin: expect.closeTo(220, 0),
    lockCount: 2,
    navigability: 'passable',
  });
});

test('answers as the route command does', async () => {
  const request = { ...CANAL_REQUEST, departureAt: '2027-06-15T07:00:00Z' };
  const commandOutput = execFileSync(
    'npm',
    ['run', '--silent', 'route', '--', '--network', testDependencies.networkDirectory],
    { input: JSON.stringify(request), encoding: 'utf8' },
  );
  await expect(requestRoute(request)).resolves.toEqual(JSON.parse(commandOutput));
});

test('departs at the time of the request by default', async () => {
  const startMs = Date.now();
  const departureMs = Date.parse((await requestRoute()).departureAt);
  expect(Math.abs(departureMs - startMs)).toBeLessThan(60_000);
});

test('names the stop that is not on a waterway', async () => {
  await expect(requestRoute({ end: { lat: 46.5, lon: 9.3 } })).rejects.toMatchObject({
    code: 'POINT_OFF_WATERWAY',
    message: 'Point is not on a navigable waterway',
    context: { stopIndex: 1 },
  });
});

test('names the leg between unconnected waters', async () => {
  await expect(requestRoute({ end: { lat: 48.3, lon: 12.3 } })).rejects.toMatchObject({
    code: 'NO_ROUTE',
    context: { legIndex: 0 },
  });
});

test('refuses more than MAX_VIA_COUNT via points', async () => {
  const vias = Array(MAX_VIA_COUNT + 1).fill(CANAL_REQUEST.start);
  await expect(requestRoute({ vias })).rejects.toMatchObject({
    code: 'INVALID_REQUEST',
    message: expect.stringContaining('vias'),
  });
});

test('compresses its response', async () => {
  const response = await postCallable(routeEndpoint.name, CANAL_REQUEST, guest);
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
});
