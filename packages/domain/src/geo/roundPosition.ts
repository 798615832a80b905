import type { LatLng } from './coordinates';

/** Snaps `position` to a grid, so that nearby positions share a cache key. */
export function roundPosition({ lat, lon }: LatLng, gridSizeDeg: number): LatLng {
  const cellsPerDegree = Math.round(1 / gridSizeDeg);
  return {
    lat: Math.round(lat * cellsPerDegree) / cellsPerDegree,
    lon: Math.round(lon * cellsPerDegree) / cellsPerDegree,
  };
}
