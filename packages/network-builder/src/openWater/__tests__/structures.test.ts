import { PRESET_BOATS } from '@keelway/domain/boat';

import { CANAL, createLine, createPoint } from '../../__tests__/fixtures';
import {
  createBridgeTags,
  createRectangle,
  FAIRWAY,
  LAKE,
  listWarningCodes,
  routeOverWater,
  STRAIT,
  THROUGH,
} from './waterFixtures';

const NO_ROUTE = { code: 'NO_ROUTE' };

function listStructureNames(route) {
  return route.structures.map(structure => structure.name);
}

describe('joins', () => {
  test.each([
    ['enters the lake', -4900],
    ['ends on the shore', -5000],
    ['ends 20 m short of the shore', -5020],
  ])('a canal that %s joins it', async (_, endM) => {
    const route = await routeOverWater([STRAIT, createLine(CANAL, -8000, endM)], [-8000, 0]);
    expect(route.segments.map(({ kind }) => kind)).toEqual(['waterway', 'openWater']);
    expect(route.distanceKm).toBeCloseTo(8, 1);
  });

  test('a canal that ends 100 m short of the shore does not', async () => {
    await expect(routeOverWater([STRAIT, createLine(CANAL, -8000, -5100)], [-8000, 0])).rejects.toMatchObject(NO_ROUTE);
  });

  test('a route leads from one lake through a lock to another', async () => {
    const canal = [createLine(CANAL, 4900, 6000, 7100), createPoint({ lock: 'yes' }, 6000)];
    const route = await routeOverWater(
      [STRAIT, ...canal, createRectangle(LAKE, 7000, -1500, 12_000, 1500)],
      [0, 10_000],
    );
    expect(route).toMatchObject({
      lockCount: 1,
      segments: [{ kind: 'openWater' }, { kind: 'waterway' }, { kind: 'openWater' }],
    });
  });

  test('open water replaces a canal that is far longer', async () => {
    const canal = createLine(CANAL, [-1000, 1400], [-1000, 9000], [1000, 9000], [1000, 1400]);
    expect(
      (
        await routeOverWater(
          [STRAIT, canal],
          [
            [-1000, 2000],
            [1000, 2000],
          ],
        )
      ).distanceKm,
    ).toBeLessThan(3.6);
  });

  test('a destination behind a low bridge gives a blocked route', async () => {
    const canal = [createLine(CANAL, 4900, 8000), createPoint(createBridgeTags(3), 6000)];
    expect(listWarningCodes(await routeOverWater([STRAIT, ...canal], [0, 8000]))).toEqual(['CLEARANCE']);
  });
});

describe('a coarse shoreline that overlaps', () => {
  const canal = createLine(CANAL, -8000, -4600, -4400);

  test('a lock does not bypass it', async () => {
    const route = await routeOverWater([STRAIT, canal, createPoint({ lock: 'yes' }, -4600)], [-8000, [-4800, 1200]]);
    expect(route.lockCount).toBe(1);
  });

  test('a lock at the very end of a canal does not bypass it', async () => {
    const route = await routeOverWater([STRAIT, canal, createPoint({ lock: 'yes' }, -4400)], [-8000, [-4800, 1200]]);
    expect(route.lockCount).toBe(1);
  });

  test('both approaches of a lock on land does not bypass it', async () => {
    const features = [
      STRAIT,
      canal,
      createRectangle({ place: 'islet' }, -4700, -100, -4500, 100),
      createPoint({ lock: 'yes' }, -4600),
    ];
    expect((await routeOverWater(features, [-8000, [-4800, 1200]])).lockCount).toBe(1);
  });

  test('a bridge does not bypass it', async () => {
    const route = await routeOverWater([STRAIT, canal, createPoint(createBridgeTags(3), -4600)], [-8000, [0, 1200]]);
    expect(listWarningCodes(route)).toEqual(['CLEARANCE']);
  });

  test.each([
    ['point', createPoint({ waterway: 'weir' }, -4600)],
    ['line', createLine({ waterway: 'weir' }, [-4600, -30], [-4600, 30])],
  ])('a weir %s does not bypass it', async (_, weir) => {
    await expect(routeOverWater([STRAIT, canal, weir], [-8000, 0])).rejects.toMatchObject(NO_ROUTE);
  });
});

describe('locks and dams across the water', () => {
  const lock = [createLine(CANAL, -500, 0, 500), createPoint({ lock: 'yes' }, 0)];
  const alongBank = [-4000, 4000].map(eastM => [eastM, 100]);

  test('a lock closes water that is under 500 m wide', async () => {
    expect((await routeOverWater([createRectangle(LAKE, -5000, -200, 5000, 200), ...lock], alongBank)).lockCount).toBe(
      1,
    );
  });

  test('a lock does not close wider water', async () => {
    expect((await routeOverWater([STRAIT, ...lock], THROUGH)).lockCount).toBe(0);
  });

  test('a dam closes the water, also when it stops short of a coarse shore', async () => {
    const dam = createLine({ waterway: 'dam' }, [0, -1420], [0, 1600]);
    await expect(routeOverWater([STRAIT, dam], THROUGH)).rejects.toMatchObject(NO_ROUTE);
  });

  test('a road on a dam opens no way through it', async () => {
    const features = [{ waterway: 'dam' }, { highway: 'primary', bridge: 'yes' }].map(tags =>
      createLine(tags, [0, -1600], [0, 1600]),
    );
    await expect(routeOverWater([STRAIT, ...features], THROUGH)).rejects.toMatchObject(NO_ROUTE);
  });
});

describe('bridges and cables over a strait', () => {
  const road = createLine({ highway: 'primary', bridge: 'yes' }, [0, -1600], [0, 1600]);

  test.each([
    [12, 'blocked'],
    [20, 'unverified'],
  ])('a bridge point of %d m on a fairway spans the strait: %s', async (clearanceM, navigability) => {
    const features = [
      STRAIT,
      createLine(FAIRWAY, [-300, 1000], [300, 1000]),
      createPoint(createBridgeTags(clearanceM), [0, 1000]),
    ];
    expect(await routeOverWater(features, THROUGH)).toMatchObject({ navigability, minClearanceM: clearanceM });
  });

  test('a bridge point on no line spans the narrowest water', async () => {
    expect(
      listWarningCodes(await routeOverWater([STRAIT, createPoint(createBridgeTags(12), [0, 700])], THROUGH)),
    ).toEqual(['CLEARANCE']);
  });

  test.each([
    ['sail', ['High']],
    ['motor', ['Low']],
  ])('of two spans on one chord, a %s boat takes %j', async (type, names) => {
    const spans = [
      [-800, 4, 'Low'],
      [800, 20, 'High'],
    ].flatMap(([northM, clearanceM, name]) => [
      createLine(FAIRWAY, [-500, northM], [500, northM]),
      createPoint(createBridgeTags(clearanceM, { name }), [0, northM]),
    ]);
    expect(listStructureNames(await routeOverWater([STRAIT, ...spans], THROUGH, PRESET_BOATS[type]))).toEqual(names);
  });

  test('the spans of an oblique bridge leave no way between them', async () => {
    const spans = [
      [-200, -800],
      [200, 800],
    ].flatMap(([eastM, northM]) => [
      createLine(FAIRWAY, [-2000, northM], [2000, northM]),
      createPoint(createBridgeTags(12), [eastM, northM]),
    ]);
    expect((await routeOverWater([STRAIT, ...spans], THROUGH)).structures).toMatchObject([{ fit: 'blocked' }]);
  });

  test('a second fairway without a bridge point passes the bridge too', async () => {
    const fairways = [-800, 800].map(northM => createLine(FAIRWAY, [-2000, northM], [2000, northM]));
    const route = await routeOverWater([STRAIT, ...fairways, createPoint(createBridgeTags(12), [0, 800])], THROUGH);
    expect(listWarningCodes(route)).toEqual(['CLEARANCE']);
  });

  test('a road bridge without a height is a data gap', async () => {
    const route = await routeOverWater([STRAIT, road], THROUGH);
    expect(route.dataGaps.map(({ kind }) => kind)).toContain('clearance');
    expect(route.distanceKm).toBeLessThan(8.1);
  });

  test('a road bridge is passed at its marked span', async () => {
    const route = await routeOverWater(
      [STRAIT, road, createPoint(createBridgeTags(20, { name: 'Span' }), [10, 700])],
      THROUGH,
    );
    expect(route.structures).toMatchObject([{ name: 'Span', fit: 'passable' }]);
  });

  test('a low cable beside a high bridge blocks the mast', async () => {
    const tags = { 'seamark:type': 'cable_overhead', 'seamark:cable_overhead:vertical_clearance_safe': '10' };
    const features = [
      STRAIT,
      createLine(createBridgeTags(30), [0, -1600], [0, 1600]),
      createLine(tags, [20, -1600], [20, 1600]),
    ];
    expect((await routeOverWater(features, THROUGH)).structures).toMatchObject([
      { fit: 'passable' },
      { kind: 'cable', fit: 'blocked' },
    ]);
  });

  test('a mast goes round the island whose bridge is too low', async () => {
    const island = createRectangle({ place: 'islet' }, -300, -300, 300, 300);
    const route = await routeOverWater(
      [STRAIT, island, createLine(createBridgeTags(5), [0, -1600], [0, -200])],
      THROUGH,
    );
    expect(route).toMatchObject({ structures: [], warnings: [], detour: { obstacles: [{ code: 'CLEARANCE' }] } });
  });
});

test.each([
  ['rock', createPoint({ 'seamark:type': 'rock' }, [0, -400])],
  ['shoal', createRectangle({ natural: 'shoal' }, -100, -500, 100, -300)],
])('the chord of a bridge continues across a %s', async (_, hazard) => {
  const features = [STRAIT, createLine(FAIRWAY, -4000, 0, 4000), createPoint(createBridgeTags(5), 0), hazard];
  expect(listWarningCodes(await routeOverWater(features, THROUGH))).toEqual(['CLEARANCE']);
});

test.each([
  ['on the shore', -5000],
  ['40 m into the lake', -4960],
  ['500 m into the lake', -4500],
])('a bridge on the last vertex of a canal, %s, is passed once', async (_, endM) => {
  const features = [STRAIT, createLine(CANAL, -8000, endM), createPoint(createBridgeTags(20), endM)];
  expect((await routeOverWater(features, [-8000, 0])).structures).toMatchObject([{ clearanceM: 20 }]);
});

test('a canal does not join a lake through a culvert', async () => {
  const culvert = createLine({ waterway: 'canal', tunnel: 'culvert' }, -5020, -4990);
  const features = [STRAIT, createLine(CANAL, -8000, -5020), culvert];
  await expect(routeOverWater(features, [-8000, 0])).rejects.toMatchObject(NO_ROUTE);
});
