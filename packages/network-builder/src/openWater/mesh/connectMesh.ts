import {
  DisjointSets,
  getClosestPoint,
  getGridDistanceM,
  getUnitsPerMeter,
  GRID_SIZE,
  MIN_SHORE_DISTANCE_M,
  TILES_PER_AXIS,
  WritableMesh,
} from '@keelway/router/format';

import { findBorderAxis } from './TileBorders';
import type { TileMesh } from './triangulate';

/** A narrower gap is closed, because a route through it could not keep its minimum distance from both shores. */
const MIN_PASSAGE_WIDTH_M = 3 * MIN_SHORE_DISTANCE_M;
/** That width at the edge of the map, where a metre has the most units. */
const MAX_PINCH_UNITS = MIN_PASSAGE_WIDTH_M * getUnitsPerMeter(GRID_SIZE);

function forEachHalfedge({ triangleCount }: WritableMesh, visit: (halfedge: number) => void): void {
  for (let triangle = 0; triangle < triangleCount; triangle += 1) {
    visit(4 * triangle);
    visit(4 * triangle + 1);
    visit(4 * triangle + 2);
  }
}

/** Copies the tiles into one mesh, and links the halfedges that meet on their borders. */
function stitchTiles(tilesByKey: ReadonlyMap<number, TileMesh>): WritableMesh {
  const tileStarts = new Uint32Array(TILES_PER_AXIS ** 2 + 1);
  for (let tileKey = 0; tileKey + 1 < tileStarts.length; tileKey += 1) {
    tileStarts[tileKey + 1] = tileStarts[tileKey] + (tilesByKey.get(tileKey)?.twins.length ?? 0) / 4;
  }
  const mesh = new WritableMesh(tileStarts);
  for (const [tileKey, { starts, twins }] of tilesByKey) {
    const firstHalfedge = 4 * tileStarts[tileKey];
    for (let index = 0; index < twins.length; index += index % 4 === 2 ? 2 : 1) {
      mesh.setStart(firstHalfedge + index, starts[2 * index], starts[2 * index + 1]);
      if (twins[index] !== -1) {
        mesh.setTwin(firstHalfedge + index, firstHalfedge + twins[index]);
      }
    }
  }

  const halfedgesByKey = new Map<string, number>();
  forEachHalfedge(mesh, halfedge => {
    if (!mesh.isShore(halfedge)) {
      return;
    }
    const start = mesh.getStart(halfedge);
    const end = mesh.getEnd(halfedge);
    if (findBorderAxis(start, end) !== null) {
      halfedgesByKey.set(`${start.x},${start.y},${end.x},${end.y}`, halfedge);
      const twin = halfedgesByKey.get(`${end.x},${end.y},${start.x},${start.y}`);
      if (twin !== undefined) {
        mesh.setTwin(halfedge, twin);
        mesh.setTwin(twin, halfedge);
      }
    }
  });
  return mesh;
}

/** Rotates about the start of the shore halfedge `first`, through all triangles that share that corner. */
function markShoreCorner(mesh: WritableMesh, first: number): void {
  for (let halfedge = first; ;) {
    mesh.markStartOnShore(halfedge);
    const previous = mesh.getNext(mesh.getNext(halfedge));
    if (mesh.isShore(previous)) {
      return;
    }
    halfedge = mesh.getTwin(previous);
  }
}

/** Whether a route through `halfedge` passes too narrow a gap between two corners, or a corner and a shore edge. */
function isPinched(mesh: WritableMesh, halfedge: number): boolean {
  const next = mesh.getNext(halfedge);
  if (mesh.isShore(halfedge) || !mesh.startsOnShore(halfedge) || !mesh.startsOnShore(next)) {
    return false;
  }
  const start = mesh.getStart(halfedge);
  const facesShoreEdge = mesh.isShore(next) && !mesh.isShore(mesh.getNext(next));
  const other = facesShoreEdge ? getClosestPoint(mesh.getStart(next), mesh.getEnd(next), start) : mesh.getStart(next);
  const isClose = Math.abs(other.x - start.x) < MAX_PINCH_UNITS && Math.abs(other.y - start.y) < MAX_PINCH_UNITS;
  return isClose && getGridDistanceM(start, other) < MIN_PASSAGE_WIDTH_M;
}

function closePinches(mesh: WritableMesh): void {
  const pinchedHalfedges: number[] = [];
  forEachHalfedge(mesh, halfedge => {
    if (isPinched(mesh, halfedge)) {
      pinchedHalfedges.push(halfedge, mesh.getTwin(halfedge));
    }
  });
  pinchedHalfedges.forEach(halfedge => mesh.setShore(halfedge));
}

function labelBodies(mesh: WritableMesh): void {
  const sets = new DisjointSets(mesh.triangleCount);
  forEachHalfedge(mesh, halfedge => {
    if (!mesh.isShore(halfedge) && mesh.getTwin(halfedge) > halfedge) {
      sets.mergeSets(mesh.getTwin(halfedge) >> 2, halfedge >> 2);
    }
  });
  const bodiesByRoot = new Map<number, number>();
  for (let triangle = 0; triangle < mesh.triangleCount; triangle += 1) {
    const root = sets.findRoot(triangle);
    if (!bodiesByRoot.has(root)) {
      bodiesByRoot.set(root, bodiesByRoot.size);
    }
    mesh.setBody(triangle, bodiesByRoot.get(root) ?? 0);
  }
}

/** Joins the tiles into one mesh, with its shore corners and water bodies. */
export function connectMesh(tilesByKey: ReadonlyMap<number, TileMesh>): WritableMesh {
  const mesh = stitchTiles(tilesByKey);
  forEachHalfedge(mesh, halfedge => mesh.isShore(halfedge) && markShoreCorner(mesh, halfedge));
  closePinches(mesh);
  labelBodies(mesh);
  return mesh;
}
