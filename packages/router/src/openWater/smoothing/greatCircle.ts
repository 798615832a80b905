import { getBearingDeg, getDestinationPoint, getDistanceM } from '@keelway/domain/geo';

import {
  getClosestPoint,
  getGridDistanceM,
  interpolatePoint,
  projectToGrid,
  unprojectFromGrid,
} from '../../format/mesh/grid';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import { reachPoints } from './keepOffShore';
import type { StandOff } from './StandOff';

/** A leg keeps one course while the great circle bulges less than this fraction of its length, about 2 degrees. */
const MAX_BULGE_FRACTION = 0.005;

/** Returns the waypoints between `from` and `to` that bring the leg as near to its great circle as the land allows. */
export function listGreatCirclePoints(standOff: StandOff, from: MeshPoint, to: MeshPoint): MeshPoint[] {
  const [start, end] = [from, to].map(unprojectFromGrid);
  const lengthM = getDistanceM(start, end);
  const arcMiddle = projectToGrid(getDestinationPoint(start, getBearingDeg(start, end), lengthM / 2));
  if (
    getGridDistanceM(arcMiddle, getClosestPoint(from, to, arcMiddle)) <= MAX_BULGE_FRACTION * lengthM ||
    lengthM < 1
  ) {
    return [];
  }
  const [arcPoint] = reachPoints(standOff, from, [arcMiddle], to) ?? [];
  const isArcClear =
    arcPoint !== undefined &&
    standOff.assessWaypoint(arcPoint).ratio === 1 &&
    standOff.getLeastRatio([from, arcPoint, to]) >= standOff.getLeastRatio([from, to]);
  const [middle] = isArcClear ? [arcPoint] : (reachPoints(standOff, from, [interpolatePoint(from, to, 0.5)], to) ?? []);
  if (middle === undefined) {
    return [];
  }
  const points = [
    ...listGreatCirclePoints(standOff, from, middle),
    middle,
    ...listGreatCirclePoints(standOff, middle, to),
  ];
  return isArcClear || points.length > 1 ? points : [];
}
