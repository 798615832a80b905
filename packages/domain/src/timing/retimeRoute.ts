import { getPointAtDistance, getRouteLine, METERS_PER_KM } from '../geo';
import type { RouteResponse } from '../route';
import { formatInstant, getUtcOffsetMin, type Interval } from '../time';
import { getActiveNoticeKey, listActiveNotices } from './activeNotices';
import { roundMinutes } from './duration';
import { type DarkStretch, findDarkStretches, listNightWarnings, type PositionLookup } from './night';
import {
  MAX_SERVICE_WAIT_MS,
  type RouteTiming,
  type StructureTiming,
  timeRoute,
  type TimingOptions,
} from './timeRoute';

type TripTimes = Pick<
  RouteResponse,
  'departureAt' | 'departureUtcOffsetMin' | 'arrivalAt' | 'arrivalUtcOffsetMin' | 'waitMin'
>;

export interface RetimedRoute {
  /** The route with its times, waits and NIGHT warnings replaced. Its verdict is stale if `needsNewRoute`. */
  route: RouteResponse;
  timing: RouteTiming;
  darkStretches: DarkStretch[];
  /** The trip leaves the period that the response covers, or a closure or notice starts or stops applying. */
  needsNewRoute: boolean;
}

/** Returns the local UTC offset at a distance along the route and an instant. */
export function getRouteUtcOffsetMin(
  { timeZones }: Pick<RouteResponse, 'timeZones'>,
  distanceKm: number,
  epochMs: number,
): number {
  const enteredZones = timeZones.filter(zone => zone.startKm <= distanceKm);
  return getUtcOffsetMin((enteredZones[enteredZones.length - 1] ?? timeZones[0]).utcOffsets, epochMs);
}

export function getTripTimes(
  route: Pick<RouteResponse, 'timeZones' | 'distanceKm'>,
  { departureMs, arrivalMs, waitMin, moves }: RouteTiming,
): TripTimes {
  const startKm = moves[0]?.startKm ?? route.distanceKm;
  const endKm = moves[moves.length - 1]?.endKm ?? route.distanceKm;
  return {
    departureAt: formatInstant(departureMs),
    departureUtcOffsetMin: getRouteUtcOffsetMin(route, startKm, departureMs),
    arrivalAt: arrivalMs === null ? null : formatInstant(arrivalMs),
    arrivalUtcOffsetMin: getRouteUtcOffsetMin(route, endKm, arrivalMs ?? departureMs),
    waitMin: roundMinutes(waitMin),
  };
}

function isWithinInterval(epochMs: number, { startMs, endMs }: Interval): boolean {
  return epochMs >= startMs && epochMs < endMs;
}

function isServiceKnown(route: RouteResponse, passage: StructureTiming): boolean {
  const { serviceWindow } = route.structures[passage.structureIndex];
  const lastRelevantMs = passage.isOutOfService ? passage.arrivalMs + MAX_SERVICE_WAIT_MS : passage.passageMs;
  return (
    serviceWindow === null ||
    (isWithinInterval(passage.arrivalMs, serviceWindow) && isWithinInterval(lastRelevantMs, serviceWindow))
  );
}

function isCoveredByResponse(route: RouteResponse, timing: RouteTiming, startKm: number): boolean {
  const endMs = timing.moves[timing.moves.length - 1]?.endMs ?? timing.departureMs;
  return (
    isWithinInterval(timing.departureMs, startKm === 0 ? route.departureWindow : route.scheduleWindow) &&
    isWithinInterval(endMs, route.scheduleWindow) &&
    timing.structures.every(passage => isServiceKnown(route, passage))
  );
}

/** Describes the closures and notices that apply on the part of the route that `scope` covers. */
function describeConditions(route: RouteResponse, timing: RouteTiming, scope: RouteTiming): string {
  const structureIndexes = new Set(scope.structures.map(passage => passage.structureIndex));
  const segmentIndexes = new Set(scope.moves.map(move => move.segmentIndex));
  const structures = timing.structures.filter(passage => structureIndexes.has(passage.structureIndex));
  const moves = timing.moves.filter(move => segmentIndexes.has(move.segmentIndex));
  const noticeKeys = listActiveNotices(route, { ...timing, structures, moves }).map(getActiveNoticeKey);
  const closedIndexes = structures.filter(passage => passage.isOutOfService).map(passage => passage.structureIndex);
  return JSON.stringify([noticeKeys.sort(), closedIndexes]);
}

export function createPositionLookup(encodedGeometry: string): PositionLookup {
  const { points, distancesM } = getRouteLine(encodedGeometry);
  return distanceKm => getPointAtDistance(points, distancesM, distanceKm * METERS_PER_KM);
}

/** Prepares a route, as the server sent it, for timing other departures. */
export function createRouteTimer(route: RouteResponse): (options: TimingOptions) => RetimedRoute {
  const getPosition = createPositionLookup(route.encodedGeometry);
  const plannedTiming = timeRoute(route, { departureMs: Date.parse(route.departureAt) });
  const otherWarnings = route.warnings.filter(warning => warning.code !== 'NIGHT');

  return options => {
    const timing = timeRoute(route, options);
    const darkStretches = findDarkStretches(timing, getPosition);
    const warnings = [...otherWarnings, ...listNightWarnings(route, timing, darkStretches, getPosition)];
    const needsNewRoute =
      !isCoveredByResponse(route, timing, options.startKm ?? 0) ||
      describeConditions(route, timing, timing) !== describeConditions(route, plannedTiming, timing);
    return { route: { ...route, ...getTripTimes(route, timing), warnings }, timing, darkStretches, needsNewRoute };
  };
}
