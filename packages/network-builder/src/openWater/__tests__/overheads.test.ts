import { createLine, createPoint } from '../../__tests__/fixtures';
import {
  createBridgeTags,
  createPolygon,
  createRectangle,
  FAIRWAY,
  LAKE,
  listCorners,
  listWarningCodes,
  routeOverWater,
  STRAIT,
  THROUGH,
} from './waterFixtures';

const ROAD = { highway: 'primary', bridge: 'yes' };
const POWER_LINE = { power: 'line' };
const CABLE = { 'seamark:type': 'cable_overhead', 'seamark:cable_overhead:vertical_clearance_safe': '30' };

function createStraitCrossing(tags, eastM) {
  return createLine(tags, [eastM, -1600], [eastM, 1600]);
}

async function listClearancesM(...features) {
  return (await routeOverWater([STRAIT, ...features], THROUGH)).structures.map(structure => structure.clearanceM);
}

describe('power lines', () => {
  test('a power line over a strait is a cable of unknown height', async () => {
    expect(await listClearancesM(createStraitCrossing(POWER_LINE, 0))).toEqual([null]);
  });

  test('a closed line is not the only way under a power line', async () => {
    const closedLine = createLine({ waterway: 'river', boat: 'no' }, [-500, 1000], [500, 1000]);
    const route = await routeOverWater([STRAIT, closedLine, createStraitCrossing(POWER_LINE, 0)], THROUGH);
    expect(route.navigability).toBe('unverified');
  });

  test('a power line is passed at its seamark', async () => {
    expect(await listClearancesM(createStraitCrossing(POWER_LINE, 0), createPoint(CABLE, [5, 700]))).toEqual([30]);
  });

  test.each([20, 45, 60, 75])('a second power line %d m from a seamark has an unknown height', async eastM => {
    const lines = [0, eastM].map(lineEastM => createStraitCrossing(POWER_LINE, lineEastM));
    expect(await listClearancesM(...lines, createPoint(CABLE, [0, 700]))).toEqual([30, null]);
  });

  test('the height of a power line over a canal does not apply where it crosses a strait', async () => {
    const features = [
      createLine(POWER_LINE, [0, -1600], [0, 3100]),
      createLine({ waterway: 'canal' }, [-500, 3000], [500, 3000]),
      createPoint(CABLE, [0, 3000]),
    ];
    expect(await listClearancesM(...features)).toEqual([null]);
  });
});

describe('bridge lines and outlines', () => {
  const outline = createRectangle({ man_made: 'bridge' }, -20, -1600, 20, 1600);
  const openingSpan = createPoint({ 'seamark:type': 'bridge', 'seamark:bridge:category': 'opening' }, [0, 700]);

  test('an outline alone is one bridge of unknown height', async () => {
    expect(await listClearancesM(outline)).toEqual([null]);
  });

  test('an outline around a bridge line adds nothing to it', async () => {
    expect(await listClearancesM(outline, createStraitCrossing(createBridgeTags(20), 0))).toEqual([20]);
  });

  test.each([
    [30, 700],
    [55, 700],
    [30, -700],
  ])('a low bridge %d m from a high one, with its span %d m north, blocks the mast', async (eastM, northM) => {
    const features = [
      ...[0, eastM].map(lineEastM => createStraitCrossing(ROAD, lineEastM)),
      createPoint(createBridgeTags(30), [0, 700]),
      createPoint(createBridgeTags(5), [eastM, northM]),
    ];
    expect(listWarningCodes(await routeOverWater([STRAIT, ...features], THROUGH))).toEqual(['CLEARANCE']);
  });

  test.each([
    ['an opening span', [openingSpan]],
    ['the road of an opening span', [openingSpan, createStraitCrossing(ROAD, 0)]],
    ['a movable road', [createStraitCrossing({ ...ROAD, bridge: 'movable' }, 0)]],
  ])('a fixed railway bridge 30 m from %s is a data gap', async (_, features) => {
    const railway = createStraitCrossing({ railway: 'rail', bridge: 'yes' }, 30);
    const { structures } = await routeOverWater([STRAIT, ...features, railway], THROUGH);
    expect(structures).toMatchObject([{ passage: 'open' }, { fit: 'unverified' }]);
  });
});

describe('an islet on the chord of a bridge point', () => {
  const isletCorners = listCorners(-200, -500, 200, -300);
  const islet = createPolygon({ place: 'islet' }, isletCorners);
  const fairway = createLine(FAIRWAY, -2000, 0, 2000);
  const bridge = createPoint(createBridgeTags(5), 0);

  test.each([
    ['an area', [STRAIT, islet, fairway]],
    ['a hole', [createPolygon(LAKE, listCorners(-5000, -1500, 5000, 1500), isletCorners), fairway]],
    ['one of two', [STRAIT, islet, createRectangle({ place: 'islet' }, -50, -1200, 50, -1100), fairway]],
    ['beside a point on no line', [STRAIT, islet]],
  ])('leaves no way round the bridge: %s', async (_, features) => {
    expect(listWarningCodes(await routeOverWater([...features, bridge], THROUGH))).toEqual(['CLEARANCE']);
  });

  test('ends the chord where the other channel has its own bridge', async () => {
    const otherChannel = [
      createLine(FAIRWAY, [-2000, -900], [2000, -900]),
      createPoint(createBridgeTags(20), [150, -900]),
    ];
    expect(await listClearancesM(islet, fairway, bridge, ...otherChannel)).toEqual([20]);
  });

  test('ends the chord of a short bridge that only leads to it', async () => {
    const inshoreIslet = createRectangle({ place: 'islet' }, -200, 1300, 200, 1450);
    expect(await listClearancesM(inshoreIslet, createPoint(createBridgeTags(2), [0, 1475]))).toEqual([]);
  });

  test('ends the chord if it is an island of over 1 km²', async () => {
    const island = createRectangle({ place: 'island' }, -2000, -700, 2000, -300);
    expect(await listClearancesM(island, fairway, bridge)).toEqual([]);
  });
});
