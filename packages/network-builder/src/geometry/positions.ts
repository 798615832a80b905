import { type Bounds, getBounds, getCumulativeDistancesM, getPointAtDistance, type LatLng } from '@keelway/domain/geo';
import type { Point, Position } from 'geojson';
import pointInPolygon from 'point-in-polygon-hao';

import { isClosedLine, type SimpleGeometry } from '../input/sourceFeature';

export function convertToLatLng([lon, lat]: Position): LatLng {
  return { lat, lon };
}

export function convertToPoint({ lat, lon }: LatLng): Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

/** Returns a point as a line of one position, a line as itself, and a polygon as its rings. */
export function listPaths(geometry: SimpleGeometry): Position[][] {
  if (geometry.type === 'Polygon') {
    return geometry.coordinates;
  }
  return geometry.type === 'Point' ? [[geometry.coordinates]] : [geometry.coordinates];
}

/** Returns the rings of a polygon or of a closed line; null for any other geometry. */
export function getAreaRings(geometry: SimpleGeometry): Position[][] | null {
  const paths = listPaths(geometry);
  return isClosedLine(paths[0]) ? paths : null;
}

/** A point on the outline is inside. */
export function isInsideRings({ lat, lon }: LatLng, rings: Position[][]): boolean {
  return pointInPolygon([lon, lat], rings) !== false;
}

export function getPathBounds(path: Position[]): Bounds {
  return getBounds(path.map(convertToLatLng));
}

/** Returns a point itself, the point halfway along an open line, or the centre of an area's bounding box. */
export function getCenter(geometry: SimpleGeometry): LatLng {
  const points = listPaths(geometry)[0].map(convertToLatLng);
  if (getAreaRings(geometry)) {
    const { west, south, east, north } = getBounds(points);
    return { lat: (south + north) / 2, lon: (west + east) / 2 };
  }
  const distancesM = getCumulativeDistancesM(points);
  return getPointAtDistance(points, distancesM, distancesM[points.length - 1] / 2);
}

export function intersectsBounds(geometry: SimpleGeometry, bounds: Bounds): boolean {
  const { west, south, east, north } = getPathBounds(listPaths(geometry)[0]);
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}
