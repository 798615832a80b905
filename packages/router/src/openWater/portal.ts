import { getGridDistanceM, type GridPoint } from '../format/mesh/grid';
import { MIN_SHORE_DISTANCE_M } from '../format/mesh/locate';
import type { MeshPoint, WaterMesh } from '../format/mesh/WaterMesh';

/** The distance that a route keeps from the shore where there is room. */
export const STAND_OFF_M = 200;
/** Waypoints lie this far out, so that the straight legs between them still keep `STAND_OFF_M` around a corner. */
export const WAYPOINT_STAND_OFF_M = 230;
/** A rowing boat stays within this distance of the shore where it can. */
export const SHELTER_DISTANCE_M = 1000;

/** The usable part of a narrow portal starts at this fraction of its length from each shore. */
const MAX_INSET_FRACTION = 0.48;
/** The inset at a corner that is only a vertex of the mesh. */
const OPEN_CORNER_INSET_M = 1;

/** An edge between two triangles, as a boat sees it that leaves through the halfedge. */
export interface Portal {
  right: GridPoint;
  left: GridPoint;
  lengthM: number;
  isRightOnShore: boolean;
  isLeftOnShore: boolean;
  /** The part that keeps the stand-off, as fractions from `right` to `left`. */
  minFraction: number;
  maxFraction: number;
  /** Whether the portal is a gap between two shores that has no room for the stand-off. */
  isNarrow: boolean;
}

/** The start and the end may lie on the shore, so the stand-off grows by this much for each metre from them. */
const WAYPOINT_DEPARTURE_SLOPE = 0.5;
const MIN_WAYPOINT_STAND_OFF_M = 2 * MIN_SHORE_DISTANCE_M;

export function getDepartureDistanceM(point: GridPoint, ends: readonly GridPoint[]): number {
  return ends.reduce((distanceM, end) => Math.min(distanceM, getGridDistanceM(end, point)), Infinity);
}

/** Returns how far from the shore a waypoint belongs that is `departureM` from the nearer end of its way. */
export function getWaypointStandOffM(departureM: number): number {
  return Math.min(WAYPOINT_STAND_OFF_M, Math.max(MIN_WAYPOINT_STAND_OFF_M, WAYPOINT_DEPARTURE_SLOPE * departureM));
}

function getInsetFraction(corner: GridPoint, isOnShore: boolean, lengthM: number, ends: readonly GridPoint[]): number {
  const insetM = isOnShore ? getWaypointStandOffM(getDepartureDistanceM(corner, ends)) : OPEN_CORNER_INSET_M;
  return Math.min(MAX_INSET_FRACTION, insetM / lengthM);
}

/** `ends` are the start and the end of the way, near which the usable part reaches closer to the shore. */
export function getPortal(mesh: WaterMesh, halfedge: number, ends: readonly GridPoint[] = []): Portal {
  const right = mesh.getStart(halfedge);
  const left = mesh.getEnd(halfedge);
  const lengthM = getGridDistanceM(right, left);
  const isRightOnShore = mesh.startsOnShore(halfedge);
  const isLeftOnShore = mesh.startsOnShore(mesh.getNext(halfedge));
  return {
    right,
    left,
    lengthM,
    isRightOnShore,
    isLeftOnShore,
    minFraction: getInsetFraction(right, isRightOnShore, lengthM, ends),
    maxFraction: 1 - getInsetFraction(left, isLeftOnShore, lengthM, ends),
    isNarrow: isRightOnShore && isLeftOnShore && lengthM < 2 * STAND_OFF_M,
  };
}

/** A way over open water before smoothing. */
export interface Corridor {
  /** The halfedges through which it leaves each triangle. */
  halfedges: number[];
  /** The samples through which the search went. */
  points: MeshPoint[];
}
