import { getTileKey, type GridBox, type GridPoint, MESH_TILE_SIZE } from '@keelway/router/format';
import type { Path64 } from 'clipper2-ts';

/** x, y, x, y and so on, without a closing point. A planet's coastline does not fit in memory as objects. */
type FlatRing = Int32Array;
type Axis = 0 | 1;

/**
 * Keeps the part of `ring` on one `side` of the line on which `axis` equals `value` (Sutherland-Hodgman).
 * Both sides get the same rounded crossing points, so neighbouring tiles share their border vertices.
 */
function clipRing(ring: FlatRing, axis: Axis, value: number, side: 1 | -1): FlatRing {
  if (ring.every((coordinate, index) => index % 2 !== axis || (coordinate - value) * side >= 0)) {
    return ring;
  }
  const clipped: number[] = [];
  for (let index = 0, previous = ring.length - 2; index < ring.length; previous = index, index += 2) {
    const previousOffset = (ring[previous + axis] - value) * side;
    const offset = (ring[index + axis] - value) * side;
    if (previousOffset * offset < 0) {
      const start = ring[previous + 1 - axis];
      const fraction = previousOffset / (previousOffset - offset);
      const crossing = Math.round(start + (ring[index + 1 - axis] - start) * fraction);
      clipped.push(axis === 0 ? value : crossing, axis === 0 ? crossing : value);
    }
    if (offset >= 0) {
      clipped.push(ring[index], ring[index + 1]);
    }
  }
  return new Int32Array(clipped);
}

/** Returns the first and the last tile index that `ring` covers along `axis`. */
function getTileRange(ring: FlatRing, axis: Axis): [number, number] {
  let [min, max] = [Infinity, -Infinity];
  for (let index = axis; index < ring.length; index += 2) {
    min = Math.min(min, ring[index]);
    max = Math.max(max, ring[index]);
  }
  return [Math.floor(min / MESH_TILE_SIZE), Math.ceil(max / MESH_TILE_SIZE) - 1];
}

/** Rings cut at tile borders. Counterclockwise rings add area and clockwise rings remove it. */
export class TiledRings {
  private readonly ringsByTile = new Map<number, FlatRing[]>();

  /** Adds the part of `ring` within `box`, whose coordinates must be whole numbers. */
  addRing(ring: readonly GridPoint[], box: GridBox): void {
    const flatRing = new Int32Array(2 * ring.length);
    ring.forEach(({ x, y }, index) => {
      flatRing[2 * index] = Math.round(x);
      flatRing[2 * index + 1] = Math.round(y);
    });
    const column = clipRing(clipRing(flatRing, 0, box.minX, 1), 0, box.maxX, -1);
    this.splitRing(clipRing(clipRing(column, 1, box.minY, 1), 1, box.maxY, -1));
  }

  listTileKeys(): number[] {
    return [...this.ringsByTile.keys()];
  }

  getPaths(tileKey: number): Path64[] {
    return (this.ringsByTile.get(tileKey) ?? []).map(ring =>
      Array.from({ length: ring.length / 2 }, (_, index) => ({ x: ring[2 * index], y: ring[2 * index + 1] })),
    );
  }

  private splitRing(ring: FlatRing): void {
    const [firstColumn, lastColumn] = getTileRange(ring, 0);
    const [firstRow, lastRow] = getTileRange(ring, 1);
    if (lastColumn < firstColumn || lastRow < firstRow) {
      return;
    }
    if (firstColumn === lastColumn && firstRow === lastRow) {
      const tileKey = getTileKey(firstColumn, firstRow);
      const rings = this.ringsByTile.get(tileKey) ?? [];
      rings.push(ring);
      this.ringsByTile.set(tileKey, rings);
      return;
    }
    const axis = lastColumn - firstColumn > lastRow - firstRow ? 0 : 1;
    const value = Math.ceil((axis === 0 ? firstColumn + lastColumn : firstRow + lastRow) / 2) * MESH_TILE_SIZE;
    this.splitRing(clipRing(ring, axis, value, -1));
    this.splitRing(clipRing(ring, axis, value, 1));
  }
}
