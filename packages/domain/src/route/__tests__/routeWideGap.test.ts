import { createSyntheticRoute } from '../../../../../dev/simulation/syntheticRoute';
import { addRouteWideGap } from '..';

const route = createSyntheticRoute([
  { lat: 54, lon: 10 },
  { lat: 54.1, lon: 10 },
]);

test.each([
  ['passable', 'unverified'],
  ['unverified', 'unverified'],
  ['blocked', 'blocked'],
] as const)('a %s route with a route-wide gap is %s', (navigability, expected) => {
  expect(addRouteWideGap({ ...route, navigability }, 'noticesUnavailable')).toMatchObject({
    navigability: expected,
    dataGaps: [{ kind: 'noticesUnavailable', startKm: 0, endKm: route.distanceKm }],
  });
});
