import { getOrientation, type GridPoint, interpolatePoint } from './grid';
import type { MeshPoint, WaterMesh } from './WaterMesh';

export interface Trace {
  /** The halfedges through which the segment leaves each triangle. */
  halfedges: number[];
  /** The target, or the point at which the segment meets the shore. */
  end: MeshPoint;
  isBlocked: boolean;
}

/** A corner that lies exactly on the line counts as being on its right, so every triangle has at most one exit. */
function findExit(mesh: WaterMesh, triangle: number, from: GridPoint, to: GridPoint): number | null {
  const isFirstLeft = getOrientation(from, to, mesh.getStart(4 * triangle)) > 0;
  const isSecondLeft = getOrientation(from, to, mesh.getStart(4 * triangle + 1)) > 0;
  const isThirdLeft = getOrientation(from, to, mesh.getStart(4 * triangle + 2)) > 0;
  if (isFirstLeft !== isSecondLeft) {
    return 4 * triangle + (isSecondLeft ? 0 : isThirdLeft ? 1 : 2);
  }
  return isThirdLeft === isFirstLeft ? null : 4 * triangle + (isThirdLeft ? 1 : 2);
}

/** Follows the straight segment from `from` to `to` through the mesh. */
export function traceSegment(mesh: WaterMesh, from: MeshPoint, to: GridPoint): Trace {
  const halfedges: number[] = [];
  let { triangle } = from;
  for (;;) {
    const exit = findExit(mesh, triangle, from, to);
    if (exit === null) {
      return { halfedges, end: from, isBlocked: from.x !== to.x || from.y !== to.y };
    }
    const right = mesh.getStart(exit);
    const left = mesh.getEnd(exit);
    const targetSide = getOrientation(right, left, to);
    if (targetSide >= 0) {
      return { halfedges, end: { x: to.x, y: to.y, triangle }, isBlocked: false };
    }
    if (mesh.isShore(exit)) {
      const originSide = getOrientation(right, left, from);
      const { x, y } = interpolatePoint(from, to, originSide / (originSide - targetSide));
      return { halfedges, end: { x, y, triangle }, isBlocked: true };
    }
    halfedges.push(exit);
    triangle = mesh.getTwin(exit) >> 2;
  }
}

/** Returns `to` with its triangle if the straight segment from `from` stays on the water, else null. */
export function reachPoint(mesh: WaterMesh, from: MeshPoint, to: GridPoint): MeshPoint | null {
  const { end, isBlocked } = traceSegment(mesh, from, to);
  return isBlocked ? null : end;
}

/** Returns `vias` with their triangles if the polyline from `from` through them to `to` stays on the water. */
export function reachPoints(
  mesh: WaterMesh,
  from: MeshPoint,
  vias: readonly GridPoint[],
  to: GridPoint,
): MeshPoint[] | null {
  const points: MeshPoint[] = [];
  for (const target of [...vias, to]) {
    const point = reachPoint(mesh, points.at(-1) ?? from, target);
    if (point === null) {
      return null;
    }
    points.push(point);
  }
  return points.slice(0, -1);
}
