import { type aisEndpoint, type AisTarget, MAX_AIS_TARGET_COUNT } from '@keelway/domain/ais';
import type { ResponseOf } from '@keelway/domain/api';
import { type Bounds, getDistanceM, isWithinBounds } from '@keelway/domain/geo';
import { MS_PER_SECOND } from '@keelway/domain/time';

import { createCachedLoader } from '../cachedLoader';
import { listCellIds, mergeTargets } from './aisCells';

/** Users who watch the same water share a read. */
const CELL_CACHE_LIMITS = { ttlMs: 3 * MS_PER_SECOND, maxEntryCount: 200 };

type GetTargets = (bounds: Bounds, nowMs: number) => Promise<ResponseOf<typeof aisEndpoint>>;

export function createTargetGetter(readCell: (cellId: string) => Promise<AisTarget[]>): GetTargets {
  const loadCell = createCachedLoader(CELL_CACHE_LIMITS, readCell);

  return async (bounds, nowMs) => {
    const cells = await Promise.all(listCellIds(bounds).map(loadCell));
    const center = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
    const nearestFirst = mergeTargets(cells.flat(), nowMs)
      .filter(target => isWithinBounds(target, bounds))
      .map(target => ({ target, distanceM: getDistanceM(center, target) }))
      .sort((a, b) => a.distanceM - b.distanceM);
    return {
      targets: nearestFirst.slice(0, MAX_AIS_TARGET_COUNT).map(({ target }) => target),
      totalCount: nearestFirst.length,
    };
  };
}
