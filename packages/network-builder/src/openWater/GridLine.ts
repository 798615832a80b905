import { getCumulativeDistancesM, getPointAtDistance, type LatLng, slicePolyline } from '@keelway/domain/geo';
import {
  findCrossingFraction,
  getGridBox,
  getGridDistanceM,
  getOrientation,
  getProjectionFraction,
  type GridPoint,
  interpolatePoint,
  projectToGrid,
  unprojectFromGrid,
  type WaterMesh,
} from '@keelway/router/format';

import { listFlatPoints } from '../geometry/flatCoordinates';
import { convertToLatLng, listPaths } from '../geometry/positions';
import type { SimpleGeometry } from '../input/sourceFeature';

/** Stretches that are closer than this are one; the gap is a rounding error. */
const GAP_TOLERANCE_M = 0.5;
/** A line's direction is taken over this distance on either side, so that a kink does not decide it. */
const DIRECTION_BASE_M = 20;

/** A part of a line, in metres from its first point. */
export interface Stretch {
  startM: number;
  endM: number;
}

/** Returns the fractions of `from`-`to` between which it is inside the triangle; the first is larger if it misses. */
function clipToTriangle(corners: readonly GridPoint[], from: GridPoint, to: GridPoint): [number, number] {
  let [entry, exit] = [0, 1];
  corners.forEach((corner, index) => {
    const fromSide = getOrientation(corner, corners[(index + 1) % 3], from);
    const toSide = getOrientation(corner, corners[(index + 1) % 3], to);
    if (fromSide < 0) {
      entry = Math.max(entry, toSide < 0 ? Infinity : fromSide / (fromSide - toSide));
    } else if (toSide < 0) {
      exit = Math.min(exit, fromSide / (fromSide - toSide));
    }
  });
  return [entry, exit];
}

/** A polyline on the mesh grid whose offsets are those of the line network. */
export class GridLine {
  readonly points: GridPoint[];
  readonly lengthM: number;
  private readonly distancesM: Float64Array;

  constructor(private readonly positions: readonly LatLng[]) {
    this.points = positions.map(projectToGrid);
    this.distancesM = getCumulativeDistancesM(positions);
    this.lengthM = this.distancesM[positions.length - 1];
  }

  /** `coordinates` is lon, lat, lon, lat and so on. */
  static fromCoordinates(coordinates: ArrayLike<number>): GridLine {
    return new GridLine(listFlatPoints(coordinates));
  }

  /** Returns a line for each path of `geometry`. */
  static fromGeometry(geometry: SimpleGeometry): GridLine[] {
    return listPaths(geometry).map(path => new GridLine(path.map(convertToLatLng)));
  }

  static fromPoints(points: readonly GridPoint[]): GridLine {
    return new GridLine(points.map(unprojectFromGrid));
  }

  getPoint(offsetM: number): GridPoint {
    return projectToGrid(getPointAtDistance(this.positions, this.distancesM, offsetM));
  }

  /** Returns a point that lies at a right angle to the line from `getPoint(offsetM)`. */
  getAbeamPoint(offsetM: number): GridPoint {
    const { x, y } = this.getPoint(offsetM);
    const before = this.getPoint(offsetM - DIRECTION_BASE_M);
    const after = this.getPoint(offsetM + DIRECTION_BASE_M);
    return { x: x - (after.y - before.y), y: y + (after.x - before.x) };
  }

  slicePositions({ startM, endM }: Stretch): LatLng[] {
    return slicePolyline(this.positions, this.distancesM, startM, endM);
  }

  findNearest(point: GridPoint): { offsetM: number; gapM: number } {
    let nearest = { offsetM: 0, gapM: getGridDistanceM(this.points[0], point) };
    for (let index = 0; index + 1 < this.points.length; index += 1) {
      const [from, to] = [this.points[index], this.points[index + 1]];
      const fraction = Math.min(1, Math.max(0, getProjectionFraction(from, to, point)));
      const gapM = getGridDistanceM(interpolatePoint(from, to, fraction), point);
      if (gapM < nearest.gapM) {
        nearest = { offsetM: this.getOffsetM(index, fraction), gapM };
      }
    }
    return nearest;
  }

  listCrossingOffsetsM(other: GridLine): number[] {
    const offsetsM = [];
    for (let index = 0; index + 1 < this.points.length; index += 1) {
      const [from, to] = [this.points[index], this.points[index + 1]];
      for (let otherIndex = 0; otherIndex + 1 < other.points.length; otherIndex += 1) {
        const fraction = findCrossingFraction(from, to, other.points[otherIndex], other.points[otherIndex + 1]);
        if (fraction !== null) {
          offsetsM.push(this.getOffsetM(index, fraction));
        }
      }
    }
    return offsetsM;
  }

  /** Returns the parts of the line that lie on open water, in order. */
  listWaterStretches(mesh: WaterMesh): Stretch[] {
    const pieces: Stretch[] = [];
    for (let index = 0; index + 1 < this.points.length; index += 1) {
      const [from, to] = [this.points[index], this.points[index + 1]];
      for (const triangle of mesh.findTriangles(getGridBox([from, to]))) {
        const [entry, exit] = clipToTriangle(mesh.getCorners(triangle), from, to);
        if (entry < exit) {
          pieces.push({ startM: this.getOffsetM(index, entry), endM: this.getOffsetM(index, exit) });
        }
      }
    }
    const stretches: Stretch[] = [];
    for (const piece of pieces.sort((first, second) => first.startM - second.startM)) {
      const last = stretches.at(-1);
      if (last !== undefined && piece.startM <= last.endM + GAP_TOLERANCE_M) {
        last.endM = Math.max(last.endM, piece.endM);
      } else {
        stretches.push(piece);
      }
    }
    return stretches;
  }

  private getOffsetM(index: number, fraction: number): number {
    return this.distancesM[index] * (1 - fraction) + this.distancesM[index + 1] * fraction;
  }
}
