import { METERS_PER_KM } from '../geo';
import type { RouteResponse, RouteStructure } from '../route';
import type { Interval } from '../time';
import { type RouteTiming, timeRoute } from '../timing';
import { PASSED_DISTANCE_M } from './progress';

/** Returns null when the hours are unknown, as they are for an old route once `arrivalMs` leaves the period it covers. */
export function getKnownServiceIntervals(structure: RouteStructure, arrivalMs: number): Interval[] | null {
  const { serviceWindow, serviceIntervals } = structure;
  const isCovered = serviceWindow === null || (arrivalMs >= serviceWindow.startMs && arrivalMs < serviceWindow.endMs);
  return isCovered ? serviceIntervals : null;
}

/**
 * Times the rest of the route at the planned speeds, with locks, openings and waits. Its cost grows with the route, so
 * call it every few seconds, not for every fix.
 */
export function timeRemainingRoute(response: RouteResponse, progressM: number, nowMs: number): RouteTiming {
  const startKm = Math.max(0, progressM - PASSED_DISTANCE_M) / METERS_PER_KM;
  return timeRoute(response, { departureMs: nowMs, startKm }, (structureIndex, arrivalMs) =>
    getKnownServiceIntervals(response.structures[structureIndex], arrivalMs),
  );
}
