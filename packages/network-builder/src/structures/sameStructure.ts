// Decides whether two crossings of one kind that are `distanceM` apart along a chain are one structure.
// A merge hides the unknown height of the one behind the known height, or the opening span, of the other.
import { hasMovableSpan } from '@keelway/domain/navigability';

import { OFFSET_TOLERANCE_M } from '../graph/chains';
import type { OverheadTags } from '../tags/overheadTags';
import { hasTextConflict } from '../tags/textConflict';
import type { Crossing } from './overheadCrossings';

/** The lines of one bridge, such as two carriageways, are within this distance of its seamark. */
export const SAME_BRIDGE_RADIUS_M = 25;
/** The lines on one deck, such as a street and its cycleways, are within this distance of its seamark. */
export const SAME_DECK_RADIUS_M = 12;

/** Seamarks are separate structures in series, unless one repeats another or is the point on another's line. */
function isSameSeamark(added: Crossing, existing: Crossing, distanceM: number): boolean {
  if (hasTextConflict(added.tags.name, existing.tags.name) || added.tags.spans.length !== existing.tags.spans.length) {
    return false;
  }
  const isPointAndLine = (added.features[0].shape === 'point') !== (existing.features[0].shape === 'point');
  return distanceM <= OFFSET_TOLERANCE_M || (isPointAndLine && distanceM <= SAME_DECK_RADIUS_M);
}

/** `nearestLine` is the first line that was merged with `seamark`, which is the one that the seamark describes. */
function isDescribedBySeamark(
  line: OverheadTags,
  seamark: OverheadTags,
  nearestLine: OverheadTags | undefined,
  distanceM: number,
): boolean {
  const isOnDeck = distanceM <= SAME_DECK_RADIUS_M;
  if (seamark.use === 'utility') {
    return line.use === 'utility' && (isOnDeck || nearestLine === undefined);
  }
  if (line.use === 'utility') {
    return isOnDeck && !hasMovableSpan(seamark);
  }
  if (hasMovableSpan(line) !== hasMovableSpan(seamark)) {
    // The road over an opening bridge often has only `bridge=yes`, as does a fixed railway bridge beside it.
    return (
      isOnDeck && (nearestLine === undefined || (line.use === nearestLine.use && line.layer === nearestLine.layer))
    );
  }
  return isOnDeck || nearestLine === undefined || line.layer >= nearestLine.layer;
}

/** Expects the seamarks to be added first, then the other lines, nearest first, and the other outlines last. */
export function isSameStructure(added: Crossing, existing: Crossing, distanceM: number): boolean {
  if (added.tags.isSeamark) {
    return isSameSeamark(added, existing, distanceM);
  }
  if (distanceM < added.halfLengthM && existing.tags.use !== 'utility') {
    return true;
  }
  if (distanceM > SAME_BRIDGE_RADIUS_M) {
    return false;
  }
  if (!existing.tags.isSeamark) {
    return hasMovableSpan(added.tags) === hasMovableSpan(existing.tags);
  }
  const nearestLine = existing.features.find(({ shape }) => shape === 'line' || shape === 'aqueduct')?.tags;
  return isDescribedBySeamark(added.tags, existing.tags, nearestLine, distanceM);
}
