import { type Bounds, getCumulativeDistancesM, getPointAtDistance, type LatLng } from '@keelway/domain/geo';
import type { Point, Position } from 'geojson';
import pointInPolygon from 'point-in-polygon-hao';

import { isClosedLine, type SimpleGeometry } from '../input/sourceFeature';

export function convertToLatLng(position: Position): LatLng {
  return { lat: position[1], lon: position[0] };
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
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of path) {
    west = Math.min(west, position[0]);
    east = Math.max(east, position[0]);
    south = Math.min(south, position[1]);
    north = Math.max(north, position[1]);
  }
  return { west, south, east, north };
}

/** Returns a point itself, the point halfway along an open line, or the centre of an area's bounding box. */
export function getCenter(geometry: SimpleGeometry): LatLng {
  if (geometry.type === 'Point') {
    return convertToLatLng(geometry.coordinates);
  }
  const [path] = listPaths(geometry);
  if (isClosedLine(path)) {
    const { west, south, east, north } = getPathBounds(path);
    return { lat: (south + north) / 2, lon: (west + east) / 2 };
  }
  const points = path.map(convertToLatLng);
  const distancesM = getCumulativeDistancesM(points);
  return getPointAtDistance(points, distancesM, distancesM[points.length - 1] / 2);
}

export function areBoundsIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east && first.east >= second.west && first.south <= second.north && first.north >= second.south
  );
}

export function getGeometryBounds(geometry: SimpleGeometry): Bounds {
  return getPathBounds(listPaths(geometry)[0]);
}
