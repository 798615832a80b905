import { PRESET_BOATS } from '@keelway/domain/boat';
import { getTileBox } from '@keelway/router/format';

import { createLine, createOutline, createPoint } from '../../__tests__/fixtures';
import { triangulateTile } from '../mesh/triangulate';
import { getShoreGap } from './planarGeometry';
import {
  createBridgeTags,
  createPolygon,
  loadFeatures,
  planWaterRoute,
  createRectangle,
  decodeTrack,
  LAKE,
  listCorners,
  listWarningCodes,
  routeOverWater,
} from './waterFixtures';

const OPEN_LAKE = createRectangle(LAKE, -3000, -3000, 3000, 3000);
const ACROSS = [-2000, 2000];
const OBSTACLE = listCorners(-300, -300, 300, 300);

describe('water areas', () => {
  test.each([
    { natural: 'water', water: 'Reservoir' },
    { natural: 'water', water: 'harbour' },
    { natural: 'water' },
    { 'seamark:type': 'fairway' },
  ])('%j is open water', async tags => {
    expect((await routeOverWater([createRectangle(tags, -3000, -500, 3000, 500)], ACROSS)).distanceKm).toBeCloseTo(
      4,
      1,
    );
  });

  test.each([
    [{ natural: 'water', water: 'river' }, 500],
    [{ natural: 'water' }, 20],
  ])('%j with a half width of %d m is not open water', async (tags, halfWidthM) => {
    const features = [createRectangle(tags, -3000, -halfWidthM, 3000, halfWidthM)];
    await expect(routeOverWater(features, ACROSS)).rejects.toMatchObject({ code: 'POINT_OFF_WATERWAY' });
  });

  test('overlapping and abutting polygons of either winding are one water', async () => {
    const features = [
      createRectangle(LAKE, -3000, -500, -900, 500),
      createPolygon(LAKE, listCorners(-1000, -500, 1000, 500).reverse()),
      createRectangle(LAKE, 1000, -500, 3000, 500),
    ];
    expect((await routeOverWater(features, ACROSS)).distanceKm).toBeCloseTo(4, 1);
  });

  test('a very detailed shore is simplified, and a bridge across its water still applies', async () => {
    const pointCount = 120_000;
    const shore = Array.from({ length: pointCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / pointCount;
      const radiusM = 20_000 + 50 * Math.sin(200 * angle);
      return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    });
    const network = await loadFeatures([
      createPolygon(LAKE, shore),
      createLine(createBridgeTags(5), [0, -21_000], [0, 21_000]),
    ]);
    expect(network.openWater.mesh.triangleCount).toBeLessThan(pointCount / 10);
    expect(listWarningCodes(planWaterRoute(network, ACROSS))).toEqual(['CLEARANCE']);
  }, 240_000);

  test('a lake on a large island stays water', async () => {
    const island = createRectangle({ place: 'island' }, -9000, -9000, 9000, 9000);
    expect((await routeOverWater([island, OPEN_LAKE], ACROSS)).distanceKm).toBeCloseTo(4, 1);
  });

  test.each([
    ['motor', ['CLOSED']],
    ['row', []],
  ])('a lake with motorboat=no warns a %s boat of %j', async (type, codes) => {
    const lake = createRectangle({ ...LAKE, motorboat: 'no' }, -3000, -500, 3000, 500);
    expect(listWarningCodes(await routeOverWater([lake], ACROSS, PRESET_BOATS[type]))).toEqual(codes);
  });
});

describe('obstacles', () => {
  test.each([
    { place: 'islet' },
    { wetland: 'tidalflat' },
    { natural: 'shoal' },
    { man_made: 'breakwater' },
    { 'seamark:type': 'restricted_area', 'seamark:restricted_area:restriction': 'no_anchoring;no_entry' },
  ])('a route avoids an area with %j', async tags => {
    const route = await routeOverWater([OPEN_LAKE, createPolygon(tags, OBSTACLE)], ACROSS);
    expect(getShoreGap(decodeTrack(route), [OBSTACLE])).toBeGreaterThan(198);
  });

  test.each([
    ['a rock', createPoint({ 'seamark:type': 'rock' }, 0)],
    ['a breakwater line', createLine({ man_made: 'breakwater' }, [0, -50], [0, 50])],
  ])('a route avoids %s', async (_, feature) => {
    const route = await routeOverWater([OPEN_LAKE, feature], ACROSS);
    expect(getShoreGap(decodeTrack(route), [[[0, 0]]])).toBeGreaterThan(200);
  });

  test.each([
    createPoint({ 'seamark:type': 'wreck', 'seamark:wreck:category': 'non-dangerous' }, 0),
    createPoint({ 'seamark:type': 'obstruction', depth: '30 m' }, 0),
    createPolygon(
      { 'seamark:type': 'restricted_area', 'seamark:restricted_area:restriction': 'no_anchoring' },
      OBSTACLE,
    ),
  ])('a route passes over $properties', async feature => {
    expect((await routeOverWater([OPEN_LAKE, feature], ACROSS)).maneuvers).toHaveLength(2);
  });
});

test('a tile whose triangles do not match its outline fails instead of getting lost', () => {
  const { minX, minY } = getTileBox(8000);
  const square = (min, max) => listCorners(min, min, max, max).map(([x, y]) => ({ x: minX + x, y: minY + y }));
  expect(() => triangulateTile(8000, [square(100, 900), square(300, 600)])).toThrow(/the triangles cover/);
});

test('an islet that is given as a closed line is avoided', async () => {
  const islet = createOutline(createPolygon({ place: 'islet' }, OBSTACLE));
  expect((await routeOverWater([OPEN_LAKE, islet], ACROSS)).distanceKm).toBeGreaterThan(4.05);
});

test('a lagoon with tidal=yes raises TIDE', async () => {
  const lagoon = { ...OPEN_LAKE, properties: { natural: 'water', water: 'lagoon', tidal: 'yes' } };
  expect(listWarningCodes(await routeOverWater([lagoon], ACROSS))).toEqual(['TIDE']);
});
