import type { Bounds, LatLng } from '@keelway/domain/geo';
import { projectBoundsToGrid, unprojectFromGrid, type WaterMesh } from '@keelway/router/format/mesh';
import { booleanOpWithPolyTree, ClipType, FillRule, type PolyPath64, PolyTree64 } from 'clipper2-ts';

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

/** The levels of the tree alternate: water, its islands, the lakes on those, and so on. */
function collectPolygons(land: PolyPath64): LatLng[][][] {
  return listChildren(land).flatMap(water => {
    const islands = listChildren(water);
    const rings = [water, ...islands].map(node => (node.poly ?? []).map(unprojectFromGrid));
    return [rings, ...islands.flatMap(collectPolygons)];
  });
}

/** Merges the mesh's triangles within `bounds` into polygons, each an outer ring followed by its islands. */
export function listWaterPolygons(mesh: WaterMesh, bounds: Bounds): LatLng[][][] {
  const box = projectBoundsToGrid(bounds);
  const { minX, minY, maxX, maxY } = box;
  const triangles = mesh.findTriangles(box).map(triangle => mesh.getCorners(triangle));
  const rectangle = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Intersection, triangles, [rectangle], tree, FillRule.NonZero);
  return collectPolygons(tree);
}
