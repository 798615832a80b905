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
import type { Wall } from './wall';
import { SPAN_RADIUS_M, type WallPlanner, type WallSpan } from './WallPlanner';

/** A crossing reaches this far to either side of its wall, and less where the shore is in the way. */
const CROSSING_ARMS_M = [40, 10];
/** A bridge or cable without a mapped span may be crossed anywhere, so it gets a crossing at this interval. */
const CROSSING_SPACING_M = 500;

function hasKnownHeight({ limits }: StructureModel): boolean {
  return limits.spans.some(span => span.clearanceM !== null);
}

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

  /** Returns the spans of `wall`, and those of a parallel wall of the same bridge, such as a second carriageway. */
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
    const crossedWalls = this.walls
      .findNear(line.points)
      .flatMap(other =>
        line
          .listCrossingOffsetsM(other.line)
          .map(crossingM => ({ structure: other.structure, line: other.line, crossingM })),
      );
    if (crossedWalls.some(({ structure }) => structure === null)) {
      return;
    }
    const edgeIndex = this.addEdge(line);
    const passedKinds = new Set<string>();
    if (span !== undefined) {
      this.addExtent(span.structure, edgeIndex, line.lengthM / 2);
      passedKinds.add(span.structure.limits.kind);
    }
    for (const { structure, line: wallLine, crossingM } of crossedWalls) {
      // A span describes its own chord, and the road lines above it, which have no height of their own.
      const isChordOfSpan = span !== undefined && wallLine === wall.line;
      if (
        structure !== null &&
        !isChordOfSpan &&
        (hasKnownHeight(structure) || !passedKinds.has(structure.limits.kind))
      ) {
        this.addExtent(structure, edgeIndex, crossingM);
        passedKinds.add(structure.limits.kind);
      }
    }
  }

  private findCrossingLine(center: GridPoint, heading: GridPoint): GridLine | null {
    const origin = locatePoint(this.mesh, center);
    for (const armM of CROSSING_ARMS_M) {
      const [start, end] = [-armM, armM].map(
        distanceM => origin && reachPoint(this.mesh, origin, moveTowards(center, heading, distanceM)),
      );
      if (start !== null && end !== null) {
        return GridLine.fromPoints([start, end]);
      }
    }
    return null;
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
