import { getSunTimes } from '../../sun';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../time';
import { findDarkStretches, getDurationMin, getTimeAtDistance, listActiveNotices, timeRoute } from '..';

const toMs = hourCount => Math.round(hourCount * MS_PER_HOUR);
const createInterval = (startHour, endHour) => ({ startMs: toMs(startHour), endMs: toMs(endHour) });

function createSegment(startKm, endKm, effectiveSpeedKmh, closures = []) {
  return { startKm, endKm, effectiveSpeedKmh, closures, restrictions: [] };
}

function createLock(distanceKm, serviceIntervals = null, closures = []) {
  return { kind: 'lock', passage: 'lock', distanceKm, segmentIndex: 0, serviceIntervals, closures, restrictions: [] };
}

/** By default 30 km at 10 km/h. */
function createRoute(structures = [], segments = [createSegment(0, 30, 10)]) {
  return { distanceKm: segments.at(-1).endKm, segments, structures };
}

describe('the duration', () => {
  test('of 30 km and 2 locks at 10 km/h is 3:40', () => {
    expect(getDurationMin(createRoute([createLock(10), createLock(20)]))).toBe(220);
  });

  test("uses each segment's own speed", () => {
    expect(getDurationMin(createRoute([], [createSegment(0, 10, 10), createSegment(10, 20, 4)]))).toBe(210);
  });

  test('is null without headway', () => {
    expect(getDurationMin(createRoute([], [createSegment(0, 10, 0)]))).toBeNull();
  });
});

describe('a structure', () => {
  const timeLock = serviceIntervals => timeRoute(createRoute([createLock(10, serviceIntervals)]), { departureMs: 0 });

  test('is reached after the locks before it', () => {
    const timing = timeRoute(createRoute([createLock(10), createLock(20)]), { departureMs: 0 });
    expect(timing.structures[1].arrivalMs).toBe(140 * MS_PER_MINUTE);
  });

  test('serves a boat that arrives as its hours start', () => {
    expect(timeLock([createInterval(1, 2)]).waitMin).toBe(0);
  });

  test('makes a boat that arrives as its hours end wait for the next period', () => {
    expect(timeLock([createInterval(0, 1), createInterval(3, 4)]).waitMin).toBe(120);
  });

  test('without a later period is out of service', () => {
    expect(timeLock([]).structures).toMatchObject([{ isOutOfService: true, waitMin: 0 }]);
  });
});

describe('a pause', () => {
  test('delays the arrival without counting as a wait', () => {
    const timing = timeRoute(createRoute(), { departureMs: 0, pauses: [{ distanceKm: 10, resumeMs: toMs(24) }] });
    expect(timing).toMatchObject({ arrivalMs: toMs(26), waitMin: 0, pauses: [{ arrivalMs: toMs(1) }] });
  });

  test('at a lock replaces the wait for it', () => {
    const route = createRoute([createLock(10, [createInterval(20, 30)])]);
    expect(timeRoute(route, { departureMs: 0, pauses: [{ distanceKm: 10, resumeMs: toMs(24) }] }).waitMin).toBe(0);
  });

  test('that is over when the boat arrives changes nothing', () => {
    expect(
      timeRoute(createRoute(), { departureMs: 0, pauses: [{ distanceKm: 20, resumeMs: toMs(1) }] }).arrivalMs,
    ).toBe(toMs(3));
  });
});

describe('part of a route', () => {
  const route = createRoute([createLock(10), createLock(20)]);

  test('from a distance skips the structures behind', () => {
    expect(timeRoute(route, { departureMs: 0, startKm: 15 }).arrivalMs).toBe(110 * MS_PER_MINUTE);
  });

  test('leaves a structure on its end to the next part', () => {
    const parts = [{ endKm: 10 }, { startKm: 10 }].map(range => timeRoute(route, { departureMs: 0, ...range }));
    expect(parts.map(timing => timing.structures.length)).toEqual([0, 2]);
  });
});

test('the time at a distance includes the stops before it', () => {
  expect(getTimeAtDistance(timeRoute(createRoute([createLock(10)]), { departureMs: 0 }), 15)).toBe(110 * MS_PER_MINUTE);
});

describe('a closure', () => {
  const createClosure = (startHour, endHour) => ({ ...createInterval(startHour, endHour), noticeId: 'works-1' });
  const countActive = route => listActiveNotices(route, timeRoute(route, { departureMs: 0 })).length;

  test('applies when it starts while the boat is on its segment', () => {
    expect(countActive(createRoute([createLock(10)], [createSegment(0, 30, 10, [createClosure(0.5, 9)])]))).toBe(1);
  });

  test('does not apply when it ends while the boat waits for service', () => {
    expect(countActive(createRoute([createLock(10, [createInterval(5, 9)], [createClosure(0, 4)])]))).toBe(0);
  });
});

test('a dark stretch runs from sunset to sunrise', () => {
  const position = { lat: 54.32, lon: 10.14 };
  const departureMs = Date.parse('2027-06-21T12:00:00Z');
  const { sunsetMs } = getSunTimes(position, departureMs, 120);
  const { sunriseMs } = getSunTimes(position, departureMs + toMs(24), 120);
  const timing = timeRoute(createRoute([], [createSegment(0, 24, 1)]), { departureMs });
  expect(findDarkStretches(timing, () => position)).toMatchObject([
    {
      startKm: expect.closeTo((sunsetMs - departureMs) / MS_PER_HOUR, 1),
      endKm: expect.closeTo((sunriseMs - departureMs) / MS_PER_HOUR, 1),
    },
  ]);
});
