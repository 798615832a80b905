import { type LatLng, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@keelway/domain/geo';

/** Two lines that come this close touch; it covers the rounding of coordinates. */
const TOUCH_TOLERANCE_M = 0.1;

interface Vector {
  eastM: number;
  northM: number;
}

/** Returns the vector between two points on a plane that is true to scale at latitude `scaleLat`. */
function getVector(from: LatLng, to: LatLng, scaleLat: number): Vector {
  return {
    eastM: (to.lon - from.lon) * METERS_PER_DEGREE * Math.cos(scaleLat * RADIANS_PER_DEGREE),
    northM: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

function getCrossProduct(first: Vector, second: Vector): number {
  return first.eastM * second.northM - first.northM * second.eastM;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

function isOnSegment(fraction: number, segment: Vector): boolean {
  return Math.abs(fraction - clampFraction(fraction)) * Math.hypot(segment.eastM, segment.northM) <= TOUCH_TOLERANCE_M;
}

/** Returns the fraction of the first segment at which the second crosses or touches it; null if it does not. */
export function findIntersection(start: LatLng, end: LatLng, otherStart: LatLng, otherEnd: LatLng): number | null {
  const segment = getVector(start, end, otherStart.lat);
  const other = getVector(otherStart, otherEnd, otherStart.lat);
  const offset = getVector(start, otherStart, otherStart.lat);
  const denominator = getCrossProduct(segment, other);
  if (denominator === 0) {
    return null;
  }
  const fraction = getCrossProduct(offset, other) / denominator;
  const otherFraction = getCrossProduct(offset, segment) / denominator;
  return isOnSegment(fraction, segment) && isOnSegment(otherFraction, other) ? clampFraction(fraction) : null;
}
