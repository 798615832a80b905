import Flatbush from 'flatbush';

import { type GridBox, type GridPoint, listTileKeys } from './grid';

// A triangle is a record of ten 32-bit integers: x and y of its three corners, counterclockwise; the twin of each of
// its halfedges; and its attributes. Halfedge `4 * triangle + corner` starts at that corner and has water on its left.
export const RECORD_LENGTH = 10;
export const TWIN_OFFSET = 6;
export const ATTRIBUTE_OFFSET = 9;

/** The twin of a halfedge that borders land or an obstacle. */
export const SHORE = -1;

// Attribute bits 0 to 2 mark the corners that lie on the shore.
export const TIDAL_BIT = 1 << 3;
/** Set in every record, so that a zero attribute means that the tile has not been read. */
export const PRESENT_BIT = 1 << 4;
/** The remaining bits number the water body: the set of triangles that connect without a line. */
export const BODY_SHIFT = 5;

/** A position and the triangle that contains it. */
export interface MeshPoint extends GridPoint {
  triangle: number;
}

export function getNextHalfedge(halfedge: number): number {
  return (halfedge & 3) === 2 ? halfedge - 2 : halfedge + 1;
}

/** A constrained Delaunay triangulation of open water, stored tile by tile. */
export class WaterMesh {
  readonly triangleCount: number;
  private readonly indexesByTile = new Map<number, Flatbush>();

  /**
   * @param tileStarts The first triangle of each tile key, followed by the triangle count.
   * @param readTile Fills the records of a triangle range on first use; omit it when `records` is complete.
   */
  constructor(
    readonly records: Int32Array,
    readonly tileStarts: Uint32Array,
    private readonly readTile?: (firstTriangle: number, endTriangle: number) => void,
  ) {
    this.triangleCount = records.length / RECORD_LENGTH;
  }

  /** Returns the point at which `halfedge` starts. */
  getCorner(halfedge: number): GridPoint {
    const offset = (halfedge >> 2) * RECORD_LENGTH + 2 * (halfedge & 3);
    return { x: this.records[offset], y: this.records[offset + 1] };
  }

  getCorners(triangle: number): [GridPoint, GridPoint, GridPoint] {
    return [this.getCorner(4 * triangle), this.getCorner(4 * triangle + 1), this.getCorner(4 * triangle + 2)];
  }

  getCentroid(triangle: number): MeshPoint {
    const [first, second, third] = this.getCorners(triangle);
    return { x: (first.x + second.x + third.x) / 3, y: (first.y + second.y + third.y) / 3, triangle };
  }

  /** Returns the opposite halfedge, whose triangle is then loaded, or `SHORE`. */
  getTwin(halfedge: number): number {
    const twin = this.records[(halfedge >> 2) * RECORD_LENGTH + TWIN_OFFSET + (halfedge & 3)];
    if (twin !== SHORE) {
      this.loadTriangle(twin >> 2);
    }
    return twin;
  }

  startsOnShore(halfedge: number): boolean {
    return (this.getAttributes(halfedge >> 2) & (1 << (halfedge & 3))) !== 0;
  }

  isTidal(triangle: number): boolean {
    return (this.getAttributes(triangle) & TIDAL_BIT) !== 0;
  }

  getBody(triangle: number): number {
    return this.getAttributes(triangle) >>> BODY_SHIFT;
  }

  /** Call this before reading a triangle that did not come from `getTwin` or `findTriangles`. */
  loadTriangle(triangle: number): void {
    if (this.getAttributes(triangle) === 0) {
      const nextTileKey = this.tileStarts.findIndex(start => start > triangle);
      this.readTile?.(this.tileStarts[nextTileKey - 1], this.tileStarts[nextTileKey]);
    }
  }

  /** Returns the triangles whose bounding box intersects `box`. */
  findTriangles(box: GridBox): number[] {
    return listTileKeys(box).flatMap(tileKey => {
      const firstTriangle = this.tileStarts[tileKey];
      if (firstTriangle === this.tileStarts[tileKey + 1]) {
        return [];
      }
      const index = this.indexesByTile.get(tileKey) ?? this.indexTile(tileKey);
      return index.search(box.minX, box.minY, box.maxX, box.maxY).map(item => firstTriangle + item);
    });
  }

  private getAttributes(triangle: number): number {
    return this.records[triangle * RECORD_LENGTH + ATTRIBUTE_OFFSET];
  }

  private indexTile(tileKey: number): Flatbush {
    const [firstTriangle, endTriangle] = this.tileStarts.subarray(tileKey);
    this.loadTriangle(firstTriangle);
    const index = new Flatbush(endTriangle - firstTriangle, undefined, Int32Array);
    for (let triangle = firstTriangle; triangle < endTriangle; triangle += 1) {
      const [first, second, third] = this.getCorners(triangle);
      index.add(
        Math.min(first.x, second.x, third.x),
        Math.min(first.y, second.y, third.y),
        Math.max(first.x, second.x, third.x),
        Math.max(first.y, second.y, third.y),
      );
    }
    index.finish();
    this.indexesByTile.set(tileKey, index);
    return index;
  }
}
