import { getDistanceM, type LatLng, METERS_PER_KM } from '../geo';
import type { RouteStop } from '../route';
import { OFF_ROUTE_DISTANCE_M } from './state';

const VIA_RADIUS_M = OFF_ROUTE_DISTANCE_M;
const ARRIVAL_RADIUS_M = 50;
/** A stop counts only when the route reaches it this soon, not on an earlier pass of the same water. */
const MAX_ROUTE_DISTANCE_TO_STOP_M = 300;

function isAtStop(stop: RouteStop, position: LatLng, progressM: number, radiusM: number): boolean {
  return (
    stop.distanceKm * METERS_PER_KM - progressM <= MAX_ROUTE_DISTANCE_TO_STOP_M + stop.gapM &&
    Math.min(getDistanceM(position, stop.snapped), getDistanceM(position, stop.requested)) <= radiusM
  );
}

function isAtVia(via: RouteStop, position: LatLng, progressM: number): boolean {
  return isAtStop(via, position, progressM, VIA_RADIUS_M);
}

export function isAtDestination(destination: RouteStop, position: LatLng, progressM: number): boolean {
  return isAtStop(destination, position, progressM, ARRIVAL_RADIUS_M);
}

/** Whether `position` is on the way between the route line and a stop that lies off it, such as a berth in a harbour. */
export function isInStopGap(stop: RouteStop, position: LatLng): boolean {
  const reachM = stop.gapM + OFF_ROUTE_DISTANCE_M;
  return getDistanceM(position, stop.snapped) <= reachM && getDistanceM(position, stop.requested) <= reachM;
}

/** Returns the index of the first stop from `firstIndex` on that the boat has neither reached nor left behind. */
export function findNextStopIndex(
  stops: readonly RouteStop[],
  firstIndex: number,
  position: LatLng,
  progressM: number,
): number {
  let index = firstIndex;
  while (
    index < stops.length - 1 &&
    (stops[index].distanceKm * METERS_PER_KM < progressM || isAtVia(stops[index], position, progressM))
  ) {
    index += 1;
  }
  return index;
}
