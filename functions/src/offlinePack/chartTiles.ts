import { encodePolyline, getBounds, getTileBounds, type LatLng, listTiles, padBounds } from '@keelway/domain/geo';
import type { ChartTile } from '@keelway/domain/offlinePack';
import type { Waterways } from '@keelway/router/format';
import type { WaterMesh } from '@keelway/router/format/mesh';

import { listWaterPolygons } from './waterPolygons';

/** A tile is about 12 km wide at 54° N. */
const TILE_ZOOM = 11;
const CORRIDOR_RADIUS_M = 5000;

/** Returns the tiles within CORRIDOR_RADIUS_M of any of `positions`. Each waterway is whole, and in one tile only. */
export function createChartTiles(waterways: Waterways, mesh: WaterMesh | null, positions: LatLng[]): ChartTile[] {
  const tiles = positions.flatMap(position =>
    listTiles(padBounds(getBounds([position]), CORRIDOR_RADIUS_M), TILE_ZOOM),
  );
  const uniqueTiles = new Map(tiles.map(tile => [`${tile.x},${tile.y}`, tile]));
  const includedEdges = new Set<number>();

  return [...uniqueTiles.values()].map(tile => {
    const bounds = getTileBounds(tile);
    const edges = new Set(waterways.findChunks(bounds).map(chunk => chunk.edge));
    const newEdges = [...edges].filter(edge => !includedEdges.has(edge));
    newEdges.forEach(edge => includedEdges.add(edge));
    const polygons = mesh ? listWaterPolygons(mesh, bounds) : [];
    return {
      bounds,
      waterPolygons: polygons.map(rings => rings.map(encodePolyline)),
      waterways: newEdges.map(edge => encodePolyline(waterways.getEdgePoints(edge))),
    };
  });
}
