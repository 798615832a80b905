import { getGridDistanceM, getOrientation, type GridPoint, interpolatePoint } from '../../format/mesh/grid';
import { reachPoints } from '../../format/mesh/trace';
import type { MeshPoint } from '../../format/mesh/WaterMesh';
import { listGreatCirclePoints } from './greatCircle';
import type { StandOff } from './StandOff';

/** Two turns become one if that adds no more than this length, plus this fraction of the three legs involved. */
const MAX_MERGE_DETOUR_M = 40;
const MAX_MERGE_DETOUR_FRACTION = 0.004;
/** Turns that are farther apart stay apart, as the waypoints of a great circle must. */
const MAX_MERGE_LEG_M = 10_000;

/** The way between two waypoints, with both of them. */
interface Course {
  points: MeshPoint[];
  ratio: number;
  exposedM: number;
}

/** Replaces each run of legs by the great circle between its ends, where that is as safe and as sheltered. */
export function dropWaypoints(standOff: StandOff, path: readonly MeshPoint[]): MeshPoint[] {
  function findShortcut(replaced: readonly Course[], index: number): Course | null {
    const [from, to] = [replaced[0].points[0], path[index]];
    const vias = reachPoints(standOff.mesh, from, listGreatCirclePoints(from, to), to);
    if (vias === null || vias.some(via => standOff.assessWaypoint(via).ratio < 1)) {
      return null;
    }
    const points = [from, ...vias, to];
    const ratio = standOff.getLeastRatio(points);
    if (ratio <= 0 || replaced.every(course => course.ratio > ratio)) {
      return null;
    }
    const exposedM = standOff.getExposedM(points);
    return exposedM <= replaced.reduce((sumM, course) => sumM + course.exposedM, 0)
      ? { points, ratio, exposedM }
      : null;
  }

  const courses: Course[] = [];
  for (let index = 1; index < path.length; index += 1) {
    const points = path.slice(index - 1, index + 1);
    const leg = { points, ratio: standOff.getLeastRatio(points), exposedM: standOff.getExposedM(points) };
    const isCurved = listGreatCirclePoints(points[0], points[1]).length > 0;
    let course: Course | null = (isCurved ? findShortcut([leg], index) : null) ?? leg;
    courses.push(course);
    while (course !== null && courses.length > 1) {
      course = findShortcut(courses.slice(-2), index);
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

/** Replaces successive turns to the same side, as around a headland, by one turn. */
export function mergeTurns(standOff: StandOff, path: readonly MeshPoint[]): MeshPoint[] {
  const merged = [...path];
  for (let index = 0; index + 3 < merged.length;) {
    const turns = merged.slice(index, index + 4);
    const [from, first, second, to] = turns;
    const corner = findMergedCorner(from, first, second, to);
    const [point] = (corner && reachPoints(standOff.mesh, from, [corner], to)) ?? [];
    const isSafe =
      point !== undefined &&
      standOff.assessWaypoint(point).ratio === 1 &&
      standOff.getLeastRatio([from, point, to]) >= standOff.getLeastRatio(turns) &&
      standOff.getExposedM([from, point, to]) <= standOff.getExposedM(turns);
    if (isSafe) {
      merged.splice(index + 1, 2, point);
    } else {
      index += 1;
    }
  }
  return merged;
}
