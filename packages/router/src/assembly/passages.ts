import { OFFSET_TOLERANCE_M } from '../format/waterwayLayout';
import { getOverlapM } from '../search/steps';
import { isReversal, type Track, type TrackStep } from './Track';

/** Extents of one structure that a leg meets within this distance, such as two gates, are one passage. */
const MAX_EXTENT_GAP_M = 500;

/** The part of the route that lies in or beneath one structure. */
export interface Passage {
  structure: number;
  /** The legs on which the boat enters and leaves; they differ when a via point lies in the structure. */
  firstLegIndex: number;
  lastLegIndex: number;
  startM: number;
  endM: number;
}

/** Lists the extents that a step overlaps or, for points, touches, in the order of travel. */
function listStepPassages({ waterways }: Track, { step, legIndex, startM, endM }: TrackStep): Passage[] {
  if (step.kind !== 'line') {
    return [];
  }
  const { edgeExtentStarts, extentStructures, extentStartsM, extentEndsM } = waterways.sections;
  const direction = step.toM < step.fromM ? -1 : 1;
  const passages = [];
  for (let extent = edgeExtentStarts[step.edge]; extent < edgeExtentStarts[step.edge + 1]; extent += 1) {
    const offsetsM = [extentStartsM[extent], extentEndsM[extent]];
    const minOverlapM = offsetsM[1] > offsetsM[0] ? OFFSET_TOLERANCE_M : -OFFSET_TOLERANCE_M;
    if (getOverlapM(step, offsetsM[0], offsetsM[1]) >= minOverlapM) {
      const distancesM = offsetsM.map(offsetM =>
        Math.min(endM, Math.max(startM, startM + direction * (offsetM - step.fromM))),
      );
      passages.push({
        structure: extentStructures[extent],
        firstLegIndex: legIndex,
        lastLegIndex: legIndex,
        startM: Math.min(...distancesM),
        endM: Math.max(...distancesM),
      });
    }
  }
  return passages.sort((first, second) => first.startM - second.startM);
}

/** Lists the distances at which the boat reaches a position without going beyond it. */
function listTurningDistancesM({ steps, lengthM }: Track): number[] {
  const reversals = steps.filter(({ step }, index) => index > 0 && isReversal(steps[index - 1].step, step));
  return [0, ...reversals.map(({ startM }) => startM), lengthM];
}

/** Lists the structures that the boat passes, in order. A point at which it starts, ends or turns back is not passed. */
export function listPassages(track: Track): Passage[] {
  const passages: Passage[] = [];
  const latestByStructure = new Map<number, Passage>();
  for (const trackStep of track.steps) {
    for (const passage of listStepPassages(track, trackStep)) {
      const latest = latestByStructure.get(passage.structure);
      const maxGapM = latest?.lastLegIndex === passage.firstLegIndex ? MAX_EXTENT_GAP_M : 2 * OFFSET_TOLERANCE_M;
      if (latest !== undefined && passage.startM - latest.endM <= maxGapM) {
        latest.endM = Math.max(latest.endM, passage.endM);
        latest.lastLegIndex = passage.lastLegIndex;
      } else {
        latestByStructure.set(passage.structure, passage);
        passages.push(passage);
      }
    }
  }
  const turningDistancesM = listTurningDistancesM(track);
  return passages.filter(({ startM, endM }) =>
    turningDistancesM.every(turnM => startM < turnM - OFFSET_TOLERANCE_M || endM > turnM + OFFSET_TOLERANCE_M),
  );
}
