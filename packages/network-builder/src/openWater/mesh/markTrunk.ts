import { getUnitsPerMeter, GRID_SIZE, type Join, type WritableMesh } from '@keelway/router/format';

/** A triangle whose sides all have this length lies in wide water. */
const MIN_HUB_SIDE_M = 3000;
const UNREACHED = -1;

function listWideTriangles(mesh: WritableMesh): number[] {
  const minEquatorSide = MIN_HUB_SIDE_M * getUnitsPerMeter(GRID_SIZE / 2);
  const triangles = [];
  for (let triangle = 0; triangle < mesh.triangleCount; triangle += 1) {
    const [first, second, third] = mesh.getCorners(triangle);
    const shortestSide = Math.sqrt(
      Math.min(
        (first.x - second.x) ** 2 + (first.y - second.y) ** 2,
        (second.x - third.x) ** 2 + (second.y - third.y) ** 2,
        (third.x - first.x) ** 2 + (third.y - first.y) ** 2,
      ),
    );
    if (shortestSide >= minEquatorSide && shortestSide >= MIN_HUB_SIDE_M * getUnitsPerMeter(first.y)) {
      triangles.push(triangle);
    }
  }
  return triangles;
}

/**
 * Marks the hubs (wide triangles and those with a join), and one chain of triangles between each pair of hubs whose
 * regions touch in a breadth-first search from all of them. The hubs of a body therefore stay connected.
 */
export function markTrunk(mesh: WritableMesh, joins: readonly Join[]): void {
  const queue = [...new Set([...listWideTriangles(mesh), ...joins.map(join => join.point.triangle)])];
  const hubs = new Int32Array(mesh.triangleCount).fill(UNREACHED);
  const parents = new Int32Array(mesh.triangleCount);
  const linkedPairs = new Set<number>();
  for (const hub of queue) {
    hubs[hub] = hub;
    mesh.markTrunk(hub);
  }

  function markChain(end: number): void {
    for (let triangle = end; !mesh.isTrunk(triangle); triangle = parents[triangle]) {
      mesh.markTrunk(triangle);
    }
  }

  for (const triangle of queue) {
    for (let halfedge = 4 * triangle; halfedge < 4 * triangle + 3; halfedge += 1) {
      const neighbor = mesh.isShore(halfedge) ? triangle : mesh.getTwin(halfedge) >> 2;
      if (hubs[neighbor] === UNREACHED) {
        hubs[neighbor] = hubs[triangle];
        parents[neighbor] = triangle;
        queue.push(neighbor);
      } else if (hubs[neighbor] !== hubs[triangle]) {
        const pair =
          Math.min(hubs[neighbor], hubs[triangle]) * mesh.triangleCount + Math.max(hubs[neighbor], hubs[triangle]);
        if (!linkedPairs.has(pair)) {
          linkedPairs.add(pair);
          [triangle, neighbor].forEach(markChain);
        }
      }
    }
  }
}
