import { getGridBox, type GridPoint, type WritableMesh } from '@keelway/router/format';
import { pointInPolygon, PointInPolygonResult } from 'clipper2-ts';

import { readExplicitAccess } from '../tags/access';
import type { TagReader } from '../tags/TagReader';
import { roundPoint } from './shapes';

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
    for (const triangle of mesh.findTriangles(getGridBox(shore))) {
      if (pointInPolygon(roundPoint(mesh.getCentroid(triangle)), shore) === PointInPolygonResult.IsInside) {
        mesh.denyAccess(triangle, isRowing);
      }
    }
  }
}
