import type { WaterwayModel } from '@keelway/router/format';

import type { ChainIndex } from './graph/ChainIndex';
import { buildWaterwayModel } from './graph/edges';
import { NO_LIMITS } from './graph/restrictions';
import type { SimpleGeometry } from './input/sourceFeature';
import { findCuts, listCulvertEnds } from './structures/barriers';
import { ChamberFinder } from './structures/chambers';
import { placeCovers } from './structures/covers';
import { placeLimitSites } from './structures/limitSites';
import { placeLocks } from './structures/locks';
import type { OverheadFeature } from './structures/OverheadFeature';
import { type OverheadPoint, placeOverheads } from './structures/overheads';
import type { WaterwayCollector } from './WaterwayCollector';

export interface Barrier {
  geometry: SimpleGeometry;
  /** `dam` is a weir, dam or waterfall; `lock` is a lock gate or lock area; `culvert` is one end of a culvert. */
  kind: 'dam' | 'lock' | 'culvert';
}

export interface WaterwayResult {
  graph: WaterwayModel;
  barriers: Barrier[];
  overheadPoints: OverheadPoint[];
  /** The bridges and cables that are mapped as lines or outlines. */
  overheadLines: OverheadFeature[];
  unattachedLockCount: number;
  /** The number of weirs, dams and waterfalls that cut a line. */
  barrierCount: number;
}

/** Attaches the collected structures to the chains of `index`, and cuts those at barriers. */
export function buildWaterways(index: ChainIndex, collector: WaterwayCollector): WaterwayResult {
  const { locks, limitSites, overheads, barriers, prohibitedAreas } = collector;
  const { chains } = index;
  const { chambers, lockRanges, restrictions, unattachedPointCount } = new ChamberFinder(index, locks);
  const placedOverheads = placeOverheads(index, overheads);
  const cutsByBarrier = findCuts(index, barriers, lockRanges);
  const placements = [
    ...placeLocks(chambers.listGroups().flat()),
    ...placedOverheads.placements,
    ...placeCovers(chains),
  ];
  const prohibitions = prohibitedAreas
    .flatMap(rings => index.findRangesInside(rings))
    .map(range => ({ ...range, limits: { ...NO_LIMITS, deniesMotorboats: true, deniesCanoes: true } }));
  const lockGeometries = [...locks.gates, ...locks.areas].map(feature => feature.geometry);
  return {
    graph: buildWaterwayModel(chains, {
      placements,
      restrictions: [...restrictions, ...prohibitions, ...placeLimitSites(index, limitSites)],
      cuts: cutsByBarrier.flat(),
    }),
    barriers: [
      ...barriers.map((geometry): Barrier => ({ geometry, kind: 'dam' })),
      ...lockGeometries.map((geometry): Barrier => ({ geometry, kind: 'lock' })),
      ...listCulvertEnds(chains).map((geometry): Barrier => ({ geometry, kind: 'culvert' })),
    ],
    overheadPoints: placedOverheads.points,
    overheadLines: overheads.filter(feature => feature.shape !== 'point'),
    unattachedLockCount: unattachedPointCount,
    barrierCount: cutsByBarrier.filter(cuts => cuts.length > 0).length,
  };
}
