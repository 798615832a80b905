import type { RouteResponse } from '../../route';
import { MS_PER_DAY, MS_PER_HOUR } from '../../time';
import { createPositionLookup } from '../../timing';
import { createTripTimer, type DayStageOptions, planDayStages } from '..';
import { createLock, createMooring, createRoute, JUNE_MORNING_MS } from './fixtures';

const everyTenKm = Array.from({ length: 20 }, (_, index) => createMooring((index + 1) * 10));
const sixHourDays = { departureMs: JUNE_MORNING_MS, hoursPerDay: 6, moorings: everyTenKm };

function planStages(route: RouteResponse, options: DayStageOptions) {
  const stages = planDayStages(route, createPositionLookup(route.encodedGeometry), options);
  return stages.map(stage => ({ ...stage, endKm: stage.end.distanceKm, endKind: stage.end.kind }));
}

describe('planDayStages', () => {
  test('ends each day at the last mooring within its hours, locks included', () => {
    // Day 1 loses 40 min in locks, so km 60 would take 6:40.
    const route = createRoute(130, { structures: [createLock(5), createLock(25), createLock(115)] });
    expect(planStages(route, sixHourDays)).toMatchObject([
      { startKm: 0, endKm: 50, lockCount: 2, arrivalMs: Date.parse('2027-06-15T14:40+02:00'), hasMooringInReach: true },
      {
        startKm: 50,
        endKm: 110,
        lockCount: 0,
        arrivalMs: Date.parse('2027-06-16T15:00+02:00'),
        hasMooringInReach: true,
      },
      {
        startKm: 110,
        endKm: 130,
        lockCount: 1,
        arrivalMs: Date.parse('2027-06-17T11:20+02:00'),
        endKind: 'destination',
      },
    ]);
  });

  test('leaves a trip that fits one day in one stage', () => {
    expect(planStages(createRoute(55), sixHourDays)).toMatchObject([{ endKm: 55, endKind: 'destination' }]);
  });

  test('prefers a marina to a berth a little farther on', () => {
    const moorings = [createMooring(50), createMooring(58, 'berth')];
    expect(planStages(createRoute(100), { ...sixHourDays, moorings })[0].endKm).toBe(50);
  });

  test('takes the berth when the marina would waste much of the day', () => {
    const moorings = [createMooring(30), createMooring(58, 'berth')];
    expect(planStages(createRoute(100), { ...sixHourDays, moorings })[0].endKm).toBe(58);
  });

  test('stops before sunset although hours are left', () => {
    // The sun sets at about 21:35 local time.
    const departureMs = Date.parse('2027-06-15T18:00+02:00');
    expect(planStages(createRoute(100), { ...sixHourDays, departureMs })[0].endKm).toBe(30);
  });

  test('says so when no mooring is in reach, and runs on to one that is a little farther', () => {
    const stages = planStages(createRoute(100), { ...sixHourDays, moorings: [createMooring(75)] });
    expect(stages).toMatchObject([
      { endKm: 75, hasMooringInReach: false },
      { endKm: 100, hasMooringInReach: true },
    ]);
  });

  test('on a route without moorings, a day says so and ends where its hours run out', () => {
    const stages = planStages(createRoute(100), { ...sixHourDays, moorings: [] });
    expect(stages).toMatchObject([
      { endKm: 60, endKind: 'unmoored', hasMooringInReach: false },
      { endKind: 'destination' },
    ]);
  });

  test('a day without a mooring ends before a lock near its end', () => {
    const stages = planStages(createRoute(100, { structures: [createLock(52.5)] }), { ...sixHourDays, moorings: [] });
    expect(stages).toMatchObject([{ endKm: 52.5, endKind: 'lock', lockCount: 0 }, { lockCount: 1 }]);
  });

  test('leaves at 09:00 local time on the morning after summer time ends', () => {
    const departureMs = Date.parse('2027-10-30T09:00+02:00');
    const stages = planStages(createRoute(100, { departureMs }), { ...sixHourDays, departureMs });
    expect(stages[1].departureMs).toBe(Date.parse('2027-10-31T09:00+01:00'));
  });

  test('leaves at sunrise when the hours do not fit into a short day', () => {
    const departureMs = Date.parse('2027-10-31T08:00+01:00');
    const stages = planStages(createRoute(190, { departureMs }), {
      departureMs,
      hoursPerDay: 12,
      moorings: everyTenKm,
    });
    // Sunrise at 50.8° N, 9° E on 1 November is at about 07:15.
    expect(Math.abs(stages[1].departureMs - Date.parse('2027-11-01T07:15+01:00'))).toBeLessThan(MS_PER_HOUR / 12);
  });

  test('has no stages for a route without headway', () => {
    expect(planStages({ ...createRoute(100), durationMin: null }, sixHourDays)).toEqual([]);
  });
});

describe('createTripTimer', () => {
  test('day stages remove the NIGHT warning of a trip that would run through the night', () => {
    const timeTrip = createTripTimer(createRoute(170));
    const listCodes = (settings: typeof sixHourDays | null) =>
      timeTrip(JUNE_MORNING_MS, settings).route.warnings.map(({ code }) => code);
    expect([listCodes(null), listCodes(sixHourDays)]).toEqual([['NIGHT'], []]);
  });

  test('waits follow the stages', () => {
    // The lock operates from 12:00 each day. The boat reaches it at 17:00 without stages, and at 11:00 on day 2 with them.
    const serviceIntervals = [0, 1].map(day => {
      const startMs = JUNE_MORNING_MS + day * MS_PER_DAY + 3 * MS_PER_HOUR;
      return { startMs, endMs: startMs + 8 * MS_PER_HOUR };
    });
    const timeTrip = createTripTimer(createRoute(100, { structures: [{ ...createLock(80), serviceIntervals }] }));
    expect([null, sixHourDays].map(settings => timeTrip(JUNE_MORNING_MS, settings).route.waitMin)).toEqual([0, 60]);
  });

  test('a closure that only the staged trip meets withdraws the passable verdict', () => {
    const startMs = JUNE_MORNING_MS + MS_PER_DAY;
    const closures = [{ startMs, endMs: startMs + MS_PER_DAY, noticeId: 'works' }];
    const route = createRoute(100, { structures: [{ ...createLock(80), closures }] });
    expect(createTripTimer(route)(JUNE_MORNING_MS, sixHourDays).route).toMatchObject({
      navigability: 'unverified',
      dataGaps: [{ kind: 'stageClosures' }],
    });
  });
});
