import type { LatLng } from './coordinates';
import { decodePolyline, getCumulativeDistancesM } from './polyline';

/** A route's decoded geometry. Its callers share it, so none may change it. */
interface RouteLine {
  encodedGeometry: string;
  points: LatLng[];
  /** The distance along the line of each point. */
  distancesM: Float64Array;
}

let cachedLine: RouteLine | undefined;

/** Decodes a route's geometry. The last result is cached: the map, timing, wind and guidance all read the same route. */
export function getRouteLine(encodedGeometry: string): RouteLine {
  if (cachedLine?.encodedGeometry !== encodedGeometry) {
    const points = decodePolyline(encodedGeometry);
    cachedLine = { encodedGeometry, points, distancesM: getCumulativeDistancesM(points) };
  }
  return cachedLine;
}
