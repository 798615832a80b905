import {
  getGridDistance,
  type GridPoint,
  locatePoint,
  type MeshPoint,
  moveTowards,
  type StructureModel,
  traceSegment,
  type WaterMesh,
} from '@keelway/router/format';

import type { SimpleGeometry } from '../../input/sourceFeature';
import { GridLine } from '../GridLine';

/** A wall is cut out of the mesh with this half width, so that only a line of the network leads across it. */
export const WALL_HALF_WIDTH_M = 2;

/** The longest bridges over water reach about this far to either side of their navigation span. */
export const MAX_BRIDGE_ARM_M = 20_000;

/** A point this close to a mapped bridge line may be a span of that bridge. */
export const SPAN_RADIUS_M = 50;

/** Covers the error of a coarse shoreline, which would leave a gap around the end of a mapped structure. */
const MAX_EXTENSION_M = 150;

const CHORD_DIRECTION_COUNT = 18;

/** A line across open water that a structure occupies. */
export interface Wall {
  line: GridLine;
  /** The bridge or cable that a boat passes when it crosses; null for a dam or lock, which it cannot cross there. */
  structure: StructureModel | null;
}

/** Returns where the ray from `origin` meets the shore within `distanceM`; a negative distance reverses the ray. */
export function castRay(mesh: WaterMesh, origin: MeshPoint, heading: GridPoint, distanceM: number): GridPoint | null {
  const { end, isBlocked } = traceSegment(mesh, origin, moveTowards(origin, heading, distanceM));
  return isBlocked ? end : null;
}

/** Returns the chord from shore to shore through `origin` and `heading`; null if an arm exceeds `maxArmM`. */
export function findChord(mesh: WaterMesh, origin: MeshPoint, heading: GridPoint, maxArmM: number): GridLine | null {
  const start = castRay(mesh, origin, heading, -maxArmM);
  const end = castRay(mesh, origin, heading, maxArmM);
  return start && end && getGridDistance(start, end) > 0 ? GridLine.fromPoints([start, origin, end]) : null;
}

export function findShortestChord(mesh: WaterMesh, origin: MeshPoint, maxArmM: number): GridLine | null {
  const chords = Array.from({ length: CHORD_DIRECTION_COUNT }, (_, index) => {
    const angle = (Math.PI * index) / CHORD_DIRECTION_COUNT;
    return findChord(mesh, origin, { x: origin.x + Math.cos(angle), y: origin.y + Math.sin(angle) }, maxArmM) ?? [];
  });
  return chords.flat().sort((first, second) => first.lengthM - second.lengthM)[0] ?? null;
}

function findExtension(mesh: WaterMesh, end: GridPoint, inner: GridPoint): GridPoint[] {
  const origin = locatePoint(mesh, end);
  const shore = origin && castRay(mesh, origin, inner, -MAX_EXTENSION_M);
  return shore === null ? [] : [shore];
}

function extendToShore(mesh: WaterMesh, line: GridLine): GridLine {
  const before = findExtension(mesh, line.getPoint(0), line.getPoint(1));
  const after = findExtension(mesh, line.getPoint(line.lengthM), line.getPoint(line.lengthM - 1));
  return GridLine.fromPoints([...before, ...line.points, ...after]);
}

/** Returns the parts of a mapped line that lie on open water; one that stops just short of the shore is extended. */
export function listWallLines(mesh: WaterMesh, geometry: SimpleGeometry): GridLine[] {
  return GridLine.fromGeometry(geometry).flatMap(line =>
    line.listWaterStretches(mesh).map(stretch => extendToShore(mesh, new GridLine(line.slicePositions(stretch)))),
  );
}

/** Whether a boat could get round an end of the wall along `line`. */
export function hasOpenEnd(mesh: WaterMesh, line: GridLine): boolean {
  const ends = [
    [line.getPoint(0), line.getPoint(1)],
    [line.getPoint(line.lengthM), line.getPoint(line.lengthM - 1)],
  ];
  return ends.some(([end, inner]) => locatePoint(mesh, moveTowards(end, inner, -2 * WALL_HALF_WIDTH_M)) !== null);
}
