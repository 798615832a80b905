import type { GridPoint, WritableMesh } from '@keelway/router/format';

import { readExplicitAccess } from '../tags/access';
import type { TagReader } from '../tags/TagReader';
import { listTrianglesInside } from './shapes';

/** A lake that is closed to rowing boats, or to all other boats. */
export interface ClosedLake {
  shore: GridPoint[];
  isRowing: boolean;
}

export function listClosures(reader: TagReader, shore: GridPoint[]): ClosedLake[] {
  const { motorboat, canoe } = readExplicitAccess(reader);
  return [
    ...(motorboat === 'denied' ? [{ shore, isRowing: false }] : []),
    ...(canoe === 'denied' ? [{ shore, isRowing: true }] : []),
  ];
}

export function markClosedLakes(mesh: WritableMesh, lakes: readonly ClosedLake[]): void {
  for (const { shore, isRowing } of lakes) {
    listTrianglesInside(mesh, shore).forEach(triangle => mesh.denyAccess(triangle, isRowing));
  }
}
