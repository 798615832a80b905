// The counterpart of structures/sameStructure for the walls and spans over open water.
import { hasMovableSpan } from '@keelway/domain/navigability';
import type { StructureModel } from '@keelway/router/format';

import { SAME_DECK_RADIUS_M } from '../../structures/sameStructure';
import { hasKnownHeight } from '../../tags/spanTags';
import { SPAN_RADIUS_M, type Wall } from './wall';

/** A structure that an edge across a wall passes. */
export interface Passage {
  structure: StructureModel;
  offsetM: number;
  /** The structure is a mapped span, and not the line of a wall. */
  isSpan: boolean;
}

/** Returns whether `span`, which is `gapM` from `wall`, describes the structure of that wall. */
export function isSpanOfWall({ limits }: StructureModel, { structure }: Wall, gapM: number): boolean {
  if (structure?.limits.kind !== limits.kind) {
    return false;
  }
  return gapM <= (hasMovableSpan(limits) === hasMovableSpan(structure.limits) ? SPAN_RADIUS_M : SAME_DECK_RADIUS_M);
}

/** Returns whether `passage` is a further line, without a height of its own, of the structure of `known`. */
export function isRepeatedPassage(passage: Passage, known: Passage): boolean {
  const { limits } = passage.structure;
  if (limits.kind !== known.structure.limits.kind || hasKnownHeight(limits)) {
    return false;
  }
  const distanceM = Math.abs(passage.offsetM - known.offsetM);
  if (hasMovableSpan(limits) !== hasMovableSpan(known.structure.limits)) {
    return known.isSpan && distanceM <= SAME_DECK_RADIUS_M;
  }
  return distanceM <= (limits.kind === 'bridge' ? SPAN_RADIUS_M : SAME_DECK_RADIUS_M);
}
