import type { CorridorPoi } from '../places';
import type { RouteResponse } from '../route';
import { getSunTimes, isSunDown } from '../sun';
import { MS_PER_DAY, MS_PER_HOUR } from '../time';
import { getRouteUtcOffsetMin, getTimeAtDistance, type RouteTiming, timeRoute } from '../timing';
import { fromWallClockMs, toWallClockMs, type UtcOffsetLookup } from './localTime';

export const MOORING_TYPES = ['marina', 'berth', 'anchorage'] as const;
/** How far from the route a mooring may lie. */
export const MOORING_RADIUS_M = 400;

const MORNING_START_MS = 9 * MS_PER_HOUR;
const MIN_REST_MS = 6 * MS_PER_HOUR;
/** A marina is preferred to a farther berth or anchorage while it keeps this share of the day's distance. */
const MARINA_DISTANCE_RATIO = 0.8;
/** A mooring closer than this to the day's start or to the destination does not make a stage. */
const MIN_STAGE_KM = 1;

export interface DayStage {
  startKm: number;
  endKm: number;
  departureMs: number;
  arrivalMs: number;
  lockCount: number;
  /** Null on the last day, which ends at the destination. */
  mooring: CorridorPoi | null;
  /** No mooring lay within the day's hours, so the stage runs on to the next one or to the destination. */
  isOverLimit: boolean;
}

export interface DayStageOptions {
  departureMs: number;
  /** Includes locks and waits. */
  hoursPerDay: number;
  /** In ascending order of `distanceKm`. */
  moorings: readonly CorridorPoi[];
}

/** Leaves at 09:00 local time, earlier when the day's hours would not fit before sunset, and never before sunrise. */
function getMorningDepartureMs(
  route: RouteResponse,
  mooring: CorridorPoi,
  arrivalMs: number,
  dayLengthMs: number,
): number {
  const getOffsetMin: UtcOffsetLookup = epochMs => getRouteUtcOffsetMin(route, mooring.distanceKm, epochMs);
  const restedMs = arrivalMs + MIN_REST_MS;
  const dayIndex = Math.ceil((toWallClockMs(restedMs, getOffsetMin) - MORNING_START_MS) / MS_PER_DAY);
  const morningMs = fromWallClockMs(dayIndex * MS_PER_DAY + MORNING_START_MS, getOffsetMin);
  const { sunriseMs, sunsetMs } = getSunTimes(mooring, morningMs, getOffsetMin(morningMs));
  const latestMs = Math.min(morningMs, (sunsetMs ?? Infinity) - dayLengthMs);
  return Math.max(latestMs, sunriseMs ?? latestMs, restedMs);
}

function chooseMooring(reachable: readonly CorridorPoi[], startKm: number): CorridorPoi | undefined {
  const farthest = reachable.at(-1);
  const minMarinaKm = startKm + ((farthest?.distanceKm ?? startKm) - startKm) * MARINA_DISTANCE_RATIO;
  return reachable.filter(({ type, distanceKm }) => type === 'marina' && distanceKm >= minMarinaKm).at(-1) ?? farthest;
}

/** Returns where the day ends; null for the destination. */
function findStageEnd(
  route: RouteResponse,
  timing: RouteTiming,
  startKm: number,
  deadlineMs: number,
  moorings: readonly CorridorPoi[],
): CorridorPoi | null {
  const ahead = moorings.filter(
    ({ distanceKm }) => distanceKm >= startKm + MIN_STAGE_KM && distanceKm <= route.distanceKm - MIN_STAGE_KM,
  );
  const firstLateIndex = ahead.findIndex(mooring => getTimeAtDistance(timing, mooring.distanceKm) > deadlineMs);
  const inTime = firstLateIndex === -1 ? ahead : ahead.slice(0, firstLateIndex);
  const inDaylight = inTime.filter(mooring => !isSunDown(mooring, getTimeAtDistance(timing, mooring.distanceKm)));
  const arrivalMs = getTimeAtDistance(timing, route.distanceKm);
  if (arrivalMs <= deadlineMs) {
    const isArrivalDark = isSunDown(route.stops[route.stops.length - 1].snapped, arrivalMs);
    return isArrivalDark ? (chooseMooring(inDaylight, startKm) ?? null) : null;
  }
  return chooseMooring(inDaylight, startKm) ?? chooseMooring(inTime, startKm) ?? ahead.at(0) ?? null;
}

/** Splits a route into days that end at moorings, in daylight where possible. A route without headway has no stages. */
export function planDayStages(
  route: RouteResponse,
  { departureMs, hoursPerDay, moorings }: DayStageOptions,
): DayStage[] {
  const stages: DayStage[] = [];
  const dayLengthMs = hoursPerDay * MS_PER_HOUR;
  let start = route.durationMin === null ? null : { startKm: 0, departureMs };
  while (start) {
    const { startKm } = start;
    const timing = timeRoute(route, start);
    const deadlineMs = start.departureMs + dayLengthMs;
    const mooring = findStageEnd(route, timing, startKm, deadlineMs, moorings);
    const endKm = mooring?.distanceKm ?? route.distanceKm;
    const arrivalMs = getTimeAtDistance(timing, endKm);
    const locks = route.structures.filter(
      ({ kind, distanceKm }) => kind === 'lock' && distanceKm >= startKm && distanceKm < endKm,
    );
    stages.push({ ...start, endKm, arrivalMs, lockCount: locks.length, mooring, isOverLimit: arrivalMs > deadlineMs });
    start = mooring && { startKm: endKm, departureMs: getMorningDepartureMs(route, mooring, arrivalMs, dayLengthMs) };
  }
  return stages;
}
