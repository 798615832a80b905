import { getTileBox, type GridBox, type GridPoint } from '@keelway/router/format';
import Constrainautor from '@kninnug/constrainautor';
import { areaPaths, type Path64, translatePaths } from 'clipper2-ts';
import Delaunator from 'delaunator';

import { isOnTileBorder, LATTICE_SPACING } from './TileBorders';

/** Areas are sums of exact half-integers, so a valid triangulation matches its outline exactly. */
const AREA_TOLERANCE = 1;

/** The triangles of one tile. Halfedge `4 * triangle + corner` starts at that corner; every fourth slot is unused. */
export interface TileMesh {
  /** x and y of the start of each halfedge. */
  starts: Int32Array;
  /** The opposite of each halfedge, or -1 on the outline. */
  twins: Int32Array;
}

/** Returns the lattice points inside `box` that have no shore within half the lattice spacing. */
function listLatticePoints(box: GridBox, vertices: readonly GridPoint[]): GridPoint[] {
  const spacing = LATTICE_SPACING;
  const shoreVertices = vertices.filter(vertex => !isOnTileBorder(vertex));
  const points = [];
  for (let x = box.minX + spacing; x < box.maxX; x += spacing) {
    for (let y = box.minY + spacing; y < box.maxY; y += spacing) {
      if (!shoreVertices.some(vertex => Math.max(Math.abs(vertex.x - x), Math.abs(vertex.y - y)) < spacing / 2)) {
        points.push({ x, y });
      }
    }
  }
  return points;
}

/** Returns the distinct vertices of `rings`, and the ring edges as pairs of vertex indexes. */
function indexRings(box: GridBox, rings: readonly Path64[]): { vertices: GridPoint[]; edges: [number, number][] } {
  const vertices: GridPoint[] = [];
  const edges: [number, number][] = [];
  const indexesByKey = new Map<number, number>();
  for (const ring of rings) {
    const indexes = ring.map(point => {
      const key = (point.x - box.minX) * (box.maxY - box.minY + 1) + (point.y - box.minY);
      const index = indexesByKey.get(key) ?? vertices.push(point) - 1;
      indexesByKey.set(key, index);
      return index;
    });
    indexes.forEach((index, position) => edges.push([index, indexes[(position + 1) % indexes.length]]));
  }
  return { vertices, edges };
}

/** Delaunator winds clockwise when y points north, so the triangle on a ring's water side runs against the ring. */
function listWaterTriangles(triangulation: Constrainautor, edges: readonly [number, number][]): number[] {
  const { halfedges } = triangulation.del;
  const triangles = new Set(edges.map(([start, end]) => Math.floor(triangulation.findEdge(end, start) / 3)));
  for (const triangle of triangles) {
    for (let halfedge = 3 * triangle; halfedge < 3 * triangle + 3; halfedge += 1) {
      if (halfedges[halfedge] !== -1 && !triangulation.isConstrained(halfedge)) {
        triangles.add(Math.floor(halfedges[halfedge] / 3));
      }
    }
  }
  return [...triangles];
}

function extractTriangles(
  points: readonly GridPoint[],
  delaunay: Delaunator<ArrayLike<number>>,
  triangles: number[],
): TileMesh {
  const newIndexes = new Int32Array(delaunay.triangles.length / 3).fill(-1);
  triangles.forEach((triangle, index) => (newIndexes[triangle] = index));
  const tile = { starts: new Int32Array(8 * triangles.length), twins: new Int32Array(4 * triangles.length) };
  triangles.forEach((triangle, index) => {
    // Swapping two corners reverses the winding, and turns Delaunator's halfedge k into halfedge 2 - k.
    for (let corner = 0; corner < 3; corner += 1) {
      const halfedge = 4 * index + corner;
      const start = points[delaunay.triangles[3 * triangle + ((3 - corner) % 3)]];
      const twin = delaunay.halfedges[3 * triangle + 2 - corner];
      const neighbor = newIndexes[Math.floor(twin / 3)];
      tile.starts[2 * halfedge] = start.x;
      tile.starts[2 * halfedge + 1] = start.y;
      tile.twins[halfedge] = neighbor === -1 ? -1 : 4 * neighbor + 2 - (twin % 3);
    }
  });
  return tile;
}

function measureArea({ starts }: TileMesh): number {
  let area = 0;
  for (let offset = 0; offset < starts.length; offset += 8) {
    const [x, y] = [starts[offset], starts[offset + 1]];
    area +=
      ((starts[offset + 2] - x) * (starts[offset + 5] - y) - (starts[offset + 3] - y) * (starts[offset + 4] - x)) / 2;
  }
  return area;
}

/**
 * Triangulates the area to the left of `rings`.
 * Throws if `rings` cross or touch between their vertices, or if the triangles do not cover that area exactly.
 */
export function triangulateTile(tileKey: number, rings: Path64[]): TileMesh {
  const box = getTileBox(tileKey);
  const { vertices, edges } = indexRings(box, rings);
  // A frame keeps the collinear vertices of the tile borders off the convex hull.
  const size = box.maxX - box.minX;
  const frame = [box.minX - size, box.maxX + size].flatMap(x =>
    [box.minY - size, box.maxY + size].map(y => ({ x, y })),
  );
  const points = vertices.concat(listLatticePoints(box, vertices), frame);
  const delaunay = Delaunator.from(
    points,
    point => point.x - box.minX,
    point => point.y - box.minY,
  );
  const tile = extractTriangles(points, delaunay, listWaterTriangles(new Constrainautor(delaunay, edges), edges));

  const area = measureArea(tile);
  const expectedArea = areaPaths(translatePaths(rings, -box.minX, -box.minY));
  if (!(Math.abs(area - expectedArea) <= AREA_TOLERANCE)) {
    throw new Error(`the triangles cover ${area} square units, expected ${expectedArea}`);
  }
  return tile;
}
