import {
  getGridDistanceM,
  getProjectionFraction,
  type GridPoint,
  type MeshPoint,
  moveTowards,
  reachPoint,
  type StructureModel,
  type WaterMesh,
} from '@keelway/router/format';

import { hasTextConflict } from '../../tags/textConflict';
import { GridLine } from '../GridLine';
import { findShoreBeyondIslets, type LineFinder } from './islets';
import { castRay, MAX_BRIDGE_ARM_M, type Wall } from './wall';

/** A point this close to a chord is on it. */
const TOLERANCE_M = 25;
/** Lines do not pass a bridge at an exact right angle, so a farther span may be off the chord by this fraction. */
const MAX_SLOPE = 0.5;
/**
 * A chord continues beyond an islet by at most this many times its own length. A short bridge that has much more
 * water beyond the islet only leads to that islet.
 */
const MAX_EXTENSION_FACTOR = 10;

/** The wall of a bridge or cable that is mapped only as points: from shore to shore through all of them. */
export class Chord implements Wall {
  private spanPoints: MeshPoint[];

  constructor(
    private readonly mesh: WaterMesh,
    public line: GridLine,
    readonly structure: StructureModel,
    readonly origin: MeshPoint,
  ) {
    this.spanPoints = [origin];
  }

  /** Takes `structure` as a further span if it belongs to this bridge, and bends the chord through `point`. */
  addSpan(structure: StructureModel, point: MeshPoint): boolean {
    const distanceM = getGridDistanceM(this.origin, point);
    if (distanceM > this.line.lengthM || structure.limits.kind !== this.structure.limits.kind) {
      return false;
    }
    const { gapM } = this.line.findNearest(point);
    if (gapM <= TOLERANCE_M) {
      return true;
    }
    const nearestSpanM = Math.min(...this.spanPoints.map(span => getGridDistanceM(span, point)));
    return (
      gapM <= MAX_SLOPE * nearestSpanM &&
      !hasTextConflict(structure.name, this.structure.name) &&
      this.bendThrough(point)
    );
  }

  /** Continues each end that is on an islet to the shore beyond. Call this after the last `addSpan`. */
  extendAcrossIslets(findOtherLines: LineFinder): void {
    const { points, lengthM } = this.line;
    const [start, end] = [points, points.toReversed()].map(([shore, , inner], index): GridPoint => {
      const span = this.spanPoints[index === 0 ? 0 : this.spanPoints.length - 1];
      const armM = Math.min(MAX_BRIDGE_ARM_M, getGridDistanceM(span, shore) + MAX_EXTENSION_FACTOR * lengthM);
      return findShoreBeyondIslets(this.mesh, span, moveTowards(span, inner, -armM), findOtherLines) ?? shore;
    });
    this.line = GridLine.fromPoints([start, ...this.spanPoints, end]);
  }

  /** Returns false, and changes nothing, unless the bent chord reaches both shores over water. */
  private bendThrough(point: MeshPoint): boolean {
    const [first] = this.line.points;
    const getPosition = (span: MeshPoint): number => getProjectionFraction(first, this.origin, span);
    const spans = [...this.spanPoints, point].sort((one, other) => getPosition(one) - getPosition(other));
    const start = castRay(this.mesh, spans[0], spans[1], -MAX_BRIDGE_ARM_M);
    const end = castRay(this.mesh, spans[spans.length - 1], spans[spans.length - 2], -MAX_BRIDGE_ARM_M);
    const isOverWater = spans.slice(1).every((span, index) => reachPoint(this.mesh, spans[index], span) !== null);
    if (start === null || end === null || !isOverWater) {
      return false;
    }
    this.spanPoints = spans;
    this.line = GridLine.fromPoints([start, ...spans, end]);
    return true;
  }
}
