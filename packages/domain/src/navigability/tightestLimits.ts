import type { BoatProfile } from '../boat';
import type { StructureLimits } from './limits';
import { assessStructure } from './structure';

/** Exceeds every limit, so that its violations list a structure's limits. */
const OVERSIZED_BOAT: BoatProfile = {
  type: 'motor',
  lengthM: Infinity,
  beamM: Infinity,
  draftM: Infinity,
  airDraftM: Infinity,
  cruiseKmh: 1,
};

/** Returns the lowest, the narrowest and the shortest of `structures`, which stand for all of them in a map cluster. */
export function selectTightestLimits(structures: readonly StructureLimits[]): StructureLimits[] {
  const tightestByReason = new Map<string, { limits: StructureLimits; available: number }>();
  for (const limits of structures) {
    for (const { reason, available } of assessStructure(limits, OVERSIZED_BOAT).violations) {
      if (available !== null && available < (tightestByReason.get(reason)?.available ?? Infinity)) {
        tightestByReason.set(reason, { limits, available });
      }
    }
  }
  return [...new Set([...tightestByReason.values()].map(({ limits }) => limits))];
}
