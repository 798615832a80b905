import {
  getClosestPoint,
  getGridDistanceM,
  getOrientation,
  type GridPoint,
  interpolatePoint,
} from '../../format/mesh/grid';
import { reachPoints } from '../../format/mesh/trace';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import { listGreatCirclePoints } from './greatCircle';
import type { StandOff } from './StandOff';

/** Two turns become one if that adds no more than this length, plus this fraction of the three legs involved. */
const MAX_MERGE_DETOUR_M = 40;
const MAX_MERGE_DETOUR_FRACTION = 0.004;
/** Turns that are farther apart stay apart, as the waypoints of a great circle must. */
const MAX_MERGE_LEG_M = 10_000;

function getDeviationM(from: GridPoint, to: GridPoint, point: GridPoint): number {
  return getGridDistanceM(point, getClosestPoint(from, to, point));
}

/** The way from an earlier waypoint to the one at `index`, with both ends. */
interface Course {
  index: number;
  points: MeshPoint[];
  ratio: number;
}

/**
 * Replaces each run of legs by the great circle between its ends, where that is as far from the shore as the run
 * and within `maxDeviationM` of its waypoints.
 */
export function dropWaypoints(standOff: StandOff, path: readonly MeshPoint[], maxDeviationM: number): MeshPoint[] {
  function findShortcut(fromIndex: number, index: number, minRatio: number): Course | null {
    const [from, to] = [path[fromIndex], path[index]];
    const isNear = path.slice(fromIndex + 1, index).every(point => getDeviationM(from, to, point) <= maxDeviationM);
    const vias = isNear ? reachPoints(standOff.mesh, from, listGreatCirclePoints(from, to), to) : null;
    if (vias === null || vias.some(via => standOff.assessWaypoint(via).ratio < 1)) {
      return null;
    }
    const points = [from, ...vias, to];
    const ratio = standOff.getLeastRatio(points);
    return ratio > 0 && ratio >= minRatio ? { index, points, ratio } : null;
  }

  const courses: Course[] = [{ index: 0, points: [], ratio: 1 }];
  for (let index = 1; index < path.length; index += 1) {
    const points = path.slice(index - 1, index + 1);
    const ratio = standOff.getLeastRatio(points);
    let course: Course | null = findShortcut(index - 1, index, ratio) ?? { index, points, ratio };
    courses.push(course);
    while (course !== null && courses.length > 2) {
      const [origin, previous, latest] = courses.slice(-3);
      course = findShortcut(origin.index, index, Math.min(previous.ratio, latest.ratio));
      if (course !== null) {
        courses.splice(-2, 2, course);
      }
    }
  }
  return [path[0], ...courses.flatMap(({ points }) => points.slice(1))];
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
  const isShort = middleM <= MAX_MERGE_LEG_M && detourM <= MAX_MERGE_DETOUR_M + MAX_MERGE_DETOUR_FRACTION * lengthM;
  return isShort ? corner : null;
}

/** Replaces successive turns to the same side, as around a headland, by one turn at most `maxDeviationM` out. */
export function mergeTurns(standOff: StandOff, path: readonly MeshPoint[], maxDeviationM: number): MeshPoint[] {
  const merged = [...path];
  for (let index = 0; index + 3 < merged.length;) {
    const turns = merged.slice(index, index + 4);
    const [from, first, second, to] = turns;
    const corner = findMergedCorner(from, first, second, to);
    const isNear = corner !== null && getDeviationM(first, second, corner) <= maxDeviationM;
    const [point] = (isNear ? reachPoints(standOff.mesh, from, [corner], to) : null) ?? [];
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
