import {
  type GridPoint,
  locatePoint,
  type MeshPoint,
  type StructureModel,
  type WaterMesh,
  type WaterwayModel,
} from '@keelway/router/format';

import type { Barrier } from '../../buildWaterways';
import { convertToLatLng, listPaths } from '../../geometry/positions';
import type { Overhead } from '../../structures/overheads';
import { BoxIndex } from '../BoxIndex';
import { GridLine } from '../GridLine';
import { projectLine } from '../shapes';
import { listSites, listWaterEdges, type Site, type WaterEdge } from '../waterEdges';
import { Chord } from './Chord';
import { findChord, findShortestChord, hasOpenEnd, listWallLines, MAX_BRIDGE_ARM_M, type Wall } from './wall';

const MAX_LOCK_CHORD_M = 500;
const MAX_DAM_ARM_M = 1000;
/** A point this close to a mapped bridge line is a span of that bridge. */
export const SPAN_RADIUS_M = 50;

/** A bridge or cable point, and the wall that it is a span of. */
export interface WallSpan {
  wall: Wall;
  structure: StructureModel;
  point: GridPoint;
  /** Whether a line of the network passes through the span. */
  isOnLine: boolean;
}

function listLines(geometry: Barrier['geometry']): GridLine[] {
  return listPaths(geometry).map(path => new GridLine(path.map(convertToLatLng)));
}

/** Finds the walls that keep open-water routes from bypassing dams, locks, bridges and cables. */
export class WallPlanner {
  readonly walls: Wall[] = [];
  readonly spans: WallSpan[] = [];
  /** The structures and dams in water that is too wide to close. */
  readonly openSites: Site[] = [];
  readonly openDams: GridLine[] = [];
  readonly edges: BoxIndex<WaterEdge>;
  private readonly overheadWalls: BoxIndex<Wall>;
  private readonly barrierLines: BoxIndex<GridLine>;
  private readonly chords: Chord[] = [];

  constructor(
    private readonly mesh: WaterMesh,
    graph: WaterwayModel,
    barriers: readonly Barrier[],
    overheads: readonly Overhead[],
  ) {
    const edges = listWaterEdges(mesh, graph, 0).filter(edge => edge.stretches.length > 0);
    this.edges = new BoxIndex(edges, edge => edge.line.points);
    overheads.forEach(({ geometry, structure }) => this.addMappedLines(geometry, structure));
    this.overheadWalls = new BoxIndex([...this.walls], wall => wall.line.points);
    barriers.forEach(barrier => this.addBarrier(barrier));
    listSites(graph, edges).forEach(site => this.addSite(site));
    for (const { geometry, structure } of overheads) {
      if (geometry.type === 'Point' && structure.extents.length === 0) {
        this.addLonePoint(projectLine([geometry.coordinates])[0], structure);
      }
    }
    const damLines = barriers.flatMap(({ geometry, kind }) => (kind === 'dam' ? listLines(geometry) : []));
    this.barrierLines = new BoxIndex([...damLines, ...this.walls.map(wall => wall.line)], line => line.points);
  }

  /** Whether a dam or a wall lies within `radiusM` of `point`. */
  isNearBarrier(point: GridPoint, radiusM: number): boolean {
    return this.barrierLines.findNear([point], radiusM).some(line => line.findNearest(point).gapM <= radiusM);
  }

  private addMappedLines(geometry: Barrier['geometry'], structure: StructureModel | null): GridLine[] {
    const lines = listLines(geometry).flatMap(line => listWallLines(this.mesh, line));
    this.walls.push(...lines.map(line => ({ line, structure })));
    return lines;
  }

  private addBarrier({ geometry, kind }: Barrier): void {
    if (geometry.type !== 'Point') {
      const lines = this.addMappedLines(geometry, null);
      this.openDams.push(...lines.filter(line => kind === 'dam' && hasOpenEnd(this.mesh, line)));
      return;
    }
    const origin = kind === 'dam' ? locatePoint(this.mesh, projectLine([geometry.coordinates])[0]) : null;
    const line = origin && findShortestChord(this.mesh, origin, MAX_DAM_ARM_M);
    if (line !== null) {
      this.walls.push({ line, structure: null });
    } else if (origin !== null) {
      this.openDams.push(GridLine.fromPoints([origin]));
    }
  }

  private addSite(site: Site): void {
    const origin = locatePoint(this.mesh, site.point);
    if (origin !== null && !this.closeSite(site, origin)) {
      this.openSites.push(site);
    }
  }

  /** Returns whether the site has a wall afterwards. */
  private closeSite({ structure, edge, offsetM }: Site, origin: MeshPoint): boolean {
    const heading = edge.line.getAbeamPoint(offsetM);
    if (structure.limits.kind === 'lock' || structure.limits.kind === 'tunnel') {
      const line = findChord(this.mesh, origin, heading, MAX_LOCK_CHORD_M);
      const isClosed = line !== null && line.lengthM < MAX_LOCK_CHORD_M;
      if (isClosed) {
        this.walls.push({ line, structure: null });
      }
      return isClosed;
    }
    return this.addSpan(structure, origin, true, () => findChord(this.mesh, origin, heading, MAX_BRIDGE_ARM_M));
  }

  /** A bridge or cable point with no line beneath it spans the narrowest water there. */
  private addLonePoint(point: GridPoint, structure: StructureModel): void {
    const origin = locatePoint(this.mesh, point);
    if (origin !== null) {
      this.addSpan(structure, origin, false, () => findShortestChord(this.mesh, origin, MAX_BRIDGE_ARM_M));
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
      this.chords.find(chord => chord.addSpan(structure, point)) ??
      this.addChord(findLine(), structure, point);
    if (wall !== null) {
      this.spans.push({ wall, structure, point, isOnLine });
    }
    return wall !== null;
  }

  private addChord(line: GridLine | null, structure: StructureModel, origin: MeshPoint): Chord | null {
    const chord = line && new Chord(this.mesh, line, structure, origin);
    if (chord !== null) {
      this.walls.push(chord);
      this.chords.push(chord);
    }
    return chord;
  }

  private findMappedWall({ limits }: StructureModel, point: GridPoint): Wall | undefined {
    return this.overheadWalls
      .findNear([point], SPAN_RADIUS_M)
      .map(wall => ({ wall, gapM: wall.line.findNearest(point).gapM }))
      .filter(({ wall, gapM }) => wall.structure?.limits.kind === limits.kind && gapM <= SPAN_RADIUS_M)
      .sort((first, second) => first.gapM - second.gapM)
      .at(0)?.wall;
  }
}
