import type { RouteSegment } from '../route';
import { getCurrentDelayMin } from './durationBreakdown';

/** Still water up to this length, such as a lock and its approaches, does not end a stretch. */
const MAX_STILL_WATER_KM = 3;

/** Consecutive segments of one waterway on which the current runs the same way. */
interface CurrentStretch {
  name: string | null;
  startKm: number;
  endKm: number;
  /** The mean over the stretch's length; positive in the direction of travel. */
  flowKmh: number;
  isTypical: boolean;
  /** Negative when the current saves time; null without headway. */
  delayMin: number | null;
}

function continuesStretch(previous: RouteSegment, segment: RouteSegment): boolean {
  return (
    segment.startKm - previous.endKm <= MAX_STILL_WATER_KM &&
    previous.name === segment.name &&
    previous.flowSource === segment.flowSource &&
    Math.sign(previous.flowKmh) === Math.sign(segment.flowKmh)
  );
}

function summarizeStretch(segments: RouteSegment[]): CurrentStretch {
  const { name, startKm, flowSource } = segments[0];
  const { endKm } = segments[segments.length - 1];
  const weightedFlow = segments.reduce((sum, segment) => sum + segment.flowKmh * (segment.endKm - segment.startKm), 0);
  const hasHeadway = segments.every(segment => segment.effectiveSpeedKmh > 0);
  return {
    name,
    startKm,
    endKm,
    flowKmh: weightedFlow / (endKm - startKm),
    isTypical: flowSource === 'typical',
    delayMin: hasHeadway ? segments.reduce((sum, segment) => sum + getCurrentDelayMin(segment), 0) : null,
  };
}

export function listCurrentStretches(segments: readonly RouteSegment[]): CurrentStretch[] {
  const groups: RouteSegment[][] = [];
  for (const segment of segments.filter(({ flowKmh, startKm, endKm }) => flowKmh !== 0 && endKm > startKm)) {
    const group = groups.at(-1);
    if (group && continuesStretch(group[group.length - 1], segment)) {
      group.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups.map(summarizeStretch);
}
