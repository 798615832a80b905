import {
  getClosestPoint,
  getGridDistance,
  getUnitsPerMeter,
  type GridPoint,
  interpolatePoint,
} from '../../format/mesh/grid';
import type { WaterMesh } from '../../format/mesh/WaterMesh';
import { SHELTER_DISTANCE_M } from '../portal';

/** The surcharge at `SHELTER_DISTANCE_M` from the shore; it makes the more sheltered of two equal ways win. */
const SHELTERED_SURCHARGE = 0.15;
/** The further surcharge starts at this fraction of that distance, and is complete one such distance farther out. */
const EXPOSURE_ONSET = 0.8;
const EXPOSED_SURCHARGE = 7;

/** In a Delaunay mesh, the nearest shore is about as far as the nearest one of the triangle itself. */
function estimateShoreDistanceM(mesh: WaterMesh, triangle: number, point: GridPoint): number {
  let distance = Infinity;
  for (let halfedge = 4 * triangle; halfedge < 4 * triangle + 3; halfedge += 1) {
    if (mesh.startsOnShore(halfedge)) {
      const start = mesh.getStart(halfedge);
      const shore = mesh.isShore(halfedge) ? getClosestPoint(start, mesh.getEnd(halfedge), point) : start;
      distance = Math.min(distance, getGridDistance(shore, point));
    }
  }
  return distance / getUnitsPerMeter(point.y);
}

/** Returns the factor by which a rowing boat's cost of crossing `triangle` from `from` to `to` exceeds its length. */
export function getExposureFactor(mesh: WaterMesh, triangle: number, from: GridPoint, to: GridPoint): number {
  const middleM = estimateShoreDistanceM(mesh, triangle, interpolatePoint(from, to, 0.5));
  const exposure = Math.max(middleM, estimateShoreDistanceM(mesh, triangle, to)) / SHELTER_DISTANCE_M;
  return (
    1 +
    SHELTERED_SURCHARGE * Math.min(1, exposure) +
    EXPOSED_SURCHARGE * Math.min(1, Math.max(0, exposure - EXPOSURE_ONSET))
  );
}
