import {
  getClosestPoint,
  getGridDistanceM,
  getOrientation,
  type GridPoint,
  interpolatePoint,
} from '../../format/mesh/grid';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import { reachPoints } from './keepOffShore';
import type { StandOff } from './StandOff';

/** Two turns become one if that adds no more than this length, plus this fraction of the three legs involved. */
const MAX_MERGE_DETOUR_M = 40;
const MAX_MERGE_DETOUR_FRACTION = 0.004;

function getDeviationM(from: GridPoint, to: GridPoint, point: GridPoint): number {
  return getGridDistanceM(point, getClosestPoint(from, to, point));
}

/** Drops each waypoint without which the path is as far from the shore, and within `maxDeviationM` of itself. */
export function dropWaypoints(standOff: StandOff, path: readonly MeshPoint[], maxDeviationM: number): MeshPoint[] {
  const keptIndexes = [0];

  function canSkip(fromIndex: number, viaIndex: number, toIndex: number): boolean {
    const [from, via, to] = [path[fromIndex], path[viaIndex], path[toIndex]];
    if (path.slice(fromIndex + 1, toIndex).some(point => getDeviationM(from, to, point) > maxDeviationM)) {
      return false;
    }
    const ratio = standOff.getLeastRatio([from, to]);
    return ratio === 1 || (ratio > 0 && ratio >= standOff.getLeastRatio([from, via, to]));
  }

  for (let index = 1; index < path.length; index += 1) {
    while (
      keptIndexes.length > 1 &&
      canSkip(keptIndexes[keptIndexes.length - 2], keptIndexes[keptIndexes.length - 1], index)
    ) {
      keptIndexes.pop();
    }
    keptIndexes.push(index);
  }
  return keptIndexes.map(index => path[index]);
}

/** Returns where the leg into `first` and the leg out of `second` meet, if that is a short detour. */
function findMergedCorner(from: GridPoint, first: GridPoint, second: GridPoint, to: GridPoint): GridPoint | null {
  const fromSide = getOrientation(second, to, from);
  const fraction = fromSide / (fromSide - getOrientation(second, to, first));
  const turnsTwiceAlike = getOrientation(from, first, second) * getOrientation(first, second, to) > 0;
  if (!turnsTwiceAlike || !(fraction > 1 && fraction < Infinity)) {
    return null;
  }
  const corner = interpolatePoint(from, first, fraction);
  const middleM = getGridDistanceM(first, second);
  const detourM = getGridDistanceM(first, corner) + getGridDistanceM(corner, second) - middleM;
  const lengthM = getGridDistanceM(from, first) + middleM + getGridDistanceM(second, to);
  return detourM <= MAX_MERGE_DETOUR_M + MAX_MERGE_DETOUR_FRACTION * lengthM ? corner : null;
}

/** Replaces successive turns to the same side, as around a headland, by one turn at most `maxDeviationM` out. */
export function mergeTurns(standOff: StandOff, path: readonly MeshPoint[], maxDeviationM: number): MeshPoint[] {
  const merged = [...path];
  for (let index = 0; index + 3 < merged.length;) {
    const turns = merged.slice(index, index + 4);
    const [from, first, second, to] = turns;
    const corner = findMergedCorner(from, first, second, to);
    const isNear = corner !== null && getDeviationM(first, second, corner) <= maxDeviationM;
    const [point] = (isNear ? reachPoints(standOff, from, [corner], to) : null) ?? [];
    const isSafe =
      point !== undefined &&
      standOff.assessWaypoint(point).ratio === 1 &&
      standOff.getLeastRatio([from, point, to]) >= standOff.getLeastRatio(turns);
    if (isSafe) {
      merged.splice(index + 1, 2, point);
    } else {
      index += 1;
    }
  }
  return merged;
}
