import type { LatLng } from '@keelway/domain/geo';
import {
  type Join,
  locatePoint,
  projectToGrid,
  type WaterMesh,
  type WaterwayModel,
  type WritableMesh,
} from '@keelway/router/format';
import { isPositive, type Path64, pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import Flatbush from 'flatbush';

import { GridLine } from './GridLine';
import type { TiledRings } from './mesh/TiledRings';
import { roundPoint } from './shapes';

const MIN_TIDAL_RANGE_M = 1;
/** Triangles within one cell of this many grid units, about 5 km, share their nearest station. */
const CELL_SIZE = 2 ** 16;

export interface TideStation {
  position: LatLng;
  rangeM: number;
}

/** The range is that between the lowest and the highest astronomical tide. Non-commercial stations are left out. */
export async function loadTideStations(): Promise<TideStation[]> {
  const { stations } = await import('@neaps/tide-database');
  return stations.flatMap(({ kind, latitude, longitude, license, astronomical_bounds: bounds }) =>
    kind === 'tide' && license.commercial_use && bounds
      ? [{ position: { lat: latitude, lon: longitude }, rangeM: bounds.hat - bounds.lat }]
      : [],
  );
}

function hasPositiveWinding(rings: readonly Path64[], point: Path64[number]): boolean {
  const containingRings = rings.filter(ring => pointInPolygon(point, ring) === PointInPolygonResult.IsInside);
  return containingRings.reduce((winding, ring) => winding + (isPositive(ring) ? 1 : -1), 0) > 0;
}

/** Marks the triangles of the sea whose nearest station has a tidal range of 1 m or more. */
export function markTidalWater(mesh: WritableMesh, sea: TiledRings, stations: readonly TideStation[]): void {
  if (stations.length === 0) {
    return;
  }
  const index = new Flatbush(stations.length);
  for (const { position } of stations) {
    const { x, y } = projectToGrid(position);
    index.add(x, y);
  }
  index.finish();

  for (const tileKey of sea.listTileKeys()) {
    const seaRings = sea.getPaths(tileKey);
    const isSeaByBody = new Map<number, boolean>();
    const isTidalByCell = new Map<number, boolean>();
    for (let triangle = mesh.tileStarts[tileKey]; triangle < mesh.tileStarts[tileKey + 1]; triangle += 1) {
      const centroid = mesh.getCentroid(triangle);
      const body = mesh.getBody(triangle);
      const isSea = isSeaByBody.get(body) ?? hasPositiveWinding(seaRings, roundPoint(centroid));
      isSeaByBody.set(body, isSea);
      const cell = Math.floor(centroid.x / CELL_SIZE) * CELL_SIZE + Math.floor(centroid.y / CELL_SIZE);
      const isTidal =
        isTidalByCell.get(cell) ?? stations[index.neighbors(centroid.x, centroid.y, 1)[0]].rangeM >= MIN_TIDAL_RANGE_M;
      isTidalByCell.set(cell, isTidal);
      if (isSea && isTidal) {
        mesh.markTidal(triangle);
      }
    }
  }
}

/** Returns `graph` with the edges marked as tidal that lead from a join over tidal water. */
export function markTidalEdges(mesh: WaterMesh, graph: WaterwayModel, joins: readonly Join[]): WaterwayModel {
  const tidalNodes = new Set(joins.filter(join => mesh.isTidal(join.point.triangle)).map(join => join.node));
  const edges = graph.edges.map(edge => {
    if (!tidalNodes.has(edge.fromNode) && !tidalNodes.has(edge.toNode)) {
      return edge;
    }
    const line = GridLine.fromCoordinates(edge.coordinates);
    const isOnWater = locatePoint(mesh, line.getPoint(line.lengthM / 2)) !== null;
    return isOnWater || edge.facts.isOpenWater ? { ...edge, facts: { ...edge.facts, isTidal: true } } : edge;
  });
  return { ...graph, edges };
}
