import {
  type EdgeModel,
  getGridDistanceM,
  type GridPoint,
  locatePoint,
  moveTowards,
  reachPoint,
  type StructureExtent,
  type StructureModel,
  UNKNOWN_EDGE_FACTS,
  unprojectFromGrid,
  type WaterMesh,
  type WaterwayModel,
} from '@keelway/router/format';

import { flattenPoints } from '../../geometry/flatCoordinates';
import { hasKnownHeight } from '../../tags/spanTags';
import { BoxIndex } from '../BoxIndex';
import { GridLine } from '../GridLine';
import { isRepeatedPassage, type Passage } from './sameStructure';
import { SPAN_RADIUS_M, type Wall, WALL_HALF_WIDTH_M } from './wall';
import type { WallPlanner, WallSpan } from './WallPlanner';

/** How far a crossing reaches to either side of its wall, in order of preference. The first passes all walls of a span. */
const CROSSING_ARMS_M = [SPAN_RADIUS_M + 10, SPAN_RADIUS_M + 25, 40, 10];
const MIN_END_GAP_M = 3 * WALL_HALF_WIDTH_M;
/** A bridge or cable without a mapped span may be crossed anywhere, so it gets a crossing at this interval. */
const CROSSING_SPACING_M = 500;

/** The count is odd, so that one crossing is in the middle. */
function listRegularOffsetsM({ line }: Wall): number[] {
  const count = Math.ceil(line.lengthM / CROSSING_SPACING_M) | 1;
  return Array.from({ length: count }, (_, index) => (line.lengthM * (index + 0.5)) / count);
}

/** Adds to a graph the ways across walls: short edges where no line crosses, and the structures on those that do. */
class CrossingBuilder {
  readonly edges: EdgeModel[];
  readonly extentsByStructure: Map<StructureModel, StructureExtent[]>;
  /** The walls that an added edge crosses. */
  readonly crossedWalls = new Set<Wall>();
  nodeCount: number;
  private readonly walls: BoxIndex<Wall>;
  private readonly spans: BoxIndex<WallSpan>;

  constructor(
    private readonly mesh: WaterMesh,
    graph: WaterwayModel,
    private readonly plan: WallPlanner,
  ) {
    this.edges = [...graph.edges];
    this.nodeCount = graph.nodeCount;
    this.extentsByStructure = new Map(graph.structures.map(structure => [structure, structure.extents]));
    this.walls = new BoxIndex(plan.walls, wall => wall.line.points);
    this.spans = new BoxIndex(plan.spans, span => [span.point]);
  }

  /** Gives `structure` to each line that crosses `wall` away from a span; returns whether any line crosses. */
  attachLines(wall: Wall, structure: StructureModel): boolean {
    const spans = this.listSpans(wall).filter(span => span.isOnLine);
    const crossings = this.plan.edges
      .findNear(wall.line.points)
      .flatMap(edge => edge.line.listCrossingOffsetsM(wall.line).map(offsetM => ({ ...edge, offsetM })));
    for (const { edgeIndex, line, offsetM } of crossings) {
      const point = line.getPoint(offsetM);
      const isAtSpan = spans.some(
        span => getGridDistanceM(span.point, point) <= SPAN_RADIUS_M + 2 * wall.line.findNearest(span.point).gapM,
      );
      if (!isAtSpan) {
        this.addExtent(structure, edgeIndex, offsetM);
      }
    }
    return crossings.length > 0;
  }

  /** Returns the spans of `wall`, and those of a parallel wall of the same kind, such as a second carriageway. */
  listSpans(wall: Wall): WallSpan[] {
    return this.spans
      .findNear(wall.line.points, wall.line.lengthM)
      .filter(
        span =>
          span.wall === wall ||
          (span.structure.limits.kind === wall.structure?.limits.kind &&
            wall.line.findNearest(span.point).gapM <= SPAN_RADIUS_M),
      );
  }

  /** Adds an edge at a right angle across `wall`, unless land, a dam or a lock is in the way. */
  addCrossing(wall: Wall, offsetM: number, span?: WallSpan): void {
    const line = this.findCrossingLine(wall.line.getPoint(offsetM), wall.line.getAbeamPoint(offsetM));
    if (line === null) {
      return;
    }
    const edgeIndex = this.addEdge(line);
    const passages: Passage[] = span ? [{ structure: span.structure, offsetM: line.lengthM / 2, isSpan: true }] : [];
    this.crossedWalls.add(wall);
    // A span describes its own wall.
    for (const other of this.walls.findNear(line.points).filter(candidate => candidate !== span?.wall)) {
      for (const crossingM of line.listCrossingOffsetsM(other.line)) {
        this.crossedWalls.add(other);
        passages.push(...this.listNewPassages(other, line.getPoint(crossingM), crossingM, passages));
      }
    }
    passages.forEach(passage => this.addExtent(passage.structure, edgeIndex, passage.offsetM));
  }

  /** Returns what an edge passes, besides `known`, where it crosses `wall` at `point`. */
  private listNewPassages(wall: Wall, point: GridPoint, offsetM: number, known: readonly Passage[]): Passage[] {
    if (wall.structure === null) {
      return [];
    }
    const wallPassage = { structure: wall.structure, offsetM, isSpan: false };
    const nearest = this.listSpans(wall)
      .filter(span => span.wall === wall && hasKnownHeight(span.structure.limits))
      .map(span => ({ structure: span.structure, distanceM: getGridDistanceM(span.point, point) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .at(0);
    if (nearest === undefined) {
      return known.some(passage => isRepeatedPassage(wallPassage, passage)) ? [] : [wallPassage];
    }
    // Away from its span, a bridge or cable is taken to be no higher than there, and may be lower.
    const spanPassage = { structure: nearest.structure, offsetM, isSpan: true };
    return nearest.distanceM <= SPAN_RADIUS_M ? [spanPassage] : [spanPassage, wallPassage];
  }

  private findCrossingLine(center: GridPoint, heading: GridPoint): GridLine | null {
    const origin = locatePoint(this.mesh, center);
    for (const armM of CROSSING_ARMS_M) {
      const [start, end] = [-armM, armM].map(
        distanceM => origin && reachPoint(this.mesh, origin, moveTowards(center, heading, distanceM)),
      );
      const line = start && end && GridLine.fromPoints([start, end]);
      if (line !== null && this.isUsable(line)) {
        return line;
      }
    }
    return null;
  }

  /** A crossing must not lead over a dam or lock, nor end inside a wall, where it would get no join. */
  private isUsable(line: GridLine): boolean {
    return !this.walls
      .findNear(line.points, MIN_END_GAP_M)
      .some(
        wall =>
          (wall.structure === null && line.listCrossingOffsetsM(wall.line).length > 0) ||
          line.points.some(end => wall.line.findNearest(end).gapM < MIN_END_GAP_M),
      );
  }

  private addEdge(line: GridLine): number {
    this.edges.push({
      fromNode: this.nodeCount,
      toNode: this.nodeCount + 1,
      coordinates: flattenPoints(line.points.map(unprojectFromGrid)),
      name: null,
      facts: { ...UNKNOWN_EDGE_FACTS, motorboatAccess: 'allowed', canoeAccess: 'allowed', isOpenWater: true },
    });
    this.nodeCount += 2;
    return this.edges.length - 1;
  }

  private addExtent(structure: StructureModel, edgeIndex: number, offsetM: number): void {
    const extents = this.extentsByStructure.get(structure) ?? [];
    const isKnown = extents.some(
      extent => extent.edgeIndex === edgeIndex && Math.abs(extent.startM - offsetM) <= SPAN_RADIUS_M,
    );
    if (!isKnown) {
      this.extentsByStructure.set(structure, [...extents, { edgeIndex, startM: offsetM, endM: offsetM }]);
    }
  }
}

/** Returns `graph` with a way across every bridge and cable wall of `plan`, each through the wall's structure. */
export function addCrossings(mesh: WaterMesh, graph: WaterwayModel, plan: WallPlanner): WaterwayModel {
  const builder = new CrossingBuilder(mesh, graph, plan);
  for (const span of plan.spans.filter(({ isOnLine }) => !isOnLine)) {
    builder.addCrossing(span.wall, span.wall.line.findNearest(span.point).offsetM, span);
  }
  const wallsWithSpanCrossing = new Set(builder.crossedWalls);
  for (const wall of plan.walls) {
    if (wall.structure === null) {
      continue;
    }
    const hasLine = builder.attachLines(wall, wall.structure);
    // A line under a bridge marks its navigation span. One under a cable of unknown height marks nothing.
    const isUnknownCable = [wall.structure, ...builder.listSpans(wall).map(span => span.structure)].every(
      ({ limits }) => limits.kind === 'cable' && !hasKnownHeight(limits),
    );
    if (isUnknownCable || !(hasLine || wallsWithSpanCrossing.has(wall))) {
      listRegularOffsetsM(wall).forEach(offsetM => builder.addCrossing(wall, offsetM));
    }
  }
  const { nodeCount, edges, extentsByStructure } = builder;
  return {
    nodeCount,
    edges,
    structures: [...extentsByStructure].map(([structure, extents]) => ({ ...structure, extents })),
  };
}
