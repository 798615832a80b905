import { decodePolyline, getDistanceM } from '@keelway/domain/geo';

import { createCanal, createLine, matchApiError, planTrip, toLatLng } from './testNetwork';

const canal = createCanal(0, 10, { name: 'Main Canal' });
const pond = createLine([
  [0, 1],
  [1, 1],
]);

describe('a point off the water', () => {
  test('snaps from 1.99 km away', () => {
    expect(planTrip([canal], [[2, 1.99], 10]).stops[0]).toMatchObject({ gapM: 1990, waterwayName: 'Main Canal' });
  });

  test('is refused from 2.01 km away, with its index', () => {
    expect(() => planTrip([canal], [0, [5, 2.01], 10])).toThrow(matchApiError('POINT_OFF_WATERWAY', { stopIndex: 1 }));
  });

  test('is refused with the text that the app shows', () => {
    expect(() => planTrip([], [0, 10])).toThrow('Point is not on a navigable waterway');
  });

  test('adds its gap to neither distance nor duration', () => {
    expect(planTrip([canal], [[2, 1.5], 10])).toMatchObject({ distanceKm: 8, durationMin: 48 });
  });

  test('starts the geometry on the water', () => {
    const [firstPoint] = decodePolyline(planTrip([canal], [[2, 1.5], 10]).encodedGeometry);
    expect(getDistanceM(firstPoint, toLatLng([2, 0]))).toBeLessThan(2);
  });

  test('skips nearer water from which no route exists', () => {
    expect(planTrip([canal, pond], [[0.5, 0.9], 10]).stops[0].gapM).toBe(900);
  });

  test('uses the nearer water when the whole route fits on it', () => {
    expect(
      planTrip(
        [canal, pond],
        [
          [0, 0.9],
          [1, 0.9],
        ],
      ).stops.map(stop => stop.gapM),
    ).toEqual([100, 100]);
  });

  test('skips a nearer one-way dead end that cannot be left', () => {
    const deadEnd = createLine(
      [
        [0, 0],
        [0, 1],
      ],
      { direction: 'forward' },
    );
    expect(planTrip([canal, deadEnd], [[0.2, 0.9], 10]).stops[0].gapM).toBe(900);
  });
});

describe('a point within 50 m of a line', () => {
  test('stays on that line although no route exists from it', () => {
    expect(() => planTrip([canal, pond], [[0.5, 0.96], 10])).toThrow(matchApiError('NO_ROUTE', { legIndex: 0 }));
  });

  test('does not cross a weir to reach connected water', () => {
    const lines = [createCanal(0, 4.999), createCanal(5, 10)];
    expect(() => planTrip(lines, [0, 5.02])).toThrow(matchApiError('NO_ROUTE', { legIndex: 0 }));
  });

  test('takes the connected line beneath an aqueduct', () => {
    const aqueduct = createLine([
      [5, -1],
      [5, 1],
    ]);
    expect(planTrip([aqueduct, canal], [5, 10]).distanceKm).toBe(5);
  });
});

describe('via points', () => {
  test('are visited in the given order', () => {
    expect(planTrip([canal], [0, 8, 2, 10]).stops.map(stop => stop.distanceKm)).toEqual([0, 8, 14, 22]);
  });

  test('allow the start to equal the end', () => {
    expect(planTrip([canal], [0, 3, 0]).distanceKm).toBe(6);
  });

  test('are required when the start equals the end', () => {
    expect(() => planTrip([canal], [3, 3])).toThrow(matchApiError('INVALID_REQUEST'));
  });

  test('may repeat', () => {
    expect(planTrip([canal], [0, 4, 4, 10]).distanceKm).toBe(10);
  });

  test('name the leg that has no route', () => {
    const lines = [canal, createCanal(20, 30)];
    expect(() => planTrip(lines, [0, 5, 25, 30])).toThrow(matchApiError('NO_ROUTE', { legIndex: 1 }));
  });
});

test('two points that snap to one position give a route without length', () => {
  const route = planTrip(
    [canal],
    [
      [0, 0.5],
      [0, -0.5],
    ],
  );
  expect(route).toMatchObject({ distanceKm: 0, durationMin: 0 });
});
