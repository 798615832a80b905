import { getOrientation, type GridPoint, interpolatePoint } from '../../format/mesh/grid';
import { insetPoint } from '../../format/mesh/locate';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import { type Corridor, getPortal, SHELTER_DISTANCE_M } from '../portal';

/** Leaves room for the later stages to move a rowing boat's waypoints. */
const MAX_SHELTERED_OFFSET_M = 0.8 * SHELTER_DISTANCE_M;

/** The part of a portal that the path may cross, and the triangle before it. */
export interface Gate {
  right: GridPoint;
  left: GridPoint;
  triangle: number;
}

/** Returns the part of the portal that keeps the stand-off. */
export function getGate(mesh: WaterMesh, halfedge: number, ends: readonly GridPoint[]): Gate {
  const { right, left, minFraction, maxFraction } = getPortal(mesh, halfedge, ends);
  return {
    right: interpolatePoint(right, left, minFraction),
    left: interpolatePoint(right, left, maxFraction),
    triangle: halfedge >> 2,
  };
}

/** Narrows each gate that the search crossed near a shore to the sheltered water along that shore. */
export function listShelteredGates(
  mesh: WaterMesh,
  { halfedges, fractions }: Corridor,
  ends: readonly GridPoint[],
): Gate[] {
  return halfedges.map((halfedge, index) => {
    const { right, left, lengthM, isRightOnShore, isLeftOnShore } = getPortal(mesh, halfedge);
    const gate = getGate(mesh, halfedge, ends);
    const shelteredFraction = MAX_SHELTERED_OFFSET_M / lengthM;
    if (shelteredFraction < 0.5 && isRightOnShore && fractions[index] <= shelteredFraction) {
      gate.left = interpolatePoint(right, left, shelteredFraction);
    } else if (shelteredFraction < 0.5 && isLeftOnShore && 1 - fractions[index] <= shelteredFraction) {
      gate.right = interpolatePoint(left, right, shelteredFraction);
    }
    return gate;
  });
}

/** Returns the shortest polyline from `start` through every gate to `end` (the funnel algorithm). */
export function pullTaut(mesh: WaterMesh, start: MeshPoint, innerGates: readonly Gate[], end: MeshPoint): MeshPoint[] {
  const gates = [...innerGates, { right: end, left: end, triangle: end.triangle }];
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
