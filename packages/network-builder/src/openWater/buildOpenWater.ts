import { type Bounds, getBounds, padBounds } from '@keelway/domain/geo';
import { listTileKeys, type OpenWaterModel, projectBoundsToGrid } from '@keelway/router/format';

import type { WaterwayResult } from '../buildWaterways';
import { getGeometryBounds } from '../geometry/positions';
import { markClosedLakes } from './access';
import { addJoins } from './joins/addJoins';
import { buildMesh } from './mesh/buildMesh';
import { markTrunk } from './mesh/markTrunk';
import { TiledRings } from './mesh/TiledRings';
import type { OpenWaterCollector } from './OpenWaterCollector';
import { bufferLine, listTrianglesInside } from './shapes';
import { markTidalEdges, markTidalWater, type TideStation } from './tides';
import { addCrossings } from './walls/addCrossings';
import { MAX_BRIDGE_ARM_M, WALL_HALF_WIDTH_M } from './walls/wall';
import { WallPlanner } from './walls/WallPlanner';

export interface OpenWaterResult extends OpenWaterModel {
  /** Replaces the given graph: it has nodes at the joins, and edges under the bridges and cables over open water. */
  graph: WaterwayResult['graph'];
  /** The number of locks, bridges, cables and dams that stand in water too wide to close. */
  openObstacleCount: number;
}

/** Returns the tiles that a wall may reach. */
function findWallTiles({ graph, barriers, overheadPoints, overheadLines }: WaterwayResult): Set<number> {
  const tileKeys = new Set<number>();
  function addBounds(bounds: Bounds): void {
    listTileKeys(projectBoundsToGrid(padBounds(bounds, MAX_BRIDGE_ARM_M))).forEach(tileKey => tileKeys.add(tileKey));
  }
  [...graph.structures, ...overheadPoints].forEach(({ position }) => addBounds(getBounds([position])));
  barriers.forEach(({ geometry }) => addBounds(getGeometryBounds(geometry)));
  overheadLines.forEach(feature => addBounds(feature.getBounds()));
  return tileKeys;
}

/** Builds the mesh and joins it to the line network. `tideStations` may be empty if there is no sea. */
export function buildOpenWater(
  collector: OpenWaterCollector,
  waterways: WaterwayResult,
  tideStations: readonly TideStation[],
  onProgress?: (stage: string, fraction: number) => void,
): OpenWaterResult {
  const source = collector.buildSource();
  const tileKeys = [...new Set([...source.sea.listTileKeys(), ...source.lakes.listTileKeys()])];

  // A wall runs from shore to shore, so it is planned on a first mesh and cut out of the second.
  const wallTiles = findWallTiles(waterways);
  const draftTileKeys = tileKeys.filter(tileKey => wallTiles.has(tileKey));
  const draftMesh = buildMesh(source, draftTileKeys, fraction =>
    onProgress?.('Finding structures over water', fraction),
  );
  const hasHazards = source.hazards.listTileKeys().length > 0;
  const shoreMesh = hasHazards ? buildMesh({ ...source, hazards: new TiledRings() }, draftTileKeys) : draftMesh;
  const plan = new WallPlanner(draftMesh, shoreMesh, waterways);
  const graphWithCrossings = addCrossings(draftMesh, waterways.graph, plan);
  plan.walls.forEach(wall => collector.addWall(bufferLine(wall.line.points, WALL_HALF_WIDTH_M)));

  const mesh = buildMesh(source, tileKeys, fraction => onProgress?.('Triangulating open water', fraction));
  markTidalWater(mesh, source.sea, tideStations);
  collector.tidalLakeShores
    .flatMap(shore => listTrianglesInside(mesh, shore))
    .forEach(triangle => mesh.markTidal(triangle));
  markClosedLakes(mesh, collector.closedLakes);
  onProgress?.('Joining lines to open water', 0);
  const { graph, joins } = addJoins(mesh, graphWithCrossings, plan);
  markTrunk(mesh, joins);
  return {
    mesh,
    joins,
    graph: markTidalEdges(mesh, graph, joins),
    openObstacleCount: plan.openSites.length + plan.openDams.length,
  };
}
