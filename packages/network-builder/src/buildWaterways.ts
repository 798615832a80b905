import type { WaterwayModel } from '@keelway/router/format';

import { ChainIndex } from './graph/ChainIndex';
import { buildChains } from './graph/chains';
import { buildWaterwayModel } from './graph/edges';
import { NO_LIMITS } from './graph/restrictions';
import type { SimpleGeometry } from './input/sourceFeature';
import { findCuts, listCulvertEnds } from './structures/barriers';
import { ChamberFinder } from './structures/chambers';
import { placeCovers } from './structures/covers';
import { placeLocks } from './structures/locks';
import { type Overhead, placeOverheads } from './structures/overheads';
import type { WaterwayCollector } from './WaterwayCollector';

export interface Barrier {
  geometry: SimpleGeometry;
  /** `dam` is a weir, dam or waterfall; `lock` is a lock gate or lock area; `culvert` is one end of a culvert. */
  kind: 'dam' | 'lock' | 'culvert';
}

export interface WaterwayResult {
  graph: WaterwayModel;
  barriers: Barrier[];
  overheads: Overhead[];
  unattachedLockCount: number;
  /** The number of weirs, dams and waterfalls that cut a line. */
  barrierCount: number;
}

/** Joins the collected lines, attaches the structures to them, and cuts them at barriers. */
export function buildWaterways(collector: WaterwayCollector): WaterwayResult {
  const { graph, locks, overheads, barriers, prohibitedAreas } = collector;
  const chains = buildChains(graph);
  const index = new ChainIndex(chains);
  const { chambers, lockRanges, restrictions, unattachedPointCount } = new ChamberFinder(index, chains, locks);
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
      restrictions: [...restrictions, ...prohibitions],
      cuts: cutsByBarrier.flat(),
    }),
    barriers: [
      ...barriers.map((geometry): Barrier => ({ geometry, kind: 'dam' })),
      ...lockGeometries.map((geometry): Barrier => ({ geometry, kind: 'lock' })),
      ...listCulvertEnds(chains).map((geometry): Barrier => ({ geometry, kind: 'culvert' })),
    ],
    overheads: placedOverheads.overheads,
    unattachedLockCount: unattachedPointCount,
    barrierCount: cutsByBarrier.filter(cuts => cuts.length > 0).length,
  };
}
