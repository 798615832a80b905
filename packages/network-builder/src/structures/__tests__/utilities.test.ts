import {
  buildFeatures,
  CANAL,
  createCrossingLine,
  createLine,
  createPoint,
  routeThrough,
} from '../../__tests__/fixtures';
import { CABLE, listStructures, THROUGH_LINE } from './overheadFixtures';

const POWER_LINE = { power: 'line' };
const PIPELINE = { man_made: 'pipeline', location: 'overhead' };
const BRIDGE = { 'seamark:type': 'bridge', 'seamark:bridge:clearance_height': '9' };

async function listClearancesM(...features) {
  return (await listStructures(...features)).map(structure => structure.clearanceM);
}

test.each([
  [POWER_LINE, 'cable'],
  [{ power: 'minor_line' }, 'cable'],
  [{ power: 'cable', location: 'overhead' }, 'cable'],
  [{ communication: 'line', location: 'overhead' }, 'cable'],
  [{ aerialway: 'gondola' }, 'cable'],
  [PIPELINE, 'bridge'],
  [{ man_made: 'pipeline', layer: '1' }, 'bridge'],
  [{ man_made: 'pipeline', bridge: 'yes' }, 'bridge'],
  [{ man_made: 'goods_conveyor' }, 'bridge'],
  [{ waterway: 'floodgate' }, 'bridge'],
])('a line with %j across the water is a %s of unknown height', async (tags, kind) => {
  expect(await routeThrough([THROUGH_LINE, createCrossingLine(tags, 300)])).toMatchObject({
    navigability: 'unverified',
    structures: [{ kind, clearanceM: null }],
  });
});

test.each([
  { power: 'line', location: 'underground' },
  { power: 'minor_line', location: 'underwater' },
  { power: 'cable' },
  { aerialway: 'station' },
  { man_made: 'pipeline' },
  { man_made: 'pipeline', location: 'underwater' },
  { man_made: 'goods_conveyor', tunnel: 'yes' },
])('a line with %j across the water is no structure', async tags => {
  expect(await listClearancesM(createCrossingLine(tags, 300))).toEqual([]);
});

test('a pylon on the bank is no structure', async () => {
  expect(await listClearancesM(createPoint({ aerialway: 'pylon' }, [300, 10]))).toEqual([]);
});

test('a power line that crosses no water is not in the network', async () => {
  const { report } = await buildFeatures([THROUGH_LINE, createLine(POWER_LINE, [0, 10], [1000, 10])]);
  expect(report.structureCounts.cable).toBe(0);
});

test('a power line above a canal tunnel is not above the boat', async () => {
  const tunnel = createLine({ ...CANAL, tunnel: 'yes', maxheight: '4' }, 0, 1000);
  expect((await routeThrough([tunnel, createCrossingLine(POWER_LINE, 300)])).navigability).toBe('passable');
});

test('a power line takes the height of the seamark at its crossing', async () => {
  expect(await listClearancesM(createCrossingLine(POWER_LINE, 320), createPoint(CABLE, 300))).toEqual([12]);
});

test('a power line with a seamark height and no seamark type has that height', async () => {
  const tags = { ...POWER_LINE, 'seamark:cable_overhead:vertical_clearance': '15' };
  expect(await listClearancesM(createCrossingLine(tags, 300))).toEqual([15]);
});

test("a second power line beside a seamark does not take that seamark's height", async () => {
  const lines = [320, 300].map(eastM => createCrossingLine(POWER_LINE, eastM));
  expect(await listClearancesM(...lines, createPoint(CABLE, 300))).toEqual([12, null]);
});

test("a power line does not take a bridge's height", async () => {
  expect(await listClearancesM(createCrossingLine(POWER_LINE, 305), createPoint(BRIDGE, 300))).toEqual([9, null]);
});

test.each([
  [303, [9]],
  [320, [9, null]],
])('a pipeline at %d m, with a bridge at 300 m, gives the heights %j', async (eastM, clearancesM) => {
  expect(await listClearancesM(createCrossingLine(PIPELINE, eastM), createPoint(BRIDGE, 300))).toEqual(clearancesM);
});

test("a road bridge does not take a pipeline's height", async () => {
  const pipeline = { 'seamark:type': 'pipeline_overhead', 'seamark:pipeline_overhead:vertical_clearance': '20' };
  const road = createCrossingLine({ highway: 'primary', bridge: 'yes' }, 310);
  expect(await listClearancesM(createPoint(pipeline, 300), road)).toEqual([20, null]);
});

test('a seamark that is both a cable and a bridge has both heights', async () => {
  const tags = { ...CABLE, ...BRIDGE, 'seamark:type': 'cable_overhead;bridge' };
  expect(await listClearancesM(createPoint(tags, 300))).toEqual(expect.arrayContaining([9, 12]));
});

test.each([
  ['on the line', 0, [null]],
  ['in the bank', 8, []],
])('a sluice gate %s gives the heights %j', async (_, northM, clearancesM) => {
  expect(await listClearancesM(createPoint({ waterway: 'sluice_gate' }, [300, northM]))).toEqual(clearancesM);
});
