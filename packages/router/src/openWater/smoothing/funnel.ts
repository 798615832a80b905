import { getOrientation, type GridPoint, interpolatePoint } from '../../format/mesh/grid';
import { insetPoint } from '../../format/mesh/locate';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import { getPortal } from '../portal';

/** The part of a portal that the path may cross, and the triangle before it. */
interface Gate {
  right: GridPoint;
  left: GridPoint;
  triangle: number;
}

/** Returns the part of the portal that keeps the stand-off. */
function getGate(mesh: WaterMesh, halfedge: number, ends: readonly GridPoint[]): Gate {
  const { right, left, minFraction, maxFraction } = getPortal(mesh, halfedge, ends);
  return {
    right: interpolatePoint(right, left, minFraction),
    left: interpolatePoint(right, left, maxFraction),
    triangle: halfedge >> 2,
  };
}

/** Returns the shortest polyline from `start` through the gate of each of `halfedges` to `end` (the funnel algorithm). */
export function pullTaut(mesh: WaterMesh, start: MeshPoint, halfedges: readonly number[], end: MeshPoint): MeshPoint[] {
  const gates = [
    ...halfedges.map(halfedge => getGate(mesh, halfedge, [start, end])),
    { right: end, left: end, triangle: end.triangle },
  ];
  const path = [start];
  let apex: GridPoint = start;
  let [rightIndex, leftIndex] = [0, 0];
  for (let index = 1; index < gates.length; index += 1) {
    const { right, left } = gates[index];
    const funnelRight = gates[rightIndex].right;
    const funnelLeft = gates[leftIndex].left;
    const turnsLeft = getOrientation(apex, funnelLeft, right) > 0 && getOrientation(apex, funnelRight, right) >= 0;
    const turnsRight = getOrientation(apex, funnelRight, left) < 0 && getOrientation(apex, funnelLeft, left) <= 0;
    if (turnsLeft || turnsRight) {
      const apexIndex = turnsLeft ? leftIndex : rightIndex;
      apex = turnsLeft ? funnelLeft : funnelRight;
      path.push(insetPoint(mesh, gates[apexIndex].triangle, apex));
      index = rightIndex = leftIndex = apexIndex + 1;
    } else {
      rightIndex = getOrientation(apex, funnelRight, right) >= 0 ? index : rightIndex;
      leftIndex = getOrientation(apex, funnelLeft, left) <= 0 ? index : leftIndex;
    }
  }
  return [...path, end];
}
