import {
  type Bounds,
  METERS_PER_DEGREE,
  projectToMercator,
  RADIANS_PER_DEGREE,
  TILE_SIZE,
  unprojectFromMercator,
} from '@keelway/domain/geo';

import type { MapCamera } from '../services/map';

const MAX_FIT_ZOOM = 16;

export interface Size {
  width: number;
  height: number;
}

/** The world's width in points at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the north-up camera that fits `bounds` into an area of `size` points, between its `margins`. */
export function fitCamera(bounds: Bounds, size: Size, margins = { top: 0, bottom: 0 }): MapCamera {
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const worldSize = Math.min(
    Math.max(1, size.width) / (southEast.x - northWest.x),
    Math.max(1, size.height - margins.top - margins.bottom) / (southEast.y - northWest.y),
  );
  const zoom = Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE));
  const centerY = (northWest.y + southEast.y) / 2 + (margins.bottom - margins.top) / 2 / getWorldSize(zoom);
  return {
    center: unprojectFromMercator({ x: (northWest.x + southEast.x) / 2, y: centerY }),
    zoom,
    headingDeg: 0,
  };
}

/** Grows `bounds` on each side by `fraction` of their size, within the valid coordinate range. */
export function growBounds({ west, south, east, north }: Bounds, fraction: number): Bounds {
  const lonPadding = (east - west) * fraction;
  const latPadding = (north - south) * fraction;
  return {
    west: Math.max(-180, west - lonPadding),
    south: Math.max(-90, south - latPadding),
    east: Math.min(180, east + lonPadding),
    north: Math.min(90, north + latPadding),
  };
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}
