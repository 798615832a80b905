import type { BoatProfile } from '../boat';
import { type LatLng, METERS_PER_KM } from '../geo';
import type { Maneuver, RouteRequest, RouteSegment } from '../route';
import { findIndexAhead, type GuidanceRoute } from './guidanceRoute';
import type { GuidanceState } from './state';

/** A structure or manoeuvre stays the next one until the boat is this far past its point. */
export const PASSED_DISTANCE_M = 20;

/** What lies ahead of the boat. */
export interface RouteProgress {
  remainingM: number;
  maneuver: Maneuver;
  maneuverDistanceM: number;
  /** Index into the response's `structures`; their count when none is left. */
  nextStructureIndex: number;
  segment: RouteSegment;
}

/** Returns the distance from the boat to the route position `distanceKm`; 0 once it is passed. */
export function getDistanceAheadM(distanceKm: number, progressM: number): number {
  return Math.max(0, distanceKm * METERS_PER_KM - progressM);
}

function findSegment({ response }: GuidanceRoute, progressM: number): RouteSegment {
  const { segments } = response;
  return segments[Math.min(findIndexAhead(segments, progressM), segments.length - 1)];
}

export function getRouteProgress(route: GuidanceRoute, { progressM }: GuidanceState): RouteProgress {
  const { maneuvers, structures } = route.response;
  // The first manoeuvre is the departure and the last one the arrival.
  const maneuverIndex = Math.max(1, findIndexAhead(maneuvers, progressM - PASSED_DISTANCE_M));
  const maneuver = maneuvers[Math.min(maneuverIndex, maneuvers.length - 1)];
  return {
    remainingM: Math.max(0, route.lengthM - progressM),
    maneuver,
    maneuverDistanceM: getDistanceAheadM(maneuver.distanceKm, progressM),
    nextStructureIndex: findIndexAhead(structures, progressM - PASSED_DISTANCE_M),
    segment: findSegment(route, progressM),
  };
}

/** A sailboat on open water leaves the line on every tack, so its deviations raise no alert. */
export function isTackingExpected(route: GuidanceRoute, state: GuidanceState, boat: BoatProfile): boolean {
  return boat.type === 'sail' && findSegment(route, state.progressM).kind === 'openWater';
}

/** Returns the request for a route from `position` through the stops from `firstStopIndex` on. */
export function createRecalculationRequest(
  route: GuidanceRoute,
  firstStopIndex: number,
  position: LatLng,
  boat: BoatProfile,
): RouteRequest {
  const positions = route.response.stops.slice(firstStopIndex).map(stop => stop.requested);
  return { start: position, vias: positions.slice(0, -1), end: positions[positions.length - 1], boat };
}
