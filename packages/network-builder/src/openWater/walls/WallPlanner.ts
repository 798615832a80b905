import {
  type GridPoint,
  locatePoint,
  type MeshPoint,
  projectToGrid,
  type StructureModel,
  type WaterMesh,
  type WaterwayModel,
} from '@keelway/router/format';

import type { Barrier, WaterwayResult } from '../../buildWaterways';
import { convertToLatLng } from '../../geometry/positions';
import { BoxIndex } from '../BoxIndex';
import { GridLine } from '../GridLine';
import { countDegrees, listSites, listWaterEdges, type Site, type WaterEdge } from '../waterEdges';
import { Chord } from './Chord';
import { ChordIndex } from './ChordIndex';
import { listOverheadWalls } from './overheadWalls';
import { isSpanOfWall } from './sameStructure';
import {
  findChord,
  findShortestChord,
  hasOpenEnd,
  listWallLines,
  MAX_BRIDGE_ARM_M,
  SPAN_RADIUS_M,
  type Wall,
  WALL_HALF_WIDTH_M,
} from './wall';

const MAX_LOCK_CHORD_M = 500;
const MAX_DAM_ARM_M = 1000;
/** A bridge at the end of a line with less than this on open water spans only the mouth of that line. */
const MAX_MOUTH_LENGTH_M = 80;

/** A bridge or cable point, and the wall that it is a span of. */
export interface WallSpan {
  wall: Wall;
  structure: StructureModel;
  point: GridPoint;
  /** Whether a line of the network passes through the span. */
  isOnLine: boolean;
}

/** Whether `edge` comes from the land and barely enters the water. */
function isMouth({ line, stretches }: WaterEdge): boolean {
  const waterLengthM = stretches.reduce((sum, { startM, endM }) => sum + endM - startM, 0);
  return waterLengthM < Math.min(MAX_MOUTH_LENGTH_M, line.lengthM - WALL_HALF_WIDTH_M);
}

/** Finds the walls that keep open-water routes from bypassing dams, locks, bridges and cables. */
export class WallPlanner {
  readonly walls: Wall[];
  readonly spans: WallSpan[] = [];
  /** The structures and dams in water that is too wide to close. */
  readonly openSites: Site[] = [];
  readonly openDams: GridLine[] = [];
  readonly edges: BoxIndex<WaterEdge>;
  private readonly overheadWalls: BoxIndex<Wall>;
  private readonly barrierLines: BoxIndex<GridLine>;
  private readonly chords = new ChordIndex();

  /** `shoreMesh` is `mesh` with its hazards as water, because a bridge continues across a rock or a shoal. */
  constructor(
    private readonly mesh: WaterMesh,
    private readonly shoreMesh: WaterMesh,
    { graph, barriers, overheadPoints, overheadLines }: WaterwayResult,
  ) {
    const edges = listWaterEdges(shoreMesh, graph, 0).filter(edge => edge.stretches.length > 0);
    this.edges = new BoxIndex(edges, edge => edge.line.points);
    this.walls = listOverheadWalls(mesh, overheadLines);
    this.overheadWalls = new BoxIndex([...this.walls], wall => wall.line.points);
    barriers.forEach(barrier => this.addBarrier(barrier));
    this.addSites(graph, edges);
    overheadPoints
      .filter(({ structure }) => structure.extents.length === 0)
      .forEach(({ position, structure }) => this.addUnattachedPoint(projectToGrid(position), structure));
    this.extendChords();
    const damLines = barriers.flatMap(({ geometry, kind }) => (kind === 'lock' ? [] : GridLine.fromGeometry(geometry)));
    this.barrierLines = new BoxIndex([...damLines, ...this.walls.map(wall => wall.line)], line => line.points);
  }

  /** Whether a dam, a culvert or a wall lies within `radiusM` of `point`. */
  isNearBarrier(point: GridPoint, radiusM: number): boolean {
    return this.barrierLines.findNear([point], radiusM).some(line => line.findNearest(point).gapM <= radiusM);
  }

  private addBarrier({ geometry, kind }: Barrier): void {
    if (geometry.type !== 'Point') {
      const lines = listWallLines(this.mesh, geometry);
      this.walls.push(...lines.map(line => ({ line, structure: null })));
      this.openDams.push(...lines.filter(line => kind === 'dam' && hasOpenEnd(this.mesh, line)));
      return;
    }
    const origin = kind === 'dam' ? locatePoint(this.mesh, projectToGrid(convertToLatLng(geometry.coordinates))) : null;
    const line = origin && findShortestChord(this.mesh, origin, MAX_DAM_ARM_M);
    if (line !== null) {
      this.walls.push({ line, structure: null });
    } else if (origin !== null) {
      this.openDams.push(GridLine.fromPoints([origin]));
    }
  }

  private addSites(graph: WaterwayModel, edges: readonly WaterEdge[]): void {
    const degrees = countDegrees(graph);
    for (const site of listSites(graph, edges)) {
      const { fromNode, toNode } = graph.edges[site.edge.edgeIndex];
      const isAtDeadEnd = (node: number, offsetM: number): boolean =>
        degrees[node] === 1 && Math.abs(site.offsetM - offsetM) <= 2 * WALL_HALF_WIDTH_M;
      if (site.structure.limits.kind === 'lock' || site.structure.limits.kind === 'tunnel') {
        this.addLockSite(site);
      } else {
        this.addSpanSite(site, isAtDeadEnd(fromNode, 0) || isAtDeadEnd(toNode, site.edge.line.lengthM));
      }
    }
  }

  private addLockSite(site: Site): void {
    const origin = locatePoint(this.mesh, site.point);
    const line = origin && findChord(this.mesh, origin, site.edge.line.getAbeamPoint(site.offsetM), MAX_LOCK_CHORD_M);
    if (line !== null && line.lengthM < MAX_LOCK_CHORD_M) {
      this.walls.push({ line, structure: null });
    } else if (origin !== null) {
      this.openSites.push(site);
    }
  }

  /** A line that ends at the span does not lead through its wall, so that span needs a crossing of its own. */
  private addSpanSite(site: Site, isAtDeadEnd: boolean): void {
    const { structure, edge, offsetM, point } = site;
    const origin = locatePoint(this.shoreMesh, point);
    if (origin === null) {
      return;
    }
    const findLine = (): GridLine | null =>
      findChord(this.shoreMesh, origin, edge.line.getAbeamPoint(offsetM), MAX_BRIDGE_ARM_M);
    if ((isAtDeadEnd && isMouth(edge)) || !this.addSpan(structure, origin, !isAtDeadEnd, findLine)) {
      this.openSites.push(site);
    }
  }

  /** A bridge or cable point with no line beneath it spans the narrowest water there. */
  private addUnattachedPoint(point: GridPoint, structure: StructureModel): void {
    const origin = locatePoint(this.shoreMesh, point);
    if (origin !== null) {
      this.addSpan(structure, origin, false, () => findShortestChord(this.shoreMesh, origin, MAX_BRIDGE_ARM_M));
    }
  }

  /** Adds the span to the mapped line or the chord of its bridge, or else to a new chord; false if there is none. */
  private addSpan(
    structure: StructureModel,
    point: MeshPoint,
    isOnLine: boolean,
    findLine: () => GridLine | null,
  ): boolean {
    const wall =
      this.findMappedWall(structure, point) ??
      this.chords.findNear(point).find(chord => chord.addSpan(structure, point)) ??
      this.addChord(findLine(), structure, point);
    if (wall !== null) {
      this.spans.push({ wall, structure, point, isOnLine });
    }
    return wall !== null;
  }

  private addChord(line: GridLine | null, structure: StructureModel, origin: MeshPoint): Chord | null {
    const chord = line && new Chord(this.shoreMesh, line, structure, origin);
    if (chord !== null) {
      this.walls.push(chord);
      this.chords.addChord(chord);
    }
    return chord;
  }

  private findMappedWall(structure: StructureModel, point: GridPoint): Wall | undefined {
    return this.overheadWalls
      .findNear([point], SPAN_RADIUS_M)
      .map(wall => ({ wall, gapM: wall.line.findNearest(point).gapM }))
      .filter(({ wall, gapM }) => isSpanOfWall(structure, wall, gapM))
      .sort((first, second) => first.gapM - second.gapM)
      .at(0)?.wall;
  }

  private extendChords(): void {
    const walls = new BoxIndex([...this.walls], wall => wall.line.points);
    for (const chord of this.chords.listChords()) {
      chord.extendAcrossIslets(ring =>
        walls
          .findNear(ring, WALL_HALF_WIDTH_M)
          .filter(wall => wall !== chord && wall.structure?.limits.kind === chord.structure.limits.kind)
          .map(wall => wall.line),
      );
    }
  }
}
