import { decodePolyline, getCumulativeDistancesM } from '@keelway/domain/geo';

import { createBypass, createCanal, createLine, listReasons, matchApiError, planTrip } from './testNetwork';

describe('a one-way stretch', () => {
  const oneWay = createCanal(0, 10, { direction: 'forward' });

  test('is taken forwards', () => {
    expect(planTrip([oneWay], [0, 10]).navigability).toBe('passable');
  });

  test('is never taken backwards, even as a blocked route', () => {
    expect(() => planTrip([oneWay], [10, 0])).toThrow(matchApiError('NO_ROUTE', { legIndex: 0 }));
  });

  test('can run against the direction of its line', () => {
    expect(() => planTrip([createCanal(0, 10, { direction: 'backward' })], [2, 8])).toThrow(
      matchApiError('NO_ROUTE', { legIndex: 0 }),
    );
  });

  test('sends a boat round to a stop behind it on the same edge', () => {
    expect(planTrip([oneWay, createBypass(0, 10, 1)], [6, 4]).distanceKm).toBeCloseTo(20, 1);
  });

  test('does not trap a start on its last node', () => {
    const lines = [createCanal(0, 5, { direction: 'forward' }), createCanal(5, 10)];
    expect(planTrip(lines, [5, 10]).distanceKm).toBe(5);
  });

  test('names the leg that would return along it', () => {
    expect(() => planTrip([oneWay], [0, 5, 2])).toThrow(matchApiError('NO_ROUTE', { legIndex: 1 }));
  });
});

describe('a too-shallow edge', () => {
  const lines = [createCanal(0, 5, { maxDraftM: 1 }), createCanal(5, 10)];

  test('blocks a start inside it', () => {
    expect(planTrip(lines, [4, 10]).warnings).toMatchObject([{ code: 'DRAFT', startKm: 0, endKm: 1 }]);
  });

  test('does not block a start on its end node', () => {
    expect(listReasons(planTrip(lines, [5, 10]))).toEqual([]);
  });
});

describe('a loop edge', () => {
  const loop = createLine([
    [0, 0],
    [2, 0],
    [2, 2],
    [0, 2],
    [0, 0],
  ]);

  test('is left by its nearer end', () => {
    expect(planTrip([loop, createCanal(-3, 0)], [[0, 1], -3]).distanceKm).toBeCloseTo(4, 2);
  });

  test('is crossed through its node when that is shorter', () => {
    expect(
      planTrip(
        [loop],
        [
          [1, 0],
          [0, 1],
        ],
      ).distanceKm,
    ).toBeCloseTo(2, 2);
  });
});

describe('of two parallel edges', () => {
  test('the shorter is taken', () => {
    expect(planTrip([createBypass(0, 10, 1), createCanal(0, 10)], [0, 10]).distanceKm).toBe(10);
  });

  test('the longer is taken when it is faster', () => {
    const lines = [createCanal(0, 10, { speedLimitKmh: 5 }), createBypass(0, 10, 1)];
    expect(planTrip(lines, [0, 10]).distanceKm).toBeCloseTo(12, 1);
  });
});

test('a route joins two branches of a dead-end tree', () => {
  const lines = [
    createCanal(0, 2),
    createCanal(2, 4),
    createLine([
      [2, 0],
      [2, 1],
    ]),
    createLine([
      [2, 1],
      [2, 3],
    ]),
  ];
  expect(planTrip(lines, [[2, 2.5], 3]).distanceKm).toBe(3.5);
});

test('the geometry of partial and reversed edges measures the distance', () => {
  const route = planTrip([createBypass(0, 4, 1), createCanal(8, 4)], [7, [0, 0.5], [3, 1]]);
  const distancesM = getCumulativeDistancesM(decodePolyline(route.encodedGeometry));
  expect(distancesM.at(-1) / 1000).toBeCloseTo(route.distanceKm, 2);
});
