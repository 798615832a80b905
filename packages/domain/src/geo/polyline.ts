import { decode, encode } from '@googlemaps/polyline-codec';

import type { LatLng } from './coordinates';
import { getDistanceM } from './spherical';

const POLYLINE_PRECISION = 5;

export function encodePolyline(points: readonly LatLng[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(encoded: string): LatLng[] {
  return decode(encoded, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

/** Returns the distance along the polyline from its first point to each point. */
export function getCumulativeDistancesM(points: readonly LatLng[]): Float64Array {
  const distancesM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index += 1) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
  }
  return distancesM;
}

/** Returns the index of the polyline edge that contains `distanceM`, clamped to the first and last edge. */
export function findEdgeIndex(distancesM: Float64Array, distanceM: number): number {
  let low = 0;
  let high = Math.max(0, distancesM.length - 2);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle] <= distanceM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the point at `distanceM` along the polyline, clamped to its ends. */
export function getPointAtDistance(points: readonly LatLng[], distancesM: Float64Array, distanceM: number): LatLng {
  const startIndex = findEdgeIndex(distancesM, distanceM);
  const endIndex = Math.min(startIndex + 1, points.length - 1);
  const edgeLengthM = distancesM[endIndex] - distancesM[startIndex];
  const fraction = edgeLengthM === 0 ? 0 : Math.min(1, Math.max(0, (distanceM - distancesM[startIndex]) / edgeLengthM));
  const start = points[startIndex];
  const end = points[endIndex];
  return { lat: start.lat + (end.lat - start.lat) * fraction, lon: start.lon + (end.lon - start.lon) * fraction };
}

/** Returns the part of the polyline between two distances along it, with interpolated ends. */
export function slicePolyline(
  points: readonly LatLng[],
  distancesM: Float64Array,
  startM: number,
  endM: number,
): LatLng[] {
  return [
    getPointAtDistance(points, distancesM, startM),
    ...points.slice(findEdgeIndex(distancesM, startM) + 1, findEdgeIndex(distancesM, endM) + 1),
    getPointAtDistance(points, distancesM, endM),
  ];
}
