import { type AisTarget, getAisFreshness, isWithinAisSpan } from '@keelway/domain/ais';
import { type Bounds, getDistanceM, isWithinBounds } from '@keelway/domain/geo';

import type { MapViewport } from '../../../services/map';

/** The share of the map's native markers that AIS may use. */
const MAX_MARKER_COUNT = 40;
const GRID_CELLS_PER_SPAN = 8;

/** Widens the view to a grid that scales with it, so that a small pan keeps the request. Null when it is too large. */
export function getRequestBounds({ west, south, east, north }: Bounds): Bounds | null {
  const step = 2 ** Math.floor(Math.log2(Math.max(east - west, north - south) / GRID_CELLS_PER_SPAN));
  const bounds = {
    west: Math.floor(west / step) * step,
    south: Math.floor(south / step) * step,
    east: Math.ceil(east / step) * step,
    north: Math.ceil(north / step) * step,
  };
  return west < east && isWithinAisSpan(bounds) ? bounds : null;
}

/** Returns the unexpired targets in view, nearest to the centre first, up to the marker limit. */
export function selectVisibleTargets(
  targets: readonly AisTarget[],
  { bounds, center }: MapViewport,
  nowMs: number,
): { targets: AisTarget[]; isTruncated: boolean } {
  const inView = targets
    .filter(target => getAisFreshness(target, nowMs) !== 'expired' && isWithinBounds(target, bounds))
    .sort((a, b) => getDistanceM(center, a) - getDistanceM(center, b));
  return { targets: inView.slice(0, MAX_MARKER_COUNT), isTruncated: inView.length > MAX_MARKER_COUNT };
}
