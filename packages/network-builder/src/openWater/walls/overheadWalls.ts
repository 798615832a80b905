import type { LatLng } from '@keelway/domain/geo';
import { projectBoundsToGrid, unprojectFromGrid, type WaterMesh } from '@keelway/router/format';

import { isInsideRings, listPaths } from '../../geometry/positions';
import { createOverheadStructure, type OverheadFeature } from '../../structures/OverheadFeature';
import { BoxIndex } from '../BoxIndex';
import type { GridLine } from '../GridLine';
import { listWallLines, type Wall } from './wall';

function getMiddle(line: GridLine): LatLng {
  return unprojectFromGrid(line.getPoint(line.lengthM / 2));
}

/** A wall has only the tags of its own line: a seamark elsewhere on that line says nothing about this water. */
function listLineWalls(mesh: WaterMesh, feature: OverheadFeature): Wall[] {
  return listWallLines(mesh, feature.getGeometry()).map(line => ({
    line,
    structure: createOverheadStructure(feature.tags, getMiddle(line)),
  }));
}

/** The sides of an outline share one structure. It needs no walls if it only surrounds a bridge line. */
function listOutlineWalls(mesh: WaterMesh, feature: OverheadFeature, lineWalls: BoxIndex<Wall>): Wall[] {
  const geometry = feature.getGeometry();
  const lines = listWallLines(mesh, geometry);
  if (lines.length === 0) {
    return [];
  }
  const hasBridgeLine = lineWalls
    .findNear(lines.flatMap(line => line.points))
    .some(wall => wall.structure?.limits.kind === 'bridge' && isInsideRings(getMiddle(wall.line), listPaths(geometry)));
  const structure = createOverheadStructure(feature.tags, getMiddle(lines[0]));
  return hasBridgeLine && !feature.tags.isSeamark ? [] : lines.map(line => ({ line, structure }));
}

/** Returns a wall for each part of a bridge or cable line, or of a bridge's outline, that is over open water. */
export function listOverheadWalls(mesh: WaterMesh, features: readonly OverheadFeature[]): Wall[] {
  const nearFeatures = features.filter(
    feature => mesh.findTriangles(projectBoundsToGrid(feature.getBounds())).length > 0,
  );
  const lineWalls = nearFeatures
    .filter(({ shape }) => shape === 'line' || shape === 'aqueduct')
    .flatMap(feature => listLineWalls(mesh, feature));
  const index = new BoxIndex(lineWalls, wall => wall.line.points);
  const outlineWalls = nearFeatures
    .filter(({ shape }) => shape === 'outline')
    .flatMap(feature => listOutlineWalls(mesh, feature, index));
  return [...lineWalls, ...outlineWalls];
}
