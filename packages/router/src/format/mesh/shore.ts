import { getClosestPoint, getGridDistance, getOrientation, getUnitsPerMeter, type GridPoint } from './grid';
import type { MeshPoint, WaterMesh } from './WaterMesh';

export interface ShoreEdge {
  start: GridPoint;
  end: GridPoint;
}

function getSquaredDistance(from: GridPoint, to: GridPoint, point: GridPoint): number {
  const closest = getClosestPoint(from, to, point);
  return (closest.x - point.x) ** 2 + (closest.y - point.y) ** 2;
}

function areSegmentsWithin(from: GridPoint, to: GridPoint, start: GridPoint, end: GridPoint, radius: number): boolean {
  const limit = radius ** 2;
  return (
    (getOrientation(from, to, start) * getOrientation(from, to, end) < 0 &&
      getOrientation(start, end, from) * getOrientation(start, end, to) < 0) ||
    getSquaredDistance(from, to, start) <= limit ||
    getSquaredDistance(from, to, end) <= limit ||
    getSquaredDistance(start, end, from) <= limit ||
    getSquaredDistance(start, end, to) <= limit
  );
}

/** Returns the shore edges within `radiusM` of the segment from `from` to `to`, which must stay on the water. */
export function listShoreEdges(mesh: WaterMesh, from: MeshPoint, to: GridPoint, radiusM: number): ShoreEdge[] {
  const radius = radiusM * Math.max(getUnitsPerMeter(from.y), getUnitsPerMeter(to.y));
  const edges: ShoreEdge[] = [];
  // Iterating over a set also visits the elements that are added meanwhile.
  const triangles = new Set([from.triangle]);
  for (const triangle of triangles) {
    for (let halfedge = 4 * triangle; halfedge < 4 * triangle + 3; halfedge += 1) {
      const neighbor = mesh.isShore(halfedge) ? null : mesh.getTwin(halfedge) >> 2;
      if (neighbor !== null && triangles.has(neighbor)) {
        continue;
      }
      const start = mesh.getStart(halfedge);
      const end = mesh.getEnd(halfedge);
      if (areSegmentsWithin(from, to, start, end, radius)) {
        if (neighbor === null) {
          edges.push({ start, end });
        } else {
          triangles.add(neighbor);
        }
      }
    }
  }
  return edges;
}

/** Returns the point of `edges` that is nearest to `point`, or null if `edges` is empty. */
export function findNearestShore(edges: readonly ShoreEdge[], point: GridPoint): GridPoint | null {
  let nearest = null;
  let nearestDistance = Infinity;
  for (const { start, end } of edges) {
    const closest = getClosestPoint(start, end, point);
    const distance = getGridDistance(closest, point);
    if (distance < nearestDistance) {
      nearest = closest;
      nearestDistance = distance;
    }
  }
  return nearest;
}
