// Flat coordinates are lon, lat, lon, lat and so on. Millions of points as objects would keep the garbage collector busy.
import type { Bounds, LatLng } from '@keelway/domain/geo';
import type { Position } from 'geojson';

export function flattenPoints(points: readonly LatLng[]): Float64Array {
  const coordinates = new Float64Array(2 * points.length);
  points.forEach(({ lat, lon }, index) => {
    coordinates[2 * index] = lon;
    coordinates[2 * index + 1] = lat;
  });
  return coordinates;
}

export function getFlatPoint(coordinates: ArrayLike<number>, index: number): LatLng {
  return { lat: coordinates[2 * index + 1], lon: coordinates[2 * index] };
}

export function listFlatPoints(coordinates: ArrayLike<number>): LatLng[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => getFlatPoint(coordinates, index));
}

export function listFlatPositions(coordinates: ArrayLike<number>): Position[] {
  return listFlatPoints(coordinates).map(({ lat, lon }) => [lon, lat]);
}

/** Returns the bounds of the points from `startIndex` up to, but without, `endIndex`. */
export function getFlatBounds(
  coordinates: ArrayLike<number>,
  startIndex = 0,
  endIndex = coordinates.length / 2,
): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (let index = startIndex; index < endIndex; index += 1) {
    bounds.west = Math.min(bounds.west, coordinates[2 * index]);
    bounds.east = Math.max(bounds.east, coordinates[2 * index]);
    bounds.south = Math.min(bounds.south, coordinates[2 * index + 1]);
    bounds.north = Math.max(bounds.north, coordinates[2 * index + 1]);
  }
  return bounds;
}
