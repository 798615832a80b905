import { getBearingDeg, getDestinationPoint, getDistanceM } from '@keelway/domain/geo';

import {
  getClosestPoint,
  getGridDistanceM,
  type GridPoint,
  projectToGrid,
  unprojectFromGrid,
} from '../../format/mesh/grid';

/** A leg keeps one course while the great circle bulges less than this fraction of its length, about 2 degrees. */
const MAX_BULGE_FRACTION = 0.005;
/** No shorter leg bulges that much, up to 80 degrees of latitude. */
const MIN_CURVED_LENGTH_M = 40_000;

/** Returns the waypoints between `from` and `to` whose rhumb lines follow the great circle; none for a short leg. */
export function listGreatCirclePoints(from: GridPoint, to: GridPoint): GridPoint[] {
  if (getGridDistanceM(from, to) < MIN_CURVED_LENGTH_M) {
    return [];
  }
  const [start, end] = [from, to].map(unprojectFromGrid);
  const lengthM = getDistanceM(start, end);
  const middle = projectToGrid(getDestinationPoint(start, getBearingDeg(start, end), lengthM / 2));
  return getGridDistanceM(middle, getClosestPoint(from, to, middle)) <= MAX_BULGE_FRACTION * lengthM
    ? []
    : [...listGreatCirclePoints(from, middle), middle, ...listGreatCirclePoints(middle, to)];
}
