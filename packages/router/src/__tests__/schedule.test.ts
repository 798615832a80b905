import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';
import { createRouteTimer } from '@keelway/domain/timing';

import { planRoute } from '..';
import {
  createBridge,
  createBypass,
  createCanal,
  createLock,
  createNetwork,
  DEPARTURE_AT,
  listReasons,
  MOTORBOAT,
  planTrip,
  toLatLng,
} from './testNetwork';

const DEPARTURE_MS = Date.parse(DEPARTURE_AT);
const OHIO = { lat: 39.5, lon: -83 };
const UTRECHT = { lat: 52.09, lon: 5.1 };
const TROMSO = { lat: 69.65, lon: 18.9 };

/** The boat reaches the lock one hour after its departure. */
function createLockCanal(hours) {
  return createCanal(0, 20, { structures: [createLock(10, 10.1, { hours, name: 'Mill Lock' })] });
}

describe('service hours', () => {
  test('add the wait to the arrival and not to the duration', () => {
    expect(planTrip([createLockCanal('11:00-18:00')], [0, 20])).toMatchObject({
      durationMin: 140,
      waitMin: 60,
      arrivalAt: '2027-06-15T10:20:00.000Z',
    });
  });

  test("are read in the structure's time zone", () => {
    // 08:00 UTC is 04:00 in Ohio.
    expect(planTrip([createLockCanal('11:00-18:00')], [0, 20], { origin: OHIO }).waitMin).toBe(420);
  });

  test("follow the public holidays of the structure's country", () => {
    const options = { origin: UTRECHT, departureAt: '2027-04-27T07:00:00Z' }; // King's Day, 09:00
    expect(planTrip([createLockCanal('08:00-18:00; PH off')], [0, 20], options).waitMin).toBe(22 * 60);
  });

  test('make a wait over the start of summer time an hour shorter', () => {
    const options = { departureAt: '2027-03-27T18:00:00Z' }; // At the lock at 20:00
    expect(planTrip([createLockCanal('08:00-18:00')], [0, 20], options).waitMin).toBe(11 * 60);
  });

  test('pass one wait on to the next structure', () => {
    const structures = [
      createLock(10, 10.1, { hours: '11:00-18:00' }),
      createBridge(15, { type: 'opening', hours: '09:00-11:30,13:00-18:00' }),
    ];
    // 60 minutes at the lock, 70 from 11:50 at the bridge, and 5 for its opening.
    expect(planTrip([createCanal(0, 20, { structures })], [0, 20]).waitMin).toBe(135);
  });

  test('do not change the path for an ordinary wait', () => {
    expect(planTrip([createLockCanal('17:00-18:00'), createBypass(0, 20, 3)], [0, 20]).lockCount).toBe(1);
  });

  test.each(['ask the lock keeper', '"on request"'])('are a data gap when they read %s', hours => {
    expect(planTrip([createLockCanal(hours)], [0, 20])).toMatchObject({
      navigability: 'unverified',
      dataGaps: [{ kind: 'hours' }],
      waitMin: 0,
    });
  });
});

describe('a structure without service', () => {
  test('is waited for up to 72 hours', () => {
    expect(planTrip([createLockCanal('Fr 10:00-18:00')], [0, 20])).toMatchObject({
      navigability: 'passable',
      waitMin: 72 * 60,
    });
  });

  test('is CLOSED beyond 72 hours', () => {
    expect(planTrip([createLockCanal('Fr 10:05-18:00')], [0, 20])).toMatchObject({
      navigability: 'blocked',
      warnings: [{ code: 'CLOSED', reason: 'noService', name: 'Mill Lock' }],
    });
  });

  test('is avoided, and the detour says why', () => {
    const route = planTrip([createLockCanal('Nov-Mar 08:00-18:00'), createBypass(0, 20, 5)], [0, 20]);
    expect(route).toMatchObject({
      navigability: 'passable',
      lockCount: 0,
      detour: { obstacles: [{ reason: 'noService' }] },
    });
  });

  test('is avoided when each of the next shortest ways has one too', () => {
    const closedWays = [1, 2, 3, 4].map(km =>
      createBypass(0, 20, km, { structures: [createLock(5, 5.1, { hours: 'off' })] }),
    );
    expect(planTrip([...closedWays, createBypass(0, 20, 9)], [0, 20]).navigability).toBe('passable');
  });
});

describe('NIGHT', () => {
  const canal = createCanal(0, 200);

  test('is absent by day', () => {
    expect(listReasons(planTrip([canal], [0, 20]))).toEqual([]);
  });

  test('is raised for an arrival after sunset, and does not block', () => {
    const route = planTrip([canal], [0, 20], { departureAt: '2027-06-15T18:00:00Z' });
    expect([route.navigability, ...listReasons(route)]).toEqual(['passable', 'darkArrival']);
  });

  test('is raised for an arrival before sunrise', () => {
    expect(listReasons(planTrip([canal], [0, 10], { departureAt: '2027-06-15T00:30:00Z' }))).toEqual(['darkArrival']);
  });

  test('is raised for a night under way with an arrival by day', () => {
    expect(listReasons(planTrip([canal], [0, 150], { departureAt: '2027-06-15T16:00:00Z' }))).toEqual(['darkUnderway']);
  });

  test('is not raised for a night spent waiting at a lock', () => {
    expect(
      listReasons(planTrip([createLockCanal('08:00-18:00')], [0, 20], { departureAt: '2027-06-15T16:00:00Z' })),
    ).toEqual([]);
  });

  test('is raised at noon in the polar night', () => {
    expect(listReasons(planTrip([canal], [0, 10], { origin: TROMSO, departureAt: '2027-12-21T10:00:00Z' }))).toEqual([
      'darkArrival',
    ]);
  });

  test('is absent at midnight in the polar day', () => {
    expect(listReasons(planTrip([canal], [0, 10], { origin: TROMSO, departureAt: '2027-06-21T22:00:00Z' }))).toEqual(
      [],
    );
  });
});

describe('the times of a response', () => {
  test('start now when the request names no departure', () => {
    const request = { start: toLatLng([0, 0]), end: toLatLng([5, 0]), vias: [], boat: MOTORBOAT };
    expect(planRoute(createNetwork([createCanal(0, 5)]), request, { nowMs: DEPARTURE_MS }).departureAt).toBe(
      '2027-06-15T07:00:00.000Z',
    );
  });

  test('carry the offsets on each side of a daylight-saving change', () => {
    expect(planTrip([createCanal(0, 30)], [0, 30], { departureAt: '2027-10-31T00:00:00Z' })).toMatchObject({
      departureUtcOffsetMin: 120,
      arrivalUtcOffsetMin: 60,
    });
  });

  test('carry the offsets on each side of a time zone border', () => {
    const origin = { lat: 36.1, lon: -86.8 }; // From Nashville to Knoxville
    expect(planTrip([createCanal(0, 260)], [0, 260], { origin })).toMatchObject({
      departureUtcOffsetMin: -300,
      arrivalUtcOffsetMin: -240,
    });
  });
});

describe('re-timing a response', () => {
  const lines = [createLockCanal('Mo-Fr 08:00-12:00,13:00-18:00')];

  test.each([-20, 3, 9, 30, 48])('for a departure %d hours later agrees with planning again', hourCount => {
    const departureMs = DEPARTURE_MS + hourCount * MS_PER_HOUR;
    const { arrivalAt, waitMin, warnings } = planTrip(lines, [0, 20], {
      departureAt: new Date(departureMs).toISOString(),
    });
    expect(createRouteTimer(planTrip(lines, [0, 20]))({ departureMs })).toMatchObject({
      needsNewRoute: false,
      route: { arrivalAt, waitMin, warnings: warnings.map(({ reason }) => ({ reason })) },
    });
  });

  test('covers a departure 48 hours later in stages of three hours', () => {
    const route = planTrip(
      [createCanal(0, 300, { structures: [createLock(290, 290.1, { hours: '08:00-18:00' })] })],
      [0, 300],
    );
    const departureMs = DEPARTURE_MS + 2 * MS_PER_DAY;
    const pauses = Array.from({ length: 9 }, (_, day) => ({
      distanceKm: 30 * (day + 1),
      resumeMs: departureMs + (day + 1) * MS_PER_DAY,
    }));
    expect(createRouteTimer(route)({ departureMs, pauses }).needsNewRoute).toBe(false);
  });

  test('asks for a new route once an avoided lock is within 72 hours of its service', () => {
    const route = planTrip([createLockCanal('Sa 10:00-18:00'), createBypass(0, 20, 5)], [0, 20]);
    const needsNewRoute = hourCount =>
      createRouteTimer(route)({ departureMs: DEPARTURE_MS + hourCount * MS_PER_HOUR }).needsNewRoute;
    expect([needsNewRoute(23), needsNewRoute(25)]).toEqual([false, true]);
  });
});
