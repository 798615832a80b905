import {
  CANAL,
  createArea,
  createCrossingLine,
  createLine,
  createPoint,
  expectNoRoute,
  routeThrough,
} from '../../__tests__/fixtures';

const WEIR = { waterway: 'weir' };
const DAM = { waterway: 'dam' };
const GATE = { waterway: 'lock_gate' };
const THROUGH_LINE = createLine(CANAL, 0, 500, 1000);
const LOCK_LINES = [
  createLine(CANAL, 0, 480),
  createLine({ ...CANAL, lock: 'yes' }, 480, 520),
  createLine(CANAL, 520, 1000),
];

test.each([
  ['a weir point on a vertex', createPoint(WEIR, 500)],
  ['a weir point between vertices', createPoint(WEIR, 300)],
  ['a waterfall point', createPoint({ waterway: 'waterfall' }, 500)],
  ['a weir line through a vertex', createLine(WEIR, [500, -20], 500, [500, 20])],
  ['a weir line that ends on a vertex', createLine(WEIR, 500, [500, 20])],
  ['a weir line drawn along the waterway', createLine(WEIR, 300, 310)],
  ['a dam line without a shared vertex', createCrossingLine(DAM, 300)],
  ['a dam area', createArea(DAM, 300, 330)],
  ['a weir with boat=yes', createCrossingLine({ ...WEIR, boat: 'yes' }, 300)],
])('%s cuts the line', async (_, barrier) => {
  await expectNoRoute([THROUGH_LINE, barrier]);
});

test('a weir on the vertex between two lines cuts them', async () => {
  await expectNoRoute([
    createLine(CANAL, 0, 500),
    createLine({ ...CANAL, name: 'B' }, 500, 1000),
    createPoint(WEIR, 500),
  ]);
});

test('a weir on a junction cuts every branch', async () => {
  await expectNoRoute([THROUGH_LINE, createLine(CANAL, 500, [500, 500]), createPoint(WEIR, 500)], { to: [500, 500] });
});

test('a culvert cuts the line', async () => {
  const culvert = createLine({ waterway: 'canal', tunnel: 'culvert' }, 400, 600);
  await expectNoRoute([createLine(CANAL, 0, 400), culvert, createLine(CANAL, 600, 1000)]);
});

test('the water up to a weir stays routable', async () => {
  expect((await routeThrough([THROUGH_LINE, createPoint(WEIR, 700)], { to: 690 })).distanceKm).toBeCloseTo(0.69, 2);
});

test('a side weir in the bank does not cut the line', async () => {
  const { navigability } = await routeThrough([THROUGH_LINE, createLine(WEIR, [300, 10], [340, 10])]);
  expect(navigability).toBe('passable');
});

test.each([
  ['a dam line across a lock line', [...LOCK_LINES, createCrossingLine(DAM, 500)]],
  ['a dam line through the end of a lock line', [...LOCK_LINES, createCrossingLine(DAM, 480)]],
  ['a weir point on a lock line', [...LOCK_LINES, createPoint(WEIR, 520)]],
  ['a dam area that is wider than the lock', [...LOCK_LINES, createArea(DAM, 400, 600)]],
  ['a dam line at a lock point', [THROUGH_LINE, createPoint({ lock: 'yes' }, 500), createCrossingLine(DAM, 510)]],
  [
    'a dam line between gates',
    [THROUGH_LINE, createPoint(GATE, 450), createPoint(GATE, 550), createCrossingLine(DAM, 500)],
  ],
  [
    'a dam line across a lock area',
    [THROUGH_LINE, createArea({ water: 'lock' }, 450, 550), createCrossingLine(DAM, 500)],
  ],
])('%s does not cut the lock', async (_, features) => {
  expect((await routeThrough(features)).lockCount).toBe(1);
});

test('a weir 100 m beyond a lock still cuts', async () => {
  await expectNoRoute([...LOCK_LINES, createPoint(WEIR, 620)]);
});

test('a weir at the head of a lock cuts the weir stream that leaves there', async () => {
  const weirStream = createLine(CANAL, 480, [480, 30], [520, 30], 520);
  const { lockCount } = await routeThrough([...LOCK_LINES, weirStream, createPoint(WEIR, 480)]);
  expect(lockCount).toBe(1);
});

test('gates on the junctions of a weir stream do not make its weir passable', async () => {
  const weirStream = createLine(CANAL, 450, [450, 100], [550, 100], 550);
  const features = [createLine(CANAL, 0, 450, 550, 1000), weirStream, createPoint(WEIR, [500, 100])];
  const trip = { from: [470, 100], to: [530, 100] };
  const { distanceKm } = await routeThrough([...features, createPoint(GATE, 450), createPoint(GATE, 550)], trip);
  expect(distanceKm).toBeCloseTo(0.34, 2);
});
