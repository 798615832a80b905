import {
  type Bounds,
  EARTH_RADIUS_M,
  type LatLng,
  projectToMercator,
  unprojectFromMercator,
} from '@keelway/domain/geo';

/** The width of the world in grid units; one unit is 15 cm at the equator. */
export const GRID_SIZE = 2 ** 28;
export const TILES_PER_AXIS = 2 ** 7;
export const MESH_TILE_SIZE = GRID_SIZE / TILES_PER_AXIS;

/** A Web Mercator position in grid units; x grows to the east and y to the north. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface GridBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function projectToGrid(position: LatLng): GridPoint {
  const { x, y } = projectToMercator(position);
  return { x: x * GRID_SIZE, y: (1 - y) * GRID_SIZE };
}

export function unprojectFromGrid({ x, y }: GridPoint): LatLng {
  return unprojectFromMercator({ x: x / GRID_SIZE, y: 1 - y / GRID_SIZE });
}

/** Returns the Mercator ordinate of `y`: its tanh is the sine of the latitude, and its cosh the secant. */
export function getIsometricLatitude(y: number): number {
  return (y / GRID_SIZE - 0.5) * 2 * Math.PI;
}

export function getUnitsPerMeter(y: number): number {
  return (GRID_SIZE * Math.cosh(getIsometricLatitude(y))) / (2 * Math.PI * EARTH_RADIUS_M);
}

export function getGridDistance(from: GridPoint, to: GridPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** The length of the rhumb line, at the scale of its midpoint. */
export function getGridDistanceM(from: GridPoint, to: GridPoint): number {
  return getGridDistance(from, to) / getUnitsPerMeter((from.y + to.y) / 2);
}

export function interpolatePoint(from: GridPoint, to: GridPoint, fraction: number): GridPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the point `distanceM` from `from` towards `to`; a negative `distanceM` leads away from `to`. */
export function moveTowards(from: GridPoint, to: GridPoint, distanceM: number): GridPoint {
  return interpolatePoint(from, to, (distanceM * getUnitsPerMeter(from.y)) / getGridDistance(from, to));
}

/** Twice the signed area of the triangle; positive when `point` is to the left of the line from `from` to `to`. */
export function getOrientation(from: GridPoint, to: GridPoint, point: GridPoint): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

/** Returns where `point` projects on the line through `from` (0) and `to` (1); 0 if they coincide. */
export function getProjectionFraction(from: GridPoint, to: GridPoint, point: GridPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
}

export function getClosestPoint(from: GridPoint, to: GridPoint, point: GridPoint): GridPoint {
  return interpolatePoint(from, to, Math.min(1, Math.max(0, getProjectionFraction(from, to, point))));
}

/** Returns the fraction of `from`-`to` at which it crosses the segment `start`-`end`, or null. */
export function findCrossingFraction(from: GridPoint, to: GridPoint, start: GridPoint, end: GridPoint): number | null {
  const fromSide = getOrientation(start, end, from);
  const toSide = getOrientation(start, end, to);
  const isCrossing =
    fromSide > 0 !== toSide > 0 && getOrientation(from, to, start) * getOrientation(from, to, end) <= 0;
  return isCrossing ? fromSide / (fromSide - toSide) : null;
}

/** Returns the bounding box of `points`, which must not be empty, grown by `marginM`. */
export function getGridBox(points: readonly GridPoint[], marginM = 0): GridBox {
  const margin = marginM * getUnitsPerMeter(points[0].y);
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    box.minX = Math.min(box.minX, x - margin);
    box.minY = Math.min(box.minY, y - margin);
    box.maxX = Math.max(box.maxX, x + margin);
    box.maxY = Math.max(box.maxY, y + margin);
  }
  return box;
}

/** Returns the box of `bounds`, rounded to whole units. */
export function projectBoundsToGrid({ west, south, east, north }: Bounds): GridBox {
  const min = projectToGrid({ lat: south, lon: west });
  const max = projectToGrid({ lat: north, lon: east });
  return { minX: Math.round(min.x), minY: Math.round(min.y), maxX: Math.round(max.x), maxY: Math.round(max.y) };
}

export function getTileKey(column: number, row: number): number {
  return row * TILES_PER_AXIS + column;
}

export function getTileBox(tileKey: number): GridBox {
  const minX = (tileKey % TILES_PER_AXIS) * MESH_TILE_SIZE;
  const minY = Math.floor(tileKey / TILES_PER_AXIS) * MESH_TILE_SIZE;
  return { minX, minY, maxX: minX + MESH_TILE_SIZE, maxY: minY + MESH_TILE_SIZE };
}

/** Returns the keys of the tiles that `box` touches. */
export function listTileKeys({ minX, minY, maxX, maxY }: GridBox): number[] {
  const getTileIndex = (value: number): number =>
    Math.min(TILES_PER_AXIS - 1, Math.max(0, Math.floor(value / MESH_TILE_SIZE)));
  const tileKeys = [];
  for (let row = getTileIndex(minY); row <= getTileIndex(maxY); row += 1) {
    for (let column = getTileIndex(minX); column <= getTileIndex(maxX); column += 1) {
      tileKeys.push(getTileKey(column, row));
    }
  }
  return tileKeys;
}
