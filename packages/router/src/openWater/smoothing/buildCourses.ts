import { getGridDistanceM, interpolatePoint, unprojectFromGrid } from '../../format/mesh/grid';
import { traceSegment } from '../../format/mesh/trace';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import type { OpenWaterStep } from '../../search/steps';
import type { Corridor } from '../portal';
import { keepOffShore } from './keepOffShore';
import { dropWaypoints, mergeTurns } from './reduceWaypoints';
import { StandOff } from './StandOff';
import { tightenPath } from './tighten';

/** Over this distance, a rhumb line, a great circle and a straight line in degrees agree to within a metre. */
const MAX_POINT_SPACING_M = 3000;

function createStep(mesh: WaterMesh, from: MeshPoint, to: MeshPoint, isRowing: boolean): OpenWaterStep {
  const gapCount = Math.max(1, Math.ceil(getGridDistanceM(from, to) / MAX_POINT_SPACING_M));
  const triangles = [...traceSegment(mesh, from, to).halfedges.map(halfedge => halfedge >> 2), to.triangle];
  return {
    kind: 'openWater',
    points: Array.from({ length: gapCount + 1 }, (_, index) =>
      unprojectFromGrid(interpolatePoint(from, to, index / gapCount)),
    ),
    isTidal: triangles.some(triangle => mesh.isTidal(triangle)),
    isAccessDenied: triangles.some(triangle => mesh.deniesAccess(triangle, isRowing)),
  };
}

/** Turns a corridor into the courses that a skipper would steer; returns at least one. */
export function buildCourses(
  mesh: WaterMesh,
  start: MeshPoint,
  corridor: Corridor,
  end: MeshPoint,
  isRowing: boolean,
): OpenWaterStep[] {
  const standOff = new StandOff(mesh, start, end, isRowing);
  // The shortest way through a corridor would take a rowing boat out of shelter.
  const roughPath = isRowing ? [start, ...corridor.points, end] : tightenPath(mesh, start, corridor.halfedges, end);
  const safePath = keepOffShore(standOff, dropWaypoints(standOff, roughPath));
  const path = mergeTurns(standOff, dropWaypoints(standOff, safePath));
  return path.slice(1).map((point, index) => createStep(mesh, path[index], point, isRowing));
}
