import { getCumulativeDistancesM } from '@keelway/domain/geo';

import { getGridDistanceM, type GridPoint, interpolatePoint, unprojectFromGrid } from '../../format/mesh/grid';
import { type Trace, traceSegment } from '../../format/mesh/trace';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import { getPortal } from '../portal';
import { pullTaut } from './funnel';
import { listGreatCirclePoints } from './greatCircle';

const MAX_ROUND_COUNT = 6;
const MIN_GAIN_M = 1;
const MAX_HIDDEN_COUNT = 5;
/** A corner is cut towards these fractions of the following leg, or else only this close to the corner. */
const CUT_FRACTIONS = [0.5, 0.15];
const MIN_CUT_M = 50;

function measurePathM(path: readonly MeshPoint[]): number {
  return getCumulativeDistancesM(path.map(unprojectFromGrid))[path.length - 1];
}

/** Finds shorter corridors by line of sight. The search's samples are too coarse to tell nearly equal ways apart. */
class Shortcuts {
  private readonly searchedHalfedges: Set<number>;
  private corridor: number[] = [];
  private position: MeshPoint;

  constructor(
    private readonly mesh: WaterMesh,
    private readonly start: MeshPoint,
    halfedges: readonly number[],
  ) {
    this.searchedHalfedges = new Set(halfedges);
    this.position = start;
  }

  /** Returns the corridor of `path` with waypoints skipped and corners cut, or null if a leg cannot be traced. */
  findCorridor(path: readonly MeshPoint[]): number[] | null {
    const lastIndex = path.length - 1;
    this.corridor = [];
    this.position = this.start;
    for (let index = 1; index <= lastIndex; index += 1) {
      index = this.findFarthestVisible(path, index);
      const [corner, next] = [path[index], path.at(index + 1)];
      const ways = [
        ...(next === undefined ? [] : this.listCornerCuts(corner, next)),
        this.listArcPoints(corner),
        [corner],
      ];
      if (!ways.some(way => this.advance(way))) {
        return null;
      }
    }
    return this.position.triangle === path[lastIndex].triangle ? this.corridor : null;
  }

  private listArcPoints(to: GridPoint): GridPoint[] {
    return [...listGreatCirclePoints(this.position, to), to];
  }

  /** Looks on from `firstIndex` until `MAX_HIDDEN_COUNT` waypoints in a row are hidden. */
  private findFarthestVisible(path: readonly MeshPoint[], firstIndex: number): number {
    let visibleIndex = firstIndex;
    for (let index = firstIndex + 1; index < path.length && index <= visibleIndex + MAX_HIDDEN_COUNT; index += 1) {
      visibleIndex = this.traceWay(this.listArcPoints(path[index])) === null ? visibleIndex : index;
    }
    return visibleIndex;
  }

  /** Cutting a corner moves the path past a vertex of the mesh that is no obstacle. */
  private listCornerCuts(corner: MeshPoint, next: MeshPoint): GridPoint[][] {
    const shortCut = [this.position, next].map(end =>
      interpolatePoint(corner, end, Math.min(0.5, MIN_CUT_M / getGridDistanceM(corner, end))),
    );
    return [...CUT_FRACTIONS.map(fraction => this.listArcPoints(interpolatePoint(corner, next, fraction))), shortCut];
  }

  /** Returns null if the way from the position meets the shore, or a narrow gap that the search has avoided. */
  private traceWay(way: readonly GridPoint[]): Trace[] | null {
    const isSafe = (halfedge: number): boolean =>
      this.searchedHalfedges.has(halfedge) || !getPortal(this.mesh, halfedge).isNarrow;
    const traces: Trace[] = [];
    for (const point of way) {
      const trace = traceSegment(this.mesh, traces.at(-1)?.end ?? this.position, point);
      if (trace.isBlocked || !trace.halfedges.every(isSafe)) {
        return null;
      }
      traces.push(trace);
    }
    return traces;
  }

  /** Extends the corridor along `way`; returns false if that is impossible. */
  private advance(way: readonly GridPoint[]): boolean {
    const traces = this.traceWay(way);
    for (const { halfedges, end } of traces ?? []) {
      for (const halfedge of halfedges) {
        if (this.corridor.at(-1) === this.mesh.getTwin(halfedge)) {
          this.corridor.pop();
        } else {
          this.corridor.push(halfedge);
        }
      }
      this.position = end;
    }
    return traces !== null;
  }
}

/** Returns the shortest path through the corridor of `halfedges`, or through a shorter one nearby. */
export function tightenPath(
  mesh: WaterMesh,
  start: MeshPoint,
  halfedges: readonly number[],
  end: MeshPoint,
): MeshPoint[] {
  const shortcuts = new Shortcuts(mesh, start, halfedges);
  let path = pullTaut(mesh, start, halfedges, end);
  for (let round = 0; round < MAX_ROUND_COUNT && path.length > 2; round += 1) {
    const corridor = shortcuts.findCorridor(path);
    const shorterPath = corridor === null ? path : pullTaut(mesh, start, corridor, end);
    if (measurePathM(shorterPath) > measurePathM(path) - MIN_GAIN_M) {
      break;
    }
    path = shorterPath;
  }
  return path;
}
