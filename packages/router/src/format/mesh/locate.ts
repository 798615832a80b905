import {
  getClosestPoint,
  getGridBox,
  getGridDistanceM,
  getOrientation,
  type GridPoint,
  interpolatePoint,
  moveTowards,
} from './grid';
import { findNearestShore, listShoreEdges } from './shore';
import { reachPoint } from './trace';
import type { MeshPoint, WaterMesh } from './WaterMesh';

/** No route comes closer to the shore than this, which exceeds the rounding error of an encoded polyline. */
export const MIN_SHORE_DISTANCE_M = 2;

/** Keeps a point off its triangle's edges, where rounding could put it in the neighbour. */
const INSET_FRACTION = 1e-7;

interface NearestWater {
  point: MeshPoint;
  gapM: number;
}

function containsPoint(mesh: WaterMesh, triangle: number, point: GridPoint): boolean {
  const corners = mesh.getCorners(triangle);
  return corners.every((corner, index) => getOrientation(corner, corners[(index + 1) % 3], point) >= 0);
}

/** Moves `point`, which lies in or on `triangle`, strictly inside it by a negligible distance. */
export function insetPoint(mesh: WaterMesh, triangle: number, point: GridPoint): MeshPoint {
  const { x, y } = interpolatePoint(point, mesh.getCentroid(triangle), INSET_FRACTION);
  return { x, y, triangle };
}

/** Returns `point` with its triangle, or null if it is not on open water. */
export function locatePoint(mesh: WaterMesh, point: GridPoint): MeshPoint | null {
  const triangle = mesh.findTriangles(getGridBox([point])).find(candidate => containsPoint(mesh, candidate, point));
  return triangle === undefined ? null : insetPoint(mesh, triangle, point);
}

/** Moves `point` until it is `MIN_SHORE_DISTANCE_M` from the shore; returns null where the water is too narrow. */
export function moveOffShore(mesh: WaterMesh, point: MeshPoint): MeshPoint | null {
  const maxStepCount = 8;
  let current: MeshPoint | null = point;
  for (let step = 0; current !== null && step < maxStepCount; step += 1) {
    const shore = findNearestShore(listShoreEdges(mesh, current, current, MIN_SHORE_DISTANCE_M), current);
    if (shore === null) {
      return current;
    }
    current = reachPoint(mesh, current, moveTowards(shore, current, 2 * MIN_SHORE_DISTANCE_M));
  }
  return null;
}

function measureTriangle(mesh: WaterMesh, triangle: number, point: GridPoint): NearestWater {
  const corners = mesh.getCorners(triangle);
  const edgePoints = corners.map((corner, index) => getClosestPoint(corner, corners[(index + 1) % 3], point));
  const [closest] = containsPoint(mesh, triangle, point)
    ? [point]
    : edgePoints.sort((first, second) => getGridDistanceM(point, first) - getGridDistanceM(point, second));
  return { point: insetPoint(mesh, triangle, closest), gapM: getGridDistanceM(point, closest) };
}

/** Returns the nearest usable point of each water body within `radiusM` of `point`, nearest first. */
export function findNearestWaters(mesh: WaterMesh, point: GridPoint, radiusM: number): NearestWater[] {
  const candidates = mesh
    .findTriangles(getGridBox([point], radiusM))
    .map(triangle => measureTriangle(mesh, triangle, point))
    .filter(({ gapM }) => gapM <= radiusM)
    .sort((first, second) => first.gapM - second.gapM);
  const watersByBody = new Map<number, NearestWater>();
  for (const candidate of candidates) {
    const body = mesh.getBody(candidate.point.triangle);
    const usablePoint = watersByBody.has(body) ? null : moveOffShore(mesh, candidate.point);
    if (usablePoint !== null) {
      watersByBody.set(body, { point: usablePoint, gapM: getGridDistanceM(point, usablePoint) });
    }
  }
  return [...watersByBody.values()];
}
