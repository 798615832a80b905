import type { Bounds } from './coordinates';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './spherical';

/** Keeps the longitude padding finite near the poles. */
const MAX_SCALE_LAT = 85;

/** Returns bounds that contain every point within `distanceM` of `bounds`, clamped to valid coordinates. */
export function padBounds({ west, south, east, north }: Bounds, distanceM: number): Bounds {
  const latPadding = distanceM / METERS_PER_DEGREE;
  const polewardLat = Math.min(MAX_SCALE_LAT, Math.max(Math.abs(south), Math.abs(north)) + latPadding);
  const lonPadding = latPadding / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return {
    west: Math.max(-180, west - lonPadding),
    south: Math.max(-90, south - latPadding),
    east: Math.min(180, east + lonPadding),
    north: Math.min(90, north + latPadding),
  };
}
