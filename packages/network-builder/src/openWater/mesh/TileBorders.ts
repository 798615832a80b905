import { type GridPoint, MESH_TILE_SIZE } from '@keelway/router/format';
import type { Path64 } from 'clipper2-ts';

/** The spacing of the extra vertices that keep triangles on the open sea well shaped. */
export const LATTICE_SPACING = MESH_TILE_SIZE / 4;

const TILE_MASK = MESH_TILE_SIZE - 1;

function isBorder(coordinate: number): boolean {
  return (coordinate & TILE_MASK) === 0;
}

export function isOnTileBorder({ x, y }: GridPoint): boolean {
  return isBorder(x) || isBorder(y);
}

/** Returns the coordinate that is constant along the edge if the edge lies on a tile border, else null. */
export function findBorderAxis(start: GridPoint, end: GridPoint): 'x' | 'y' | null {
  if (start.x === end.x && isBorder(start.x)) {
    return 'x';
  }
  return start.y === end.y && isBorder(start.y) ? 'y' : null;
}

/** Clipping leaves vertices along a border that are no part of the shore. */
function removeBorderVertices(ring: Path64): Path64 {
  return ring.filter((point, index) => {
    const axis = findBorderAxis(ring[(index + ring.length - 1) % ring.length], point);
    return axis === null || axis !== findBorderAxis(point, ring[(index + 1) % ring.length]);
  });
}

/** Gives the tiles on both sides of each border the same vertices along it. */
export class TileBorders {
  private readonly positionsByBorder = { x: new Map<number, Set<number>>(), y: new Map<number, Set<number>>() };

  /** Call this for every tile before the first call of `conformRing`. */
  addRing(ring: Path64): void {
    for (const { x, y } of removeBorderVertices(ring)) {
      this.addPosition('x', x, y);
      this.addPosition('y', y, x);
    }
  }

  conformRing(ring: Path64): Path64 {
    return removeBorderVertices(ring).flatMap((start, index, points) => {
      const end = points[(index + 1) % points.length];
      const axis = findBorderAxis(start, end);
      if (axis === null) {
        return start;
      }
      const innerPoints =
        axis === 'x'
          ? this.listPositions(axis, start.x, start.y, end.y).map(y => ({ x: start.x, y }))
          : this.listPositions(axis, start.y, start.x, end.x).map(x => ({ x, y: start.y }));
      return [start, ...innerPoints];
    });
  }

  private addPosition(axis: 'x' | 'y', border: number, position: number): void {
    if (isBorder(border)) {
      const positionsByBorder = this.positionsByBorder[axis];
      positionsByBorder.set(border, (positionsByBorder.get(border) ?? new Set<number>()).add(position));
    }
  }

  /** Returns the vertex positions strictly between `from` and `to`, in that direction. */
  private listPositions(axis: 'x' | 'y', border: number, from: number, to: number): number[] {
    const [min, max] = from < to ? [from, to] : [to, from];
    const positions = new Set(
      [...(this.positionsByBorder[axis].get(border) ?? [])].filter(position => position > min && position < max),
    );
    const firstLatticePosition = (Math.floor(min / LATTICE_SPACING) + 1) * LATTICE_SPACING;
    for (let position = firstLatticePosition; position < max; position += LATTICE_SPACING) {
      positions.add(position);
    }
    return [...positions].sort((first, second) => (first - second) * Math.sign(to - from));
  }
}
