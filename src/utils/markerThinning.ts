import { isWithinBounds, type LatLng, type MercatorPoint, projectToMercator } from '@keelway/domain/geo';

import type { MapViewport } from '../services/map';
import { getWorldSize, growBounds } from './mapCamera';

export interface MarkerCandidate {
  position: LatLng;
  /** No later candidate is kept within the sum of the two radii, in points. */
  radius: number;
}

/** Keeps up to `maxCount` candidates near the viewport that do not overlap; an earlier candidate wins. */
export function thinMarkers<Candidate extends MarkerCandidate>(
  candidates: readonly Candidate[],
  viewport: MapViewport,
  maxCount: number,
): Candidate[] {
  const bounds = growBounds(viewport.bounds, 0.5);
  const worldSize = getWorldSize(viewport.zoom);
  const keptMarkers: { candidate: Candidate; point: MercatorPoint }[] = [];
  for (const candidate of candidates) {
    if (keptMarkers.length === maxCount || !isWithinBounds(candidate.position, bounds)) {
      continue;
    }
    const point = projectToMercator(candidate.position);
    const isOverlapping = keptMarkers.some(
      other =>
        Math.hypot(other.point.x - point.x, other.point.y - point.y) * worldSize <
        other.candidate.radius + candidate.radius,
    );
    if (!isOverlapping) {
      keptMarkers.push({ candidate, point });
    }
  }
  return keptMarkers.map(({ candidate }) => candidate);
}
