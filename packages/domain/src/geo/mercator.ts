import type { Bounds, LatLng } from './coordinates';
import { RADIANS_PER_DEGREE } from './spherical';

const MAX_MERCATOR_LATITUDE = 85.0511287798;

/** The side of a map tile in points; the world is `TILE_SIZE * 2 ** zoom` points wide. */
export const TILE_SIZE = 256;

/** A Web Mercator position: (0, 0) is the north-west corner of the world and (1, 1) the south-east corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: LatLng): MercatorPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): LatLng {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

export function getTileBounds({ zoom, x, y }: TileCoordinates): Bounds {
  const tileCount = 2 ** zoom;
  const northWest = unprojectFromMercator({ x: x / tileCount, y: y / tileCount });
  const southEast = unprojectFromMercator({ x: (x + 1) / tileCount, y: (y + 1) / tileCount });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** Returns the tiles at `zoom` that intersect `bounds`. */
export function listTiles(bounds: Bounds, zoom: number): TileCoordinates[] {
  const tileCount = 2 ** zoom;
  const getTileIndex = (fraction: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(fraction * tileCount)));
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const tiles = [];
  for (let y = getTileIndex(northWest.y); y <= getTileIndex(southEast.y); y += 1) {
    for (let x = getTileIndex(northWest.x); x <= getTileIndex(southEast.x); x += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}
