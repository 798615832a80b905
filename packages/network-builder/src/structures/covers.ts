import { isDeepStrictEqual } from 'node:util';

import { type Chain, type ChainRange, getLocationPoint, getRangeMiddle } from '../graph/chains';
import type { Placement } from '../graph/edges';
import type { Cover } from '../tags/lineTags';
import { createFixedSpan } from '../tags/spanTags';

function listCoveredRanges(chain: Chain): (ChainRange & { cover: Cover })[] {
  const ranges: (ChainRange & { cover: Cover })[] = [];
  for (const { startM, endM, attributes } of chain.stretches) {
    const { cover } = attributes;
    const previous = ranges.at(-1);
    if (previous?.endM === startM && isDeepStrictEqual(previous.cover, cover)) {
      previous.endM = endM;
    } else if (cover && !attributes.isBarrier) {
      ranges.push({ chain, startM, endM, cover });
    }
  }
  return ranges;
}

/** Returns a structure for each tunnel, and for each line whose height limit does not parse. */
export function placeCovers(chains: readonly Chain[]): Placement[] {
  return chains.flatMap(listCoveredRanges).map(({ cover: { kind, name, clearanceM }, ...range }) => ({
    ...range,
    structure: {
      limits: {
        kind,
        spans: [createFixedSpan(clearanceM)],
        chamberLengthM: null,
        chamberWidthM: null,
      },
      name,
      position: getLocationPoint(getRangeMiddle(range)),
      hours: null,
      vhf: null,
      extents: [],
    },
  }));
}
