import type { LatLng } from './coordinates';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './spherical';

interface SegmentProjection {
  /** Where the nearest point lies: 0 at the segment's start, 1 at its end. */
  fraction: number;
  /** Distance from the position to the nearest point. */
  offsetM: number;
}

/** Projects `position` onto a segment, in a plane that is tangent at `position`. */
export function projectOntoSegment(position: LatLng, start: LatLng, end: LatLng): SegmentProjection {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const startX = (start.lon - position.lon) * lonScale;
  const startY = start.lat - position.lat;
  const deltaX = (end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
  const fraction = Math.min(1, Math.max(0, -(startX * deltaX + startY * deltaY) / squaredLength));
  const offsetDeg = Math.sqrt((startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2);
  return { fraction, offsetM: offsetDeg * METERS_PER_DEGREE };
}
