import type { LatLng } from '../geo';
import type { CorridorPoi } from '../places';
import type { RouteResponse } from '../route';
import { findFirstIndex, sliceByDistance } from '../sorted';
import { getSunTimes, isSunDown } from '../sun';
import { fromWallClockMs, MS_PER_DAY, MS_PER_HOUR, toWallClockMs, type UtcOffsetLookup } from '../time';
import { getRouteUtcOffsetMin, getTimeAtDistance, type PositionLookup, type RouteTiming, timeRoute } from '../timing';

export const MOORING_TYPES = ['marina', 'berth', 'anchorage'] as const;
/** How far from the route a mooring may lie. */
export const MOORING_RADIUS_M = 400;

const MORNING_START_MS = 9 * MS_PER_HOUR;
const MIN_REST_MS = 6 * MS_PER_HOUR;
/** A preferred stop wins over a farther one while it keeps this share of the day's distance. */
const PREFERRED_DISTANCE_RATIO = 0.8;
/** With no mooring in reach, a day may run this many times its hours to get to one. */
const MAX_OVERRUN_RATIO = 1.25;
/** A stop closer than this to the day's start or to the destination does not make a stage. */
const MIN_STAGE_KM = 1;

/** Where a day ends. Without a mooring in reach that is before a lock, or anywhere on the route. */
export interface StageEnd {
  kind: CorridorPoi['type'] | 'unmoored' | 'destination';
  name: string | null;
  position: LatLng;
  distanceKm: number;
}

export interface DayStage {
  startKm: number;
  end: StageEnd;
  departureMs: number;
  arrivalMs: number;
  lockCount: number;
  /** False when no mooring lies within the day's hours; the day then runs over them, or ends without a mooring. */
  hasMooringInReach: boolean;
}

export interface DayStageOptions {
  departureMs: number;
  /** Includes locks and waits. */
  hoursPerDay: number;
  /** In ascending order of `distanceKm`. */
  moorings: readonly CorridorPoi[];
}

/** Leaves at 09:00 local time, earlier when the day's hours would not fit before sunset, and never before sunrise. */
function getMorningDepartureMs(route: RouteResponse, { end, arrivalMs }: DayStage, dayLengthMs: number): number {
  const getOffsetMin: UtcOffsetLookup = epochMs => getRouteUtcOffsetMin(route, end.distanceKm, epochMs);
  const restedMs = arrivalMs + MIN_REST_MS;
  const dayIndex = Math.ceil((toWallClockMs(restedMs, getOffsetMin) - MORNING_START_MS) / MS_PER_DAY);
  const morningMs = fromWallClockMs(dayIndex * MS_PER_DAY + MORNING_START_MS, getOffsetMin);
  const { sunriseMs, sunsetMs } = getSunTimes(end.position, morningMs, getOffsetMin(morningMs));
  const latestMs = Math.min(morningMs, (sunsetMs ?? Infinity) - dayLengthMs);
  return Math.max(latestMs, sunriseMs ?? latestMs, restedMs);
}

/** Returns the farthest of `ends` that the boat reaches by `deadlineMs`, in daylight if there is one. */
function chooseEnd(ends: readonly StageEnd[], timing: RouteTiming, deadlineMs: number): StageEnd | undefined {
  const getArrivalMs = (end: StageEnd): number => getTimeAtDistance(timing, end.distanceKm);
  const isInDaylight = (end: StageEnd): boolean => !isSunDown(end.position, getArrivalMs(end));
  const inTimeCount = findFirstIndex(ends, end => getArrivalMs(end) > deadlineMs);
  const farthestFirst = ends.slice(0, inTimeCount).reverse();
  const farthestInDaylight = farthestFirst.find(isInDaylight);
  const farthest = farthestInDaylight ?? farthestFirst.at(0);
  if (!farthest || farthest.kind === 'destination') {
    return farthest;
  }
  const { startKm } = timing.moves[0];
  const minPreferredKm = startKm + (farthest.distanceKm - startKm) * PREFERRED_DISTANCE_RATIO;
  const preferred = farthestFirst.find(
    end =>
      (end.kind === 'marina' || end.kind === 'lock') &&
      end.distanceKm >= minPreferredKm &&
      (!farthestInDaylight || isInDaylight(end)),
  );
  return preferred ?? farthest;
}

/** Returns the locks, and a point at every whole kilometre, from `startKm` up to `endKm` in route order. */
function listUnmooredEnds(
  route: RouteResponse,
  getPosition: PositionLookup,
  startKm: number,
  endKm: number,
): StageEnd[] {
  const locks = sliceByDistance(route.structures, startKm, endKm)
    .filter(structure => structure.kind === 'lock')
    .map(({ name, position, distanceKm }): StageEnd => ({ kind: 'lock', name, position, distanceKm }));
  const marks: StageEnd[] = [];
  for (let distanceKm = Math.ceil(startKm); distanceKm < endKm; distanceKm += 1) {
    marks.push({ kind: 'unmoored', name: null, position: getPosition(distanceKm), distanceKm });
  }
  return [...marks, ...locks].sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Splits a route into days that end at moorings, in daylight where possible. A route without headway has no stages. */
export function planDayStages(
  route: RouteResponse,
  getPosition: PositionLookup,
  { departureMs, hoursPerDay, moorings }: DayStageOptions,
): DayStage[] {
  const dayLengthMs = hoursPerDay * MS_PER_HOUR;
  const destination: StageEnd = {
    kind: 'destination',
    name: null,
    position: getPosition(route.distanceKm),
    distanceKm: route.distanceKm,
  };
  const mooringEnds = moorings.map(({ type, name, lat, lon, distanceKm }): StageEnd => ({
    kind: type,
    name,
    position: { lat, lon },
    distanceKm,
  }));
  const maxSpeedKmh = route.segments.reduce((max, segment) => Math.max(max, segment.effectiveSpeedKmh), 0);
  // No day gets farther than this, so a stage reads only its own part of the route. The margin holds the nearest stop.
  const maxStageKm = maxSpeedKmh * hoursPerDay * MAX_OVERRUN_RATIO + 3 * MIN_STAGE_KM;

  function planStage(startKm: number, startMs: number): DayStage {
    const endKm = Math.min(route.distanceKm, startKm + maxStageKm);
    const timing = timeRoute(route, { startKm, endKm, departureMs: startMs });
    const deadlineMs = startMs + dayLengthMs;
    const firstStopKm = startKm + MIN_STAGE_KM;
    const lastStopKm = Math.min(endKm, route.distanceKm - MIN_STAGE_KM);
    const destinations = endKm === route.distanceKm ? [destination] : [];
    const mooringsAhead = [...sliceByDistance(mooringEnds, firstStopKm, lastStopKm), ...destinations];

    function chooseEndWithoutMooring(): StageEnd {
      const overrunDeadlineMs = startMs + dayLengthMs * MAX_OVERRUN_RATIO;
      const nextMooring = mooringsAhead.at(0);
      if (nextMooring && getTimeAtDistance(timing, nextMooring.distanceKm) <= overrunDeadlineMs) {
        return nextMooring;
      }
      const unmooredAhead = [...listUnmooredEnds(route, getPosition, firstStopKm, lastStopKm), ...destinations];
      return chooseEnd(unmooredAhead, timing, deadlineMs) ?? unmooredAhead[0];
    }

    const reachableEnd = chooseEnd(mooringsAhead, timing, deadlineMs);
    const end = reachableEnd ?? chooseEndWithoutMooring();
    return {
      startKm,
      end,
      departureMs: startMs,
      arrivalMs: getTimeAtDistance(timing, end.distanceKm),
      lockCount: sliceByDistance(route.structures, startKm, end.distanceKm).filter(({ kind }) => kind === 'lock')
        .length,
      hasMooringInReach: reachableEnd !== undefined,
    };
  }

  if (route.durationMin === null) {
    return [];
  }
  let stage = planStage(0, departureMs);
  const stages = [stage];
  while (stage.end !== destination) {
    stage = planStage(stage.end.distanceKm, getMorningDepartureMs(route, stage, dayLengthMs));
    stages.push(stage);
  }
  return stages;
}
