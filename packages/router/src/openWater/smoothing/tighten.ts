import { getGridDistanceM, type GridPoint, interpolatePoint } from '../../format/mesh/grid';
import { reachPoint, traceSegment } from '../../format/mesh/trace';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import { getPortal } from '../portal';
import { getGate, pullTaut } from './funnel';

const MAX_ROUND_COUNT = 6;
const MIN_GAIN_M = 1;
const LOOKAHEAD_COUNT = 6;
/** A corner is cut towards these fractions of the following leg, or else only this close to the corner. */
const CUT_FRACTIONS = [0.5, 0.15];
const MIN_CUT_M = 50;

function measurePathM(path: readonly MeshPoint[]): number {
  return path.slice(1).reduce((lengthM, point, index) => lengthM + getGridDistanceM(path[index], point), 0);
}

/** Finds shorter corridors by line of sight. The search's samples are too coarse to tell nearly equal ways apart. */
class Shortcuts {
  private readonly searchedHalfedges: Set<number>;

  constructor(
    private readonly mesh: WaterMesh,
    halfedges: readonly number[],
  ) {
    this.searchedHalfedges = new Set(halfedges);
  }

  /** Returns the corridor of `path` with waypoints skipped and corners cut, or null if a leg cannot be traced. */
  findCorridor(path: readonly MeshPoint[]): number[] | null {
    const halfedges: number[] = [];
    const points = this.shortenPath(path);
    for (let index = 1; index < points.length; index += 1) {
      const trace = traceSegment(this.mesh, points[index - 1], points[index]);
      if (trace.isBlocked || trace.end.triangle !== points[index].triangle) {
        return null;
      }
      for (const halfedge of trace.halfedges) {
        if (halfedges.at(-1) === this.mesh.getTwin(halfedge)) {
          halfedges.pop();
        } else {
          halfedges.push(halfedge);
        }
      }
    }
    return halfedges;
  }

  private shortenPath(path: readonly MeshPoint[]): MeshPoint[] {
    const points = [path[0]];
    const lastIndex = path.length - 1;
    for (let index = 1; index <= lastIndex; index += 1) {
      const from = points[points.length - 1];
      let farIndex = Math.min(lastIndex, index + LOOKAHEAD_COUNT);
      while (farIndex > index && this.reachSafely(from, path[farIndex]) === null) {
        farIndex -= 1;
      }
      index = farIndex;
      points.push(...(index === lastIndex ? [path[index]] : this.cutCorner(from, path[index], path[index + 1])));
    }
    return points;
  }

  /** Returns the points that replace `corner`. This moves the path past a corner of the mesh that is no obstacle. */
  private cutCorner(from: MeshPoint, corner: MeshPoint, to: MeshPoint): MeshPoint[] {
    for (const fraction of CUT_FRACTIONS) {
      const point = this.reachSafely(from, interpolatePoint(corner, to, fraction));
      if (point !== null) {
        return [point];
      }
    }
    const [before, after] = [from, to].map(end =>
      interpolatePoint(corner, end, Math.min(0.5, MIN_CUT_M / getGridDistanceM(corner, end))),
    );
    const first = reachPoint(this.mesh, from, before);
    const second = first && this.reachSafely(first, after);
    return first && second ? [first, second] : [corner];
  }

  /** Like `reachPoint`, but takes no narrow gap that the search has avoided. */
  private reachSafely(from: MeshPoint, to: GridPoint): MeshPoint | null {
    const { halfedges, end, isBlocked } = traceSegment(this.mesh, from, to);
    const isSafe = (halfedge: number): boolean =>
      this.searchedHalfedges.has(halfedge) || !getPortal(this.mesh, halfedge).isNarrow;
    return !isBlocked && halfedges.every(isSafe) ? end : null;
  }
}

/** Returns the shortest path through the corridor of `halfedges`, or through a shorter one nearby. */
export function tightenPath(
  mesh: WaterMesh,
  start: MeshPoint,
  halfedges: readonly number[],
  end: MeshPoint,
): MeshPoint[] {
  const pullCorridor = (corridor: readonly number[]): MeshPoint[] =>
    pullTaut(
      mesh,
      start,
      corridor.map(halfedge => getGate(mesh, halfedge, [start, end])),
      end,
    );
  const shortcuts = new Shortcuts(mesh, halfedges);
  let path = pullCorridor(halfedges);
  for (let round = 0; round < MAX_ROUND_COUNT && path.length > 2; round += 1) {
    const corridor = shortcuts.findCorridor(path);
    const shorterPath = corridor === null ? path : pullCorridor(corridor);
    if (measurePathM(shorterPath) > measurePathM(path) - MIN_GAIN_M) {
      break;
    }
    path = shorterPath;
  }
  return path;
}
