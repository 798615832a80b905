import {
  findCrossingFraction,
  getClosestPoint,
  getGridDistanceM,
  getProjectionFraction,
  type GridPoint,
  interpolatePoint,
  locatePoint,
  type MeshPoint,
  moveTowards,
  traceSegment,
  type WaterMesh,
} from '@keelway/router/format';

import { GridLine } from '../GridLine';
import { getRingAreaM2, isCounterclockwise, MAX_ISLET_AREA_M2 } from '../shapes';

/** Bounds the walk along a shore that turns out to be the mainland's. */
const MAX_ISLET_PERIMETER_M = 10_000;
/** A ray resumes this far beyond an islet, and a line that ends this close to an islet ends on it. */
const SHORE_TOLERANCE_M = 1;

/** Returns the other structures' lines whose box intersects that of `ring`. */
export type LineFinder = (ring: readonly GridPoint[]) => GridLine[];

function findShoreHalfedge(mesh: WaterMesh, point: MeshPoint): number | undefined {
  return [0, 1, 2]
    .map(corner => 4 * point.triangle + corner)
    .filter(halfedge => mesh.isShore(halfedge))
    .map(halfedge => ({
      halfedge,
      gapM: getGridDistanceM(point, getClosestPoint(mesh.getStart(halfedge), mesh.getEnd(halfedge), point)),
    }))
    .sort((first, second) => first.gapM - second.gapM)
    .at(0)?.halfedge;
}

function getNextShoreHalfedge(mesh: WaterMesh, halfedge: number): number {
  let next = mesh.getNext(halfedge);
  while (!mesh.isShore(next)) {
    next = mesh.getNext(mesh.getTwin(next));
  }
  return next;
}

/** Returns the closed shore that `shorePoint` is on; null unless that is the shore of an islet. */
function findIsletRing(mesh: WaterMesh, shorePoint: MeshPoint): GridPoint[] | null {
  const first = findShoreHalfedge(mesh, shorePoint);
  if (first === undefined) {
    return null;
  }
  const ring = [mesh.getStart(first)];
  let perimeterM = 0;
  for (let halfedge = first; perimeterM <= MAX_ISLET_PERIMETER_M;) {
    ring.push(mesh.getEnd(halfedge));
    perimeterM += getGridDistanceM(mesh.getStart(halfedge), mesh.getEnd(halfedge));
    halfedge = getNextShoreHalfedge(mesh, halfedge);
    if (halfedge === first) {
      // The water is on the left, so a counterclockwise ring is the outer shore of a lake.
      return !isCounterclockwise(ring) && getRingAreaM2(ring) < MAX_ISLET_AREA_M2 ? ring : null;
    }
  }
  return null;
}

/** Returns the water just beyond the last point at which `entry`-`target` leaves `ring`; null if there is none. */
function findExit(mesh: WaterMesh, ring: GridPoint[], entry: GridPoint, target: GridPoint): MeshPoint | null {
  const fraction = ring
    .slice(1)
    .reduce((last, end, index) => Math.max(last, findCrossingFraction(entry, target, ring[index], end) ?? 0), 0);
  return locatePoint(mesh, moveTowards(interpolatePoint(entry, target, fraction), target, SHORE_TOLERANCE_M));
}

/** Returns whether one of `lines` leaves the islet on the side of `exit`, so that the channel there has its own. */
function hasLineBeyond(ring: GridPoint[], entry: GridPoint, exit: GridPoint, lines: GridLine[]): boolean {
  const shore = GridLine.fromPoints(ring);
  return lines.some(
    line =>
      getProjectionFraction(entry, exit, line.getPoint(line.lengthM / 2)) > 0.5 &&
      [0, line.lengthM].some(offsetM => shore.findNearest(line.getPoint(offsetM)).gapM <= SHORE_TOLERANCE_M),
  );
}

/**
 * Follows the segment from `origin` to `target` across islets. Returns where it meets a larger shore, or an islet
 * beyond which another structure continues; null if it reaches `target` first.
 */
export function findShoreBeyondIslets(
  mesh: WaterMesh,
  origin: MeshPoint,
  target: GridPoint,
  findOtherLines: LineFinder,
): GridPoint | null {
  const { end: entry, isBlocked } = traceSegment(mesh, origin, target);
  if (!isBlocked) {
    return null;
  }
  const ring = findIsletRing(mesh, entry);
  const exit = ring && findExit(mesh, ring, entry, target);
  return ring === null || exit === null || hasLineBeyond(ring, entry, exit, findOtherLines(ring))
    ? entry
    : findShoreBeyondIslets(mesh, exit, target, findOtherLines);
}
