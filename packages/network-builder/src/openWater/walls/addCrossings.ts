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

/** Adds to a graph the ways across walls: short edges where no line crosses, and the structures on those that do. */
class CrossingBuilder {
  readonly edges: EdgeModel[];
  readonly extentsByStructure: Map<StructureModel, StructureExtent[]>;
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
    for (const other of this.walls.findNear(line.points)) {
      const { structure } = other;
      // A span describes its own wall.
      if (structure === null || (span !== undefined && other === wall)) {
        continue;
      }
      for (const crossingM of line.listCrossingOffsetsM(other.line)) {
        const passage = { structure, offsetM: crossingM, isSpan: false };
        if (!passages.some(known => isRepeatedPassage(passage, known))) {
          passages.push(passage);
        }
      }
    }
    passages.forEach(passage => this.addExtent(passage.structure, edgeIndex, passage.offsetM));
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
      coordinates: line.points.map(unprojectFromGrid).flatMap(({ lat, lon }) => [lon, lat]),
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
  for (const wall of plan.walls) {
    if (wall.structure === null) {
      continue;
    }
    const hasLine = builder.attachLines(wall, wall.structure);
    const spans = builder.listSpans(wall);
    for (const span of spans.filter(candidate => candidate.wall === wall && !candidate.isOnLine)) {
      builder.addCrossing(wall, wall.line.findNearest(span.point).offsetM, span);
    }
    const crossingCount = hasLine || spans.length > 0 ? 0 : Math.ceil(wall.line.lengthM / CROSSING_SPACING_M) | 1;
    for (let index = 0; index < crossingCount; index += 1) {
      builder.addCrossing(wall, (wall.line.lengthM * (index + 0.5)) / crossingCount);
    }
  }
  const { nodeCount, edges, extentsByStructure } = builder;
  return {
    nodeCount,
    edges,
    structures: [...extentsByStructure].map(([structure, extents]) => ({ ...structure, extents })),
  };
}
