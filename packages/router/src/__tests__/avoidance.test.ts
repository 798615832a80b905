import { getUnknownClearanceCost } from '../search/BoatCosts';
import { createBridge, createBypass, createCanal, createLine, createLock, listReasons, planTrip } from './testNetwork';

const LOW = { clearanceM: 2.5 };

describe('with an alternative', () => {
  test.each([
    ['a low bridge', { structures: [createBridge(5, LOW)] }],
    ['a narrow span', { structures: [createBridge(5, { clearanceM: 9, widthM: 3 })] }],
    ['a narrow lock', { structures: [createLock(5, 5.1, { widthM: 3 })] }],
    ['shallow water', { maxDraftM: 1.2 }],
    ['a width limit', { maxWidthM: 3 }],
    ['a length limit', { maxLengthM: 9 }],
    ['a height limit', { clearanceM: 3 }],
    ['denied access', { motorboatAccess: 'denied' }],
    ['no headway', { flowKmh: -10 }],
    ['slow headway', { flowKmh: -8 }],
  ])('the route takes a 100 km detour round %s', (_, obstacle) => {
    const route = planTrip([createCanal(0, 10, obstacle), createBypass(0, 10, 50)], [0, 10]);
    expect(route).toMatchObject({ navigability: 'passable', warnings: [] });
  });

  test('slow headway is preferred to a blocking obstacle', () => {
    const lines = [createCanal(0, 10, { maxDraftM: 1 }), createBypass(0, 10, 5, { flowKmh: -8.5 })];
    expect(planTrip(lines, [0, 10]).warnings.filter(warning => warning.isBlocking)).toEqual([]);
  });

  test('a rowing boat follows canoe access', () => {
    const lines = [createCanal(0, 10, { motorboatAccess: 'denied' }), createBypass(0, 10, 1)];
    expect(planTrip(lines, [0, 10], { boat: { type: 'row' } }).distanceKm).toBe(10);
  });
});

describe('without a passable route', () => {
  test('the route with the fewest obstacles wins over a shorter one', () => {
    const lines = [
      createCanal(0, 10, { structures: [createBridge(3, LOW), createBridge(6, LOW)] }),
      createBypass(0, 10, 5, { structures: [createBridge(2, LOW)] }),
    ];
    expect(listReasons(planTrip(lines, [0, 10]))).toEqual(['height']);
  });

  describe('a shallow reach is one obstacle', () => {
    const bypass = createBypass(0, 3, 1, { structures: [createBridge(1, LOW), createBridge(2, LOW)] });

    test('although its depth varies', () => {
      const reach = [1, 1.1, 1.2].map((maxDraftM, km) => createCanal(km, km + 1, { maxDraftM }));
      expect(listReasons(planTrip([...reach, bypass], [0, 3]))).toEqual(['depth']);
    });

    test('although side canals join it', () => {
      const reach = [0, 1, 2].map(km => createCanal(km, km + 1, { maxDraftM: 1 }));
      const sideCanals = [1, 2].map(km =>
        createLine([
          [km, 0],
          [km, -1],
        ]),
      );
      expect(listReasons(planTrip([...reach, ...sideCanals, bypass], [0, 3]))).toEqual(['depth']);
    });
  });

  test('the response keeps its figures', () => {
    const lines = [createCanal(0, 10, { structures: [createBridge(3, LOW), createLock(6, 6.1)] })];
    expect(planTrip(lines, [0, 10])).toMatchObject({
      navigability: 'blocked',
      distanceKm: 10,
      durationMin: 80,
      lockCount: 1,
      minClearanceM: 2.5,
    });
  });

  test('neighbouring shallow segments are one warning with the least depth', () => {
    const lines = [createCanal(0, 4, { maxDraftM: 1.2 }), createCanal(4, 10, { maxDraftM: 0.8 })];
    expect(planTrip(lines, [0, 10]).warnings).toMatchObject([{ code: 'DRAFT', startKm: 0, endKm: 10, available: 0.8 }]);
  });

  test('the response gives the dimensions that would pass', () => {
    const lines = [createCanal(0, 10, { maxDraftM: 1.2, structures: [createBridge(3, LOW)] })];
    expect(planTrip(lines, [0, 10]).passingDimensions).toEqual({
      airDraftM: 2.2,
      draftM: 0.9,
      beamM: null,
      lengthM: null,
    });
  });
});

describe('an unknown height', () => {
  const lines = [createCanal(0, 10, { structures: [createBridge(5)] }), createBypass(0, 10, 5)];

  test('is passed by a low boat, as a data gap that adds no duration', () => {
    expect(planTrip(lines, [0, 10])).toMatchObject({
      navigability: 'unverified',
      dataGaps: [{ kind: 'clearance' }],
      durationMin: 60,
    });
  });

  test('sends a tall boat an hour out of its way', () => {
    expect(planTrip(lines, [0, 10], { boat: { airDraftM: 12 } }).navigability).toBe('passable');
  });

  test.each([
    [2, 5],
    [10, 180],
    [25, 180],
  ])('costs a boat of %d m %d minutes', (airDraftM, expectedCost) => {
    expect(getUnknownClearanceCost(airDraftM)).toBeCloseTo(expectedCost);
  });
});

describe('unknown depth', () => {
  const UNKNOWN = { maxDraftM: null };

  test('loses to slightly longer verified water', () => {
    expect(planTrip([createCanal(0, 10, UNKNOWN), createBypass(0, 10, 0.2)], [0, 10]).navigability).toBe('passable');
  });

  test('is one data gap across a short verified stretch', () => {
    const lines = [createCanal(0, 5, UNKNOWN), createCanal(5, 5.1), createCanal(5.1, 10, UNKNOWN)];
    expect(planTrip(lines, [0, 10]).dataGaps).toMatchObject([{ kind: 'depth', startKm: 0, endKm: 10 }]);
  });

  test('is two data gaps across a long verified stretch', () => {
    const lines = [createCanal(0, 4, UNKNOWN), createCanal(4, 6), createCanal(6, 10, UNKNOWN)];
    expect(planTrip(lines, [0, 10]).dataGaps).toHaveLength(2);
  });
});

describe('the detour explanation', () => {
  test('names the avoided bridge and what avoiding it costs', () => {
    const lines = [
      createCanal(0, 10, { structures: [createBridge(5, { ...LOW, name: 'Mill Bridge' })] }),
      createBypass(0, 10, 7),
    ];
    expect(planTrip(lines, [0, 10]).detour).toMatchObject({
      extraKm: expect.closeTo(14, 1),
      extraMin: expect.closeTo(84, 0),
      obstacles: [{ name: 'Mill Bridge', structureKind: 'bridge', reason: 'height', available: 2.5 }],
      obstacleCount: 1,
    });
  });

  test('counts the unknown heights that a tall boat avoids', () => {
    const lines = [createCanal(0, 10, { structures: [createBridge(5)] }), createBypass(0, 10, 5)];
    expect(planTrip(lines, [0, 10], { boat: { airDraftM: 12 } }).detour).toMatchObject({
      obstacles: [],
      unknownClearanceCount: 1,
    });
  });

  test('omits an obstacle that the route meets as well', () => {
    const lines = [
      createCanal(-2, 0, { structures: [createBridge(1, { ...LOW, name: 'Unavoidable' })] }),
      createCanal(0, 10, { maxDraftM: 1 }),
      createBypass(0, 10, 1),
    ];
    expect(planTrip(lines, [-2, 10]).detour.obstacles).toMatchObject([{ reason: 'depth', structureKind: null }]);
  });

  test('is absent when only a longer way has an obstacle', () => {
    const lines = [createCanal(0, 10), createBypass(0, 10, 1, { structures: [createBridge(5, LOW)] })];
    expect(planTrip(lines, [0, 10]).detour).toBeNull();
  });
});
