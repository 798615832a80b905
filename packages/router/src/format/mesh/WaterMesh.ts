import Flatbush from 'flatbush';

import { type GridBox, type GridPoint, listTileKeys } from './grid';

// A triangle is a record of ten 32-bit integers: x and y of its three corners, counterclockwise; the twin of each of
// its halfedges; and its attributes. Halfedge `4 * triangle + corner` starts at that corner and has water on its left.
export const RECORD_LENGTH = 10;
const TWIN_OFFSET = 6;
const ATTRIBUTE_OFFSET = 9;

/** The twin of a halfedge that borders land or an obstacle. */
const SHORE = -1;

// Attribute bits 0 to 2 mark the corners that lie on the shore.
const TIDAL_BIT = 1 << 3;
/** Set in every record, so that a zero attribute means that the tile has not been read. */
const PRESENT_BIT = 1 << 4;
/** The trunk is a connected subset of each body, without its bays and inner skerries, for very long searches. */
const TRUNK_BIT = 1 << 5;
const NO_MOTORBOAT_BIT = 1 << 6;
const NO_CANOE_BIT = 1 << 7;
/** The remaining bits number the water body: the set of triangles that connect without a line. */
const BODY_SHIFT = 8;

/** A position and the triangle that contains it. */
export interface MeshPoint extends GridPoint {
  triangle: number;
}

function getTwinOffset(halfedge: number): number {
  return (halfedge >> 2) * RECORD_LENGTH + TWIN_OFFSET + (halfedge & 3);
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

  /** Returns the next halfedge of the same triangle, counterclockwise. */
  getNext(halfedge: number): number {
    return (halfedge & 3) === 2 ? halfedge - 2 : halfedge + 1;
  }

  getEnd(halfedge: number): GridPoint {
    return this.getStart(this.getNext(halfedge));
  }

  getStart(halfedge: number): GridPoint {
    const offset = (halfedge >> 2) * RECORD_LENGTH + 2 * (halfedge & 3);
    return { x: this.records[offset], y: this.records[offset + 1] };
  }

  getCorners(triangle: number): [GridPoint, GridPoint, GridPoint] {
    return [this.getStart(4 * triangle), this.getStart(4 * triangle + 1), this.getStart(4 * triangle + 2)];
  }

  getCentroid(triangle: number): MeshPoint {
    const [first, second, third] = this.getCorners(triangle);
    return { x: (first.x + second.x + third.x) / 3, y: (first.y + second.y + third.y) / 3, triangle };
  }

  isShore(halfedge: number): boolean {
    return this.records[getTwinOffset(halfedge)] === SHORE;
  }

  /** Returns the opposite of a halfedge that is not on the shore, and loads its triangle. */
  getTwin(halfedge: number): number {
    const twin = this.records[getTwinOffset(halfedge)];
    this.loadTriangle(twin >> 2);
    return twin;
  }

  startsOnShore(halfedge: number): boolean {
    return (this.getAttributes(halfedge >> 2) & (1 << (halfedge & 3))) !== 0;
  }

  isTidal(triangle: number): boolean {
    return (this.getAttributes(triangle) & TIDAL_BIT) !== 0;
  }

  isTrunk(triangle: number): boolean {
    return (this.getAttributes(triangle) & TRUNK_BIT) !== 0;
  }

  deniesAccess(triangle: number, isRowing: boolean): boolean {
    return (this.getAttributes(triangle) & (isRowing ? NO_CANOE_BIT : NO_MOTORBOAT_BIT)) !== 0;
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

/** A mesh under construction. Its triangles start with every halfedge on the shore. */
export class WritableMesh extends WaterMesh {
  constructor(tileStarts: Uint32Array) {
    super(new Int32Array(tileStarts[tileStarts.length - 1] * RECORD_LENGTH).fill(SHORE), tileStarts);
    for (let triangle = 0; triangle < this.triangleCount; triangle += 1) {
      this.records[triangle * RECORD_LENGTH + ATTRIBUTE_OFFSET] = PRESENT_BIT;
    }
  }

  setStart(halfedge: number, x: number, y: number): void {
    const offset = (halfedge >> 2) * RECORD_LENGTH + 2 * (halfedge & 3);
    this.records[offset] = x;
    this.records[offset + 1] = y;
  }

  setTwin(halfedge: number, twin: number): void {
    this.records[getTwinOffset(halfedge)] = twin;
  }

  setShore(halfedge: number): void {
    this.setTwin(halfedge, SHORE);
  }

  markStartOnShore(halfedge: number): void {
    this.addAttributes(halfedge >> 2, 1 << (halfedge & 3));
  }

  markTidal(triangle: number): void {
    this.addAttributes(triangle, TIDAL_BIT);
  }

  markTrunk(triangle: number): void {
    this.addAttributes(triangle, TRUNK_BIT);
  }

  denyAccess(triangle: number, isRowing: boolean): void {
    this.addAttributes(triangle, isRowing ? NO_CANOE_BIT : NO_MOTORBOAT_BIT);
  }

  /** Call this once for each triangle. */
  setBody(triangle: number, body: number): void {
    this.addAttributes(triangle, body << BODY_SHIFT);
  }

  private addAttributes(triangle: number, bits: number): void {
    this.records[triangle * RECORD_LENGTH + ATTRIBUTE_OFFSET] |= bits;
  }
}
