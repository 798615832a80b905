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

const LOCK = { ...CANAL, lock: 'yes' };
const GATE = { waterway: 'lock_gate' };
const BASIN = { natural: 'water', water: 'lock' };
const THROUGH_LINE = createLine(CANAL, 0, 1000);

/** Returns a canal whose stretch from 400 m to 600 m is two lines with the given extra tags. */
function createChambers(firstTags, secondTags = firstTags) {
  return [
    createLine(CANAL, 0, 400),
    createLine({ ...CANAL, ...firstTags }, 400, 500),
    createLine({ ...CANAL, ...secondTags }, 600, 500),
    createLine(CANAL, 600, 1000),
  ];
}

function createGates(...offsetsM) {
  return offsetsM.map(offsetM => createPoint(GATE, offsetM));
}

test.each([
  ['touching lock lines', 1, createChambers(LOCK)],
  ['touching lock lines, one of them named', 1, createChambers({ ...LOCK, lock_name: 'A' }, LOCK)],
  [
    'touching lock lines of different names',
    2,
    createChambers({ ...LOCK, lock_name: 'A' }, { ...LOCK, lock_name: 'B' }),
  ],
  ['touching lock lines of different refs', 2, createChambers({ ...LOCK, lock_ref: '1' }, { ...LOCK, lock_ref: '2' })],
  ['lock lines that a side channel joins', 1, [...createChambers(LOCK), createLine(CANAL, 500, [500, 300])]],
  ['lock=no', 0, createChambers({ lock: 'no' })],
  ['lock=abandoned with its gates', 0, [...createChambers({ lock: 'abandoned' }), ...createGates(400, 600)]],
  ['a lock line with three gates', 1, [...createChambers(LOCK), ...createGates(400, 500, 600)]],
  ['a lock line with gates beyond its ends', 1, [...createChambers(LOCK), ...createGates(350, 650)]],
  ['a lock line with a lock point', 1, [...createChambers(LOCK), createPoint({ lock: 'yes' }, 450)]],
  ['a lock line in a lock area', 1, [...createChambers(LOCK), createArea(BASIN, 380, 620)]],
  ['a lock point', 1, [THROUGH_LINE, createPoint({ lock: 'yes' }, 500)]],
  ['a lock point 24 m from the line', 1, [THROUGH_LINE, createPoint({ lock: 'yes' }, [500, 24])]],
  ['two lock points of a staircase', 2, [THROUGH_LINE, ...[500, 520].map(x => createPoint({ lock: 'yes' }, x))]],
  ['a lock point between gates', 1, [THROUGH_LINE, createPoint({ lock: 'yes' }, 500), ...createGates(470, 530)]],
  [
    'a lock point on a junction',
    1,
    [createLine(CANAL, 0, 500, 1000), createLine(CANAL, 500, [500, 300]), createPoint({ lock: 'yes' }, 500)],
  ],
  ['a pair of gates', 1, [THROUGH_LINE, ...createGates(480, 520)]],
  ['a pair of gate lines', 1, [THROUGH_LINE, createCrossingLine(GATE, 480), createCrossingLine(GATE, 520)]],
  [
    'gates mapped as both point and line',
    1,
    [THROUGH_LINE, ...createGates(480, 520), ...[480, 520].map(x => createCrossingLine(GATE, x))],
  ],
  [
    'a pair of gates that both have lock=yes',
    1,
    [THROUGH_LINE, ...[480, 520].map(x => createPoint({ ...GATE, lock: 'yes' }, x))],
  ],
  [
    'a pair of gates that a side channel joins',
    1,
    [createLine(CANAL, 0, 500, 1000), createLine(CANAL, 500, [500, 300]), ...createGates(480, 520)],
  ],
  ['two pairs of gates', 2, [THROUGH_LINE, ...createGates(300, 330, 400, 430)]],
  ['a single gate', 0, [THROUGH_LINE, ...createGates(500)]],
  ['two gates 800 m apart', 0, [THROUGH_LINE, ...createGates(100, 900)]],
  ['a water=lock area', 1, [THROUGH_LINE, createArea(BASIN, 480, 520)]],
  ['a lock=yes line without a waterway tag', 1, createChambers({ lock: 'yes', waterway: undefined, boat: undefined })],
  ['a waterway=lock line', 1, createChambers({ waterway: 'lock', boat: undefined })],
  [
    'an area whose gates both have lock=yes',
    1,
    [THROUGH_LINE, createArea(BASIN, 400, 600), ...[400, 600].map(x => createPoint({ ...GATE, lock: 'yes' }, x))],
  ],
  ['a lock=yes area', 1, [THROUGH_LINE, createArea({ lock: 'yes' }, 480, 520)]],
  ['a waterway=lock area', 1, [THROUGH_LINE, createArea({ waterway: 'lock' }, 480, 520)]],
  [
    'an area with its outline and gates',
    1,
    [THROUGH_LINE, createArea(BASIN, 480, 520), createOutline(createArea(BASIN, 480, 520)), ...createGates(480, 520)],
  ],
])('%s: %d lock(s)', async (_, lockCount, features) => {
  expect((await routeThrough(features)).lockCount).toBe(lockCount);
});

test('a lock has its name, size, hours and VHF channel', async () => {
  const tags = {
    ...LOCK,
    lock_name: 'Mill Lock',
    maxlength: '40',
    maxwidth: '6',
    opening_hours: '09:00-17:00',
    vhf: '18',
  };
  const { structures } = await routeThrough(createChambers(tags));
  expect(structures).toMatchObject([
    { name: 'Mill Lock', lengthM: 40, widthM: 6, vhf: '18', serviceIntervals: expect.any(Array) },
  ]);
});

test('touching lock lines have the smaller size', async () => {
  const { structures } = await routeThrough(createChambers({ ...LOCK, maxwidth: '6' }, { ...LOCK, maxwidth: '5' }));
  expect(structures).toMatchObject([{ widthM: 5 }]);
});

test('a lock line is not named after its canal', async () => {
  const [named, namedLock] = [CANAL, LOCK].map(tags => ({ ...tags, name: 'Long Canal' }));
  const features = [createLine(named, 0, 400), createLine(namedLock, 400, 500), createLine(named, 500, 1000)];
  expect((await routeThrough(features)).structures).toMatchObject([{ name: null }]);
});

test('a gate narrows its lock', async () => {
  const features = [...createChambers({ ...LOCK, maxwidth: '6' }), createPoint({ ...GATE, maxwidth: '2.5' }, 400)];
  expect((await routeThrough(features)).warnings).toMatchObject([{ code: 'BEAM', available: 2.5 }]);
});

test('the draft limit of a lock point applies', async () => {
  const { warnings } = await routeThrough([THROUGH_LINE, createPoint({ lock: 'yes', maxdraft: '1.1' }, 500)]);
  expect(warnings).toMatchObject([{ code: 'DRAFT', available: 1.1 }]);
});

test.each([
  ['a single gate', []],
  ['a third gate', createGates(440, 470)],
])('the width of %s applies', async (_, otherGates) => {
  const features = [THROUGH_LINE, ...otherGates, createPoint({ ...GATE, maxwidth: '2.5' }, 500)];
  expect((await routeThrough(features)).warnings).toMatchObject([{ code: 'BEAM', available: 2.5 }]);
});

test('the height limit of a gate applies', async () => {
  const features = [...createChambers(LOCK), createPoint({ ...GATE, maxheight: '2' }, 400)];
  expect((await routeThrough(features)).warnings).toMatchObject([{ code: 'CLEARANCE', available: 2 }]);
});

test.each([
  ['a lock point', createPoint({ lock: 'yes', boat: 'no' }, 500)],
  ['a lock area', createArea({ ...BASIN, access: 'private' }, 480, 520)],
  ['a gate', createPoint({ ...GATE, motorboat: 'no' }, 500)],
])('%s that denies access is closed', async (_, feature) => {
  expect((await routeThrough([THROUGH_LINE, feature])).warnings).toMatchObject([{ code: 'CLOSED' }]);
});

test('access=no on a gate does not apply to boats', async () => {
  expect((await routeThrough([THROUGH_LINE, createPoint({ ...GATE, access: 'no' }, 500)])).warnings).toEqual([]);
});

test('parallel chambers of one name keep their own sizes', async () => {
  const chamber = { ...LOCK, lock_name: 'Twin Lock', maxlength: '40' };
  const features = [
    createLine(CANAL, 0, 400),
    createLine({ ...chamber, maxwidth: '2' }, 400, [400, -20], [500, -20], 500),
    createLine({ ...chamber, maxwidth: '9' }, 400, [400, 30], [500, 30], 500),
    createLine(CANAL, 500, 1000),
  ];
  expect((await routeThrough(features)).structures).toMatchObject([{ widthM: 9, fit: 'passable' }]);
});

test('a lock point 26 m from the line is counted as unattached', async () => {
  const { report } = await buildFeatures([THROUGH_LINE, createPoint({ lock: 'yes' }, [500, 26])]);
  expect(report.unattachedCounts.lock).toBe(1);
});
