import { decode } from '@googlemaps/polyline-codec';

import type { LatLng } from './coordinates';
import { getDistanceM } from './spherical';

const POLYLINE_PRECISION = 5;
/** `String.fromCharCode` takes its codes as arguments, whose number engines limit. */
const MAX_BATCH_CODE_COUNT = 4096;

/** Rounds halves away from zero, as the format's reference encoder does. */
function toPolylineUnits(degrees: number): number {
  return (Math.sign(degrees) * Math.round(Math.abs(degrees) * 10 ** POLYLINE_PRECISION)) | 0;
}

/** Appends a zigzag-coded integer in groups of five bits, lowest first; bit 6 marks that another group follows. */
function appendDelta(codes: number[], delta: number): void {
  let bits = (delta << 1) ^ (delta >> 31);
  for (; bits >= 0x20; bits >>= 5) {
    codes.push((0x20 | (bits & 0x1f)) + 63);
  }
  codes.push(bits + 63);
}

/** Encodes lat, lon, lat, lon, and so on, as the codec's `encode` does, but without an array and a string a point. */
export function encodeCoordinates(coordinates: ArrayLike<number>, unitsPerDegree: number): string {
  let encoded = '';
  let codes: number[] = [];
  let previousLat = 0;
  let previousLon = 0;
  for (let index = 0; index < coordinates.length; index += 2) {
    const lat = toPolylineUnits(coordinates[index] / unitsPerDegree);
    const lon = toPolylineUnits(coordinates[index + 1] / unitsPerDegree);
    appendDelta(codes, lat - previousLat);
    appendDelta(codes, lon - previousLon);
    previousLat = lat;
    previousLon = lon;
    if (codes.length >= MAX_BATCH_CODE_COUNT) {
      encoded += String.fromCharCode(...codes);
      codes = [];
    }
  }
  return encoded + String.fromCharCode(...codes);
}

export function encodePolyline(points: readonly LatLng[]): string {
  const coordinates: number[] = [];
  points.forEach(({ lat, lon }) => coordinates.push(lat, lon));
  return encodeCoordinates(coordinates, 1);
}

export function decodePolyline(encoded: string): LatLng[] {
  // Destructuring would create an iterator for each pair.
  return decode(encoded, POLYLINE_PRECISION).map(pair => ({ lat: pair[0], lon: pair[1] }));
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
