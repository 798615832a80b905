import {
  buildFeatures,
  CANAL,
  createArea,
  createCrossingLine,
  createLine,
  createPoint,
  routeThrough,
} from '../../__tests__/fixtures';
import { CABLE, FIXED, listStructures, SIDE_LINE, THROUGH_LINE } from './overheadFixtures';

describe('attachment', () => {
  test.each([
    ['a point on a vertex', createPoint(FIXED, 500)],
    ['a point 24 m from the line', createPoint(FIXED, [300, 24])],
    ['a line', createCrossingLine(FIXED, 300)],
    ['an area', createArea(FIXED, 300, 340)],
    ['the tags of the waterway line', createLine({ ...CANAL, ...FIXED }, 500, 1000)],
  ])('a seamark bridge mapped as %s is one bridge', async (_, bridge) => {
    expect(await listStructures(bridge)).toMatchObject([{ kind: 'bridge', clearanceM: 4 }]);
  });

  test.each([
    ['point', createPoint(CABLE, [300, 10])],
    ['line', createCrossingLine(CABLE, 300)],
  ])('a cable %s is an overhead structure', async (_, cable) => {
    expect(await listStructures(cable)).toMatchObject([{ kind: 'cable', clearanceM: 12 }]);
  });

  test('points more than 25 m from a line are counted as unattached', async () => {
    const { report } = await buildFeatures([
      THROUGH_LINE,
      createPoint(FIXED, [300, 26]),
      createPoint(CABLE, [600, 26]),
    ]);
    expect(report.unattachedCounts).toEqual({ lock: 0, bridge: 1, cable: 1 });
  });

  test('a point attaches only to the nearest line', async () => {
    expect(await listStructures(SIDE_LINE, createPoint(FIXED, [502, 15]))).toEqual([]);
  });

  test('a bridge on a junction is passed once', async () => {
    expect(await listStructures(SIDE_LINE, createPoint(FIXED, 500))).toHaveLength(1);
  });

  test('a bridge on a junction with a culvert is kept', async () => {
    const culvert = createLine({ waterway: 'canal', tunnel: 'culvert' }, 500, [500, 50]);
    expect(await listStructures(culvert, createPoint(FIXED, 500))).toHaveLength(1);
  });

  test('two seamark bridges 10 m apart must both be passed', async () => {
    const structures = await listStructures(createPoint(FIXED, 300), createPoint({ 'seamark:type': 'bridge' }, 310));
    expect(structures.map(structure => structure.clearanceM)).toEqual([4, null]);
  });

  test('of two versions of a bridge, the lower height applies', async () => {
    const lower = { ...FIXED, 'seamark:bridge:clearance_height': '3' };
    expect(await listStructures(createPoint(FIXED, 300), createPoint(lower, 300))).toMatchObject([{ clearanceM: 3 }]);
  });
});

describe('aqueducts', () => {
  const features = [
    createLine(CANAL, [300, -500], [300, -50]),
    createLine({ ...CANAL, bridge: 'aqueduct' }, [300, -50], [300, 50]),
    createLine(CANAL, [300, 50], [300, 500]),
  ];

  test('an aqueduct is a bridge over the line beneath it', async () => {
    expect(await listStructures(...features)).toMatchObject([{ kind: 'bridge', clearanceM: null }]);
  });

  test('an aqueduct is no bridge over its own canal', async () => {
    const { structures } = await routeThrough([THROUGH_LINE, ...features], { from: [300, -500], to: [300, 500] });
    expect(structures).toEqual([]);
  });
});

describe('covered lines', () => {
  function createCoveredCanal(tags) {
    const covered = { ...CANAL, ...tags };
    return [
      createLine(CANAL, 0, 400),
      createLine(covered, 400, 500),
      createLine(covered, 500, 600),
      createLine(CANAL, 600, 1000),
    ];
  }

  test('a tunnel without a height is a data gap', async () => {
    const { dataGaps } = await routeThrough(createCoveredCanal({ tunnel: 'yes' }));
    expect(dataGaps).toMatchObject([{ kind: 'clearance' }]);
  });

  test("a tunnel's maxheight is its clearance", async () => {
    const { warnings } = await routeThrough(createCoveredCanal({ tunnel: 'yes', maxheight: '2' }));
    expect(warnings).toMatchObject([{ code: 'CLEARANCE', available: 2 }]);
  });

  test('a culvert with boat=yes is a tunnel', async () => {
    expect((await routeThrough(createCoveredCanal({ tunnel: 'culvert' }))).structures).toMatchObject([
      { kind: 'tunnel' },
    ]);
  });

  test('a height limit that does not parse is a data gap', async () => {
    expect((await routeThrough(createCoveredCanal({ maxheight: 'default' }))).navigability).toBe('unverified');
  });
});

test('an overhead pipeline limits the height', async () => {
  const tags = { 'seamark:type': 'pipeline_overhead', 'seamark:pipeline_overhead:vertical_clearance': '2' };
  expect(await listStructures(createPoint(tags, 500))).toMatchObject([{ clearanceM: 2, fit: 'blocked' }]);
});
