import {
  buildFeatures,
  CANAL,
  createArea,
  createCrossingLine,
  createLine,
  createOutline,
  createPoint,
  routeThrough,
} from '../../__tests__/fixtures';
import { FIXED, listStructures, OPENING, ROAD, SIDE_LINE, THROUGH_LINE } from './overheadFixtures';

describe('road and rail bridges', () => {
  test('a road bridge has no clearance, whatever its maxheight', async () => {
    const structures = await listStructures(createCrossingLine({ ...ROAD, maxheight: '4.5' }, 300));
    expect(structures).toMatchObject([{ clearanceM: null, fit: 'unverified' }]);
  });

  test('a railway bridge through a shared vertex is one bridge', async () => {
    const railway = createLine({ railway: 'rail', bridge: 'viaduct' }, [500, -20], 500, [500, 20]);
    expect(await listStructures(railway)).toHaveLength(1);
  });

  test('a road bridge that ends before the water is no bridge over it', async () => {
    expect(await listStructures(createLine(ROAD, [300, 5], [300, 30]))).toEqual([]);
  });

  test('bridge=movable opens', async () => {
    const structures = await listStructures(createCrossingLine({ ...ROAD, bridge: 'movable' }, 300));
    expect(structures).toMatchObject([{ passage: 'open', fit: 'passable' }]);
  });

  test('two carriageways are one bridge', async () => {
    expect(await listStructures(createCrossingLine(ROAD, 300), createCrossingLine(ROAD, 315))).toHaveLength(1);
  });

  test('a viaduct is a bridge over each waterway that it crosses', async () => {
    const features = [THROUGH_LINE, createLine(CANAL, [0, 100], [1000, 100]), createLine(ROAD, [300, -20], [300, 120])];
    expect((await buildFeatures(features)).report.structureCounts.bridge).toBe(2);
  });

  test('roads merge with the seamark at the same crossing', async () => {
    const roads = [285, 315].map(eastM => createCrossingLine({ ...ROAD, name: 'High Street' }, eastM));
    expect(await listStructures(...roads, createPoint(FIXED, 300))).toMatchObject([
      { name: 'High Street', clearanceM: 4 },
    ]);
  });

  test('a road 40 m from a seamark is another bridge', async () => {
    expect(await listStructures(createCrossingLine(ROAD, 340), createPoint(FIXED, 300))).toHaveLength(2);
  });

  test('a road does not merge with a seamark on a side channel', async () => {
    const structures = await listStructures(SIDE_LINE, createPoint(FIXED, [500, 8]), createCrossingLine(ROAD, 492));
    expect(structures).toMatchObject([{ clearanceM: null }]);
  });

  test('a road and its cycleway with bridge=yes leave an opening bridge movable', async () => {
    const lines = [createCrossingLine(ROAD, 304), createCrossingLine({ ...ROAD, highway: 'cycleway' }, 311)];
    expect(await listStructures(...lines, createPoint(OPENING, 300))).toMatchObject([{ passage: 'open' }]);
  });

  test('the only road, 15 m from an opening bridge, is a fixed bridge of unknown height', async () => {
    const structures = await listStructures(createCrossingLine(ROAD, 315), createPoint(OPENING, 300));
    expect(structures).toMatchObject([{ passage: 'open' }, { fit: 'unverified' }]);
  });

  test.each([
    ['railway', { railway: 'rail', bridge: 'yes' }],
    ['road on a higher layer', { ...ROAD, layer: '2' }],
  ])('a %s 8 m from the road of an opening bridge is a fixed bridge', async (_, tags) => {
    const lines = [createCrossingLine(tags, 308), createCrossingLine(ROAD, 300)];
    const structures = await listStructures(...lines, createPoint(OPENING, 300));
    expect(structures).toMatchObject([{ passage: 'open' }, { fit: 'unverified' }]);
  });

  test('a tramway shares the deck of an opening bridge', async () => {
    const lines = [createCrossingLine(ROAD, 300), createCrossingLine({ railway: 'tram', bridge: 'yes' }, 303)];
    expect(await listStructures(...lines, createPoint(OPENING, 300))).toHaveLength(1);
  });

  test('a road on a lower layer beside a viaduct does not take its height', async () => {
    const lines = [createCrossingLine({ ...ROAD, layer: '2' }, 300), createCrossingLine(ROAD, 320)];
    const structures = await listStructures(...lines, createPoint(FIXED, 300));
    expect(structures).toMatchObject([{ clearanceM: 4 }, { clearanceM: null }]);
  });

  test('a movable road 20 m from a seamark without a category does not open it', async () => {
    const seamark = createPoint({ 'seamark:type': 'bridge', 'seamark:bridge:clearance_height': '2' }, 300);
    const structures = await listStructures(seamark, createCrossingLine({ ...ROAD, bridge: 'movable' }, 320));
    expect(structures).toMatchObject([{ fit: 'blocked' }, { passage: 'open' }]);
  });

  test('a roundabout crosses the water twice', async () => {
    const roundabout = createOutline(createArea({ ...ROAD, junction: 'roundabout' }, 300, 360));
    expect(await listStructures(roundabout)).toHaveLength(2);
  });

  test('a second road beside an opening bridge is a fixed bridge of unknown height', async () => {
    const roads = [320, 300].map(eastM => createCrossingLine(ROAD, eastM));
    const structures = await listStructures(...roads, createPoint(OPENING, 300));
    expect(structures).toMatchObject([{ passage: 'open' }, { fit: 'unverified' }]);
  });

  test('a movable road leaves a fixed seamark fixed', async () => {
    const structures = await listStructures(
      createCrossingLine({ ...ROAD, bridge: 'movable' }, 300),
      createPoint(FIXED, 300),
    );
    expect(structures).toMatchObject([{ isMovable: false }]);
  });
});

describe('bridge outlines', () => {
  const OUTLINE = { man_made: 'bridge' };

  test.each([OUTLINE, { building: 'bridge' }])('an area with %j is one bridge of unknown height', async tags => {
    const area = createArea(tags, 300, 330);
    expect(await listStructures(area, createOutline(area))).toMatchObject([{ kind: 'bridge', fit: 'unverified' }]);
  });

  test.each([
    ['a road', createCrossingLine(ROAD, 305), { clearanceM: null }],
    ['a fixed seamark', createPoint(FIXED, 305), { clearanceM: 4 }],
    ['an opening seamark', createPoint(OPENING, 305), { passage: 'open' }],
  ])('a wide outline adds nothing to %s inside it', async (_, feature, expectedStructure) => {
    expect(await listStructures(createArea(OUTLINE, 300, 380), feature)).toMatchObject([expectedStructure]);
  });

  test('an outline beside an opening bridge is another bridge', async () => {
    expect(await listStructures(createArea(OUTLINE, 315, 325), createPoint(OPENING, 300))).toHaveLength(2);
  });
});

test('a lifting road over a seamark of two spans leaves the open height unknown', async () => {
  const features = [
    THROUGH_LINE,
    createPoint({ ...FIXED, 'seamark:bridge:2:category': 'opening' }, 500),
    createCrossingLine({ ...ROAD, bridge: 'movable', 'bridge:movable': 'lift' }, 500),
  ];
  expect((await routeThrough(features, { airDraftM: 12 })).navigability).toBe('unverified');
});
