import { createBridge, createBypass, createCanal, createLine, createLock, listReasons, planTrip } from './testNetwork';

const LOW = { clearanceM: 2 };

describe('a bridge inside an edge', () => {
  const lines = [createCanal(0, 10, { structures: [createBridge(5, { ...LOW, name: 'Mill Bridge' })] })];

  test('blocks with its name and the required and available heights', () => {
    expect(planTrip(lines, [0, 10]).warnings).toMatchObject([
      {
        code: 'CLEARANCE',
        isBlocking: true,
        name: 'Mill Bridge',
        required: 3.1,
        available: 2,
        startKm: 5,
        structureIndex: 0,
      },
    ]);
  });

  test('is located from the start when travelling backwards', () => {
    expect(planTrip(lines, [8, 0]).structures[0].distanceKm).toBe(3);
  });

  test.each([
    ['beyond the destination', [0, 4.99]],
    ['behind the start', [5.01, 10]],
    ['exactly at the start', [5, 10]],
    ['exactly at the destination', [0, 5]],
    ['at a via point where the boat turns back', [0, 5, 0]],
  ])('is not passed %s', (_, stops) => {
    expect(planTrip(lines, stops)).toMatchObject({ structures: [], navigability: 'passable', minClearanceM: null });
  });

  test('is passed once at a via point where the boat continues', () => {
    expect(planTrip(lines, [0, 5, 10]).structures).toHaveLength(1);
  });

  test('is passed twice on the way to a via point just beyond it and back', () => {
    expect(planTrip(lines, [0, 5.02, 0]).structures).toHaveLength(2);
  });
});

describe('a structure on a junction', () => {
  const createJunction = structure => [
    createCanal(0, 5, { structures: [structure] }),
    createCanal(5, 10),
    createLine([
      [5, 0],
      [5, 5],
    ]),
  ];

  test('is passed once', () => {
    expect(planTrip(createJunction(createLock(5, 5)), [0, 10])).toMatchObject({ lockCount: 1, durationMin: 80 });
  });

  test('applies between the two other edges', () => {
    expect(listReasons(planTrip(createJunction(createBridge(5, LOW)), [10, [5, 5]]))).toEqual(['height']);
  });

  test('counts as one obstacle against a way with two', () => {
    const bypass = createBypass(0, 10, -0.1, { structures: [createBridge(2, LOW), createBridge(4, LOW)] });
    const slowJunction = createJunction(createBridge(5, LOW)).map(line => ({
      ...line,
      facts: { ...line.facts, speedLimitKmh: 5 },
    }));
    expect(planTrip([...slowJunction, bypass], [0, 10]).warnings).toHaveLength(1);
  });

  test('causes no detour from a start exactly on it', () => {
    const lines = [...createJunction(createBridge(5, LOW)), createBypass(0, 10, -3)];
    expect(planTrip(lines, [5, 9])).toMatchObject({ distanceKm: 4, navigability: 'passable' });
  });
});

describe('a lock chamber', () => {
  const createLockCanal = options => [
    createCanal(0, 5),
    createCanal(5, 5.2, { structures: [createLock(0, 0.2, options)] }),
    createCanal(5.2, 10),
  ];

  test('adds 20 minutes', () => {
    expect(planTrip(createLockCanal(), [0, 10])).toMatchObject({ lockCount: 1, durationMin: 80, waitMin: 0 });
  });

  test('counts once with a via point inside it', () => {
    expect(planTrip(createLockCanal(), [0, 5.1, 10]).lockCount).toBe(1);
  });

  test('counts with the destination inside it', () => {
    expect(planTrip(createLockCanal(), [0, 5.1]).lockCount).toBe(1);
  });

  test('does not count with the destination at its gate', () => {
    expect(planTrip(createLockCanal(), [0, 5]).lockCount).toBe(0);
  });

  test('counts each way on a round trip', () => {
    expect(planTrip(createLockCanal(), [0, 10, 0]).lockCount).toBe(2);
  });

  test('counts once when it is drawn as two edges', () => {
    const lines = [0, 1].map(km => createCanal(km, km + 1, { structures: [createLock(0, 1, { name: 'Long Lock' })] }));
    expect(planTrip(lines, [0, 2]).lockCount).toBe(1);
  });

  test('does not count for a boat that passes its entrance', () => {
    const sideLock = createLine(
      [
        [5, 0],
        [5, 0.2],
      ],
      { structures: [createLock(0, 0.2)] },
    );
    expect(planTrip([createCanal(0, 5), createCanal(5, 10), sideLock], [0, 10]).lockCount).toBe(0);
  });

  test('that is too short raises BEAM and names the length', () => {
    expect(planTrip(createLockCanal({ lengthM: 9 }), [0, 10]).warnings).toMatchObject([
      { code: 'BEAM', reason: 'length', required: 10, available: 9 },
    ]);
  });

  test('without a size is a data gap that adds no duration', () => {
    expect(planTrip(createLockCanal({ widthM: null }), [0, 10])).toMatchObject({
      navigability: 'unverified',
      dataGaps: [{ kind: 'lockSize', structureIndex: 0 }],
      durationMin: 80,
    });
  });
});

describe('an opening bridge', () => {
  const createBridgeCanal = span => [
    createCanal(0, 10, { structures: [createBridge(5, { type: 'opening', ...span })] }),
  ];

  test('adds 5 minutes to the arrival and none to the duration', () => {
    expect(planTrip(createBridgeCanal(LOW), [0, 10])).toMatchObject({
      openingCount: 1,
      durationMin: 60,
      waitMin: 5,
      arrivalAt: '2027-06-15T08:05:00.000Z',
    });
  });

  test('costs nothing, whatever its hours, when the boat fits beneath it', () => {
    expect(planTrip(createBridgeCanal({ clearanceM: 4, hours: 'off' }), [0, 10])).toMatchObject({
      navigability: 'passable',
      openingCount: 0,
      waitMin: 0,
      minClearanceM: 4,
    });
  });

  test('does not lower the minimum clearance to its closed height', () => {
    expect(planTrip(createBridgeCanal(LOW), [0, 10]).minClearanceM).toBeNull();
  });

  test('counts towards the minimum clearance with its open height', () => {
    expect(planTrip(createBridgeCanal({ ...LOW, openClearanceM: 12 }), [0, 10]).minClearanceM).toBe(12);
  });
});

test("the minimum clearance includes the waterway's own height limit", () => {
  const lines = [createCanal(0, 10, { clearanceM: 4, structures: [createBridge(5, { clearanceM: 6 })] })];
  expect(planTrip(lines, [0, 10]).minClearanceM).toBe(4);
});

test('a structure refers to the segment that it lies on', () => {
  const lines = [
    createCanal(0, 5, { name: 'A' }),
    createCanal(5, 10, { name: 'B', structures: [createBridge(1, LOW)] }),
  ];
  expect(planTrip(lines, [0, 10]).warnings[0].segmentIndex).toBe(1);
});
