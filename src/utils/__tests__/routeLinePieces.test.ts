import { getBounds } from '@keelway/domain/geo';
import type { RouteResponse, Warning } from '@keelway/domain/route';

import { createSyntheticRoute } from '../../../dev/simulation/syntheticRoute';
import { createRouteLineModel } from '../routeLinePieces';

const meander = Array.from({ length: 50_000 }, (_, index) => ({
  lat: 20 + index / 1200,
  lon: 8 + Math.sin(index / 30) / 80,
}));
const longRoute = createSyntheticRoute(meander);
const shortRoute = createSyntheticRoute([
  { lat: 54, lon: 10 },
  { lat: 54.1, lon: 10 },
]);

function createObstacle(startKm: number, endKm = startKm) {
  return { isBlocking: true, startKm, endKm, position: { lat: 54.05, lon: 10 } } as Warning;
}

function listStyles(route: RouteResponse, traveledM = 0) {
  const model = createRouteLineModel(route);
  return model.getPieces(getBounds(model.points), 12, 20, traveledM).pieces.map(piece => piece.style);
}

test('the line is marked around a blocking bridge', () => {
  expect(listStyles({ ...shortRoute, warnings: [createObstacle(5)] })).toEqual(['waterway', 'blocked', 'waterway']);
});

test('the line behind the boat has its own style', () => {
  expect(listStyles(shortRoute, 3000)).toEqual(['traveled', 'waterway']);
});

test('open water has its own style', () => {
  const [segment] = shortRoute.segments;
  const segments = [
    { ...segment, endKm: 4 },
    { ...segment, kind: 'openWater' as const, startKm: 4 },
  ];
  expect(listStyles({ ...shortRoute, segments })).toEqual(['waterway', 'openWater']);
});

test.each([2, 6, 10, 14, 18])(
  'a 5,000 km route with 500 blocked stretches has at most 2,000 points at zoom %d',
  zoom => {
    const warnings = Array.from({ length: 500 }, (_, index) => createObstacle(index * 10, index * 10 + 1));
    const { casing, pieces } = createRouteLineModel({ ...longRoute, warnings }).getPieces(getBounds(meander), zoom, 1);
    expect(casing.length + pieces.flatMap(piece => piece.points).length).toBeLessThanOrEqual(2000);
  },
);
