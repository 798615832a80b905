import { PRESET_BOATS } from '@keelway/domain/boat';
import { decodePolyline, getDistanceM } from '@keelway/domain/geo';
import { planRoute } from '@keelway/router';

import { createLine, writeSource } from '../../__tests__/fixtures';
import { getShoreGap, samplePolyline } from './planarGeometry';
import {
  createPolygon,
  createRectangle,
  decodeTrack,
  FAIRWAY,
  LAKE,
  listCorners,
  listWarningCodes,
  loadFeatures,
  planWaterRoute,
  routeOverWater,
} from './waterFixtures';

const SHORE = listCorners(-5000, -5000, 5000, 5000);
const OPEN_LAKE = createPolygon(LAKE, SHORE);
const ACROSS = [-4000, 4000];

async function loadSea(west, south, east, north, tideStations = []) {
  const ring = listCorners(west, south, east, north);
  const seaPath = writeSource('sea.geojson', JSON.stringify({ type: 'Polygon', coordinates: [ring] }));
  return loadFeatures([], { sourcePaths: [], seaPath, tideStations });
}

describe('courses', () => {
  test('a clear crossing is one leg, whose depth is a data gap', async () => {
    const route = await routeOverWater([OPEN_LAKE], ACROSS);
    expect(route.maneuvers).toMatchObject([{ type: 'depart', courseDeg: 90 }, { type: 'arrive' }]);
    expect(route).toMatchObject({
      navigability: 'unverified',
      segments: [{ kind: 'openWater' }],
      dataGaps: [{ kind: 'openWaterDepth' }],
    });
  });

  test('a route keeps 200 m off an island, with a course to steer at each turn', async () => {
    const island = listCorners(-1000, -600, 1000, 2000);
    const route = await routeOverWater([createPolygon(LAKE, SHORE, island)], ACROSS);
    expect(getShoreGap(decodeTrack(route), [island])).toBeGreaterThan(198);
    expect(route.maneuvers.map(({ type }) => type)).toEqual(['depart', 'steerCourse', 'steerCourse', 'arrive']);
  });

  test('a route gives way to an island that the straight line would only pass closely', async () => {
    const island = listCorners(-100, 20, 100, 500);
    const route = await routeOverWater([createPolygon(LAKE, SHORE, island)], ACROSS);
    expect(getShoreGap(decodeTrack(route), [island])).toBeGreaterThan(198);
  });

  test('a route between two points on one shore stands off in between', async () => {
    const route = await routeOverWater(
      [OPEN_LAKE],
      [
        [-3000, -4990],
        [3000, -4990],
      ],
    );
    const northsM = samplePolyline(decodeTrack(route), 100)
      .filter(([eastM]) => Math.abs(eastM) < 2300)
      .map(([, northM]) => northM);
    expect(Math.min(...northsM)).toBeGreaterThan(-4802);
  });

  test('a route keeps to the middle of a passage of 200 m', async () => {
    const banks = [listCorners(-1000, 900, 1000, 6000), listCorners(-1000, -6000, 1000, 700)];
    const route = await routeOverWater(
      [OPEN_LAKE, ...banks.map(bank => createPolygon({ place: 'island' }, bank))],
      ACROSS,
    );
    expect(getShoreGap(decodeTrack(route), banks)).toBeGreaterThan(75);
  });

  test('a gap that is too narrow for any boat is closed', async () => {
    const banks = [listCorners(-100, 2, 100, 6000), listCorners(-100, -6000, 100, -2)];
    const features = [OPEN_LAKE, ...banks.map(bank => createPolygon({ natural: 'reef' }, bank))];
    await expect(routeOverWater(features, ACROSS)).rejects.toMatchObject({ code: 'NO_ROUTE' });
  });

  test('a rowing boat follows the shore instead of crossing the lake', async () => {
    const route = await routeOverWater([OPEN_LAKE], [-4800, 4800], PRESET_BOATS.row);
    const gapsM = samplePolyline(decodeTrack(route), 100).map(point => getShoreGap([point, point], [SHORE]));
    expect(Math.max(...gapsM)).toBeLessThan(1100);
  });

  test('a route passes its via points', async () => {
    const route = await routeOverWater([OPEN_LAKE], [-4000, [0, 3000], 4000]);
    expect(route.stops.map(stop => Math.round(stop.distanceKm))).toEqual([0, 5, 10]);
  });

  test('an ocean passage follows the great circle', async () => {
    const [start, end] = [
      { lat: 50, lon: -10 },
      { lat: 46, lon: -52 },
    ];
    const route = planRoute(
      await loadSea(-55, 40, -5, 58),
      { start, end, vias: [], boat: PRESET_BOATS.sail },
      { nowMs: 0 },
    );
    expect((route.distanceKm * 1000) / getDistanceM(start, end)).toBeCloseTo(1, 3);
    expect(Math.max(...decodePolyline(route.encodedGeometry).map(point => point.lat))).toBeCloseTo(50.49, 1);
  });
});

describe('fairways', () => {
  test('a slightly longer fairway is preferred to water of unknown depth', async () => {
    const route = await routeOverWater([OPEN_LAKE, createLine(FAIRWAY, -4000, [0, 2000], 4000)], ACROSS);
    expect(route.navigability).toBe('passable');
  });

  test('a boat on open water joins a fairway that leads its way', async () => {
    const route = await routeOverWater([OPEN_LAKE, createLine(FAIRWAY, [-4500, 400], [4500, 400])], ACROSS);
    expect(route.segments.map(({ kind }) => kind)).toEqual(['openWater', 'waterway', 'openWater']);
  });

  test('a far longer fairway is left', async () => {
    const route = await routeOverWater(
      [OPEN_LAKE, createLine(FAIRWAY, -1000, [-1000, 4000], [1000, 4000], 1000)],
      [-1000, 1000],
    );
    expect(route.distanceKm).toBeLessThan(2.1);
  });
});

describe('snapping', () => {
  test('a point on land snaps to the shore, and the gap is no part of the route', async () => {
    const route = await routeOverWater([OPEN_LAKE], [-5500, 0]);
    expect(route.stops[0].gapM / 500).toBeCloseTo(1, 1);
    expect(route.distanceKm).toBeCloseTo(5, 1);
  });

  test('a point on land passes over a nearer pond from which no route exists', async () => {
    const route = await routeOverWater([OPEN_LAKE, createRectangle(LAKE, -6000, -100, -5600, 100)], [-5500, 0]);
    expect(route.stops[0].gapM).toBeGreaterThan(490);
  });

  test('a point inside a pond stays on it', async () => {
    const features = [OPEN_LAKE, createRectangle(LAKE, -6000, -100, -5600, 100)];
    await expect(routeOverWater(features, [-5800, 0])).rejects.toMatchObject({ code: 'NO_ROUTE' });
  });

  test('a point more than 2 km from the water is refused', async () => {
    await expect(routeOverWater([OPEN_LAKE], [-7100, 0])).rejects.toMatchObject({ code: 'POINT_OFF_WATERWAY' });
  });
});

describe('tides', () => {
  test.each([
    [1, ['TIDE']],
    [0.9, []],
  ])('a sea with a range of %d m warns of %j', async (rangeM, codes) => {
    const stations = [
      { position: { lat: 50, lon: 12.2 }, rangeM },
      { position: { lat: 54, lon: 8 }, rangeM: 3 },
    ];
    expect(listWarningCodes(planWaterRoute(await loadSea(11.8, 49.9, 12.2, 50.1, stations), ACROSS))).toEqual(codes);
  });

  test('a lake beside a tidal station is not tidal', async () => {
    const network = await loadFeatures([OPEN_LAKE], { tideStations: [{ position: { lat: 50, lon: 12 }, rangeM: 3 }] });
    expect(listWarningCodes(planWaterRoute(network, ACROSS))).toEqual([]);
  });
});
