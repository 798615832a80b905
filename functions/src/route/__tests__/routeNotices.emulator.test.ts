import { PRESET_BOATS } from '@keelway/domain/boat';
import { publishNoticeEndpoint } from '@keelway/domain/notice';
import { routeEndpoint } from '@keelway/domain/route';

import { callFunction, createEditor, createGuest, testDependencies } from '../../../../tests/support';
import { createRouteCalculator } from '../routeCalculator';

// The fixture canal with two locks. The notices end in the past, so no other test's route meets them.
const TRIP = { start: { lat: 48.3, lon: 9.3 }, end: { lat: 48.3, lon: 9.7055682 }, vias: [], boat: PRESET_BOATS.motor };
const NOTICE = {
  title: 'Works',
  body: 'Dredging.',
  region: 'Test Canal',
  publishedAt: '2010-01-01T00:00:00Z',
  // Between the locks. Further west, a lake of the open-water fixture offers a way round.
  positions: [{ lat: 48.3, lon: 9.48 }],
};

async function planTrip(departureAt: string) {
  return callFunction(routeEndpoint, { ...TRIP, departureAt }, await createGuest());
}

beforeAll(async () => {
  const notices = [
    {
      ...NOTICE,
      id: 'closure-2011',
      limitationCode: 'OBSTRU',
      validFrom: '2011-06-01T00:00:00Z',
      validUntil: '2011-07-01T00:00:00Z',
    },
    {
      ...NOTICE,
      id: 'depth-2012',
      limitationCode: 'AVADEP',
      valueM: 1.2,
      validFrom: '2012-06-01T00:00:00Z',
      validUntil: '2012-07-01T00:00:00Z',
    },
  ];
  await callFunction(publishNoticeEndpoint, { notices }, await createEditor());
});

test('a valid closure blocks the route, and the warning names the notice', async () => {
  expect(await planTrip('2011-06-15T07:00:00Z')).toMatchObject({
    navigability: 'blocked',
    warnings: [{ code: 'CLOSED', noticeId: 'closure-2011' }],
  });
});

test('a valid depth limit applies to the boat', async () => {
  expect((await planTrip('2012-06-15T07:00:00Z')).warnings).toMatchObject([
    { code: 'DRAFT', available: 1.2, noticeId: 'depth-2012' },
  ]);
});

test('a notice does not apply outside its validity', async () => {
  expect((await planTrip('2011-05-15T07:00:00Z')).navigability).toBe('passable');
});

test('a route is still planned when the notices cannot be read, and is unverified', async () => {
  const calculateRoute = createRouteCalculator({
    ...testDependencies,
    getFirestore: () => Promise.reject(new Error('UNAVAILABLE')),
  });

  expect(await calculateRoute(TRIP)).toMatchObject({
    lockCount: 2,
    navigability: 'unverified',
    dataGaps: [{ kind: 'noticesUnavailable' }],
  });
});
