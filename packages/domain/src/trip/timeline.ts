import { subtractLengthM } from '../navigability';
import type { RouteResponse, RouteStructure } from '../route';
import { getTimeAtDistance, type RouteTiming } from '../timing';

/** A bridge with at least this much spare height needs no attention. */
const EASY_SPARE_HEIGHT_M = 1;
const MIN_COLLAPSED_COUNT = 3;

interface TimelinePosition {
  distanceKm: number;
  timeMs: number;
}

export interface StructureEntry extends TimelinePosition {
  kind: 'structure';
  structure: RouteStructure;
  spareHeightM: number | null;
  waitMin: number;
  isOutOfService: boolean;
  isBlocking: boolean;
}

export type TimelineEntry =
  | StructureEntry
  | (TimelinePosition & { kind: 'stop'; stopIndex: number })
  | (TimelinePosition & { kind: 'overnight'; stageIndex: number; resumeMs: number })
  | (TimelinePosition & { kind: 'easyRun'; entries: StructureEntry[]; minSpareHeightM: number });

/** Clearance minus air draft, in whole centimetres; null when the clearance is unknown or unlimited. */
function getSpareHeightM(clearanceM: number | null, airDraftM: number): number | null {
  return clearanceM === null ? null : subtractLengthM(clearanceM, airDraftM);
}

function isEasy(entry: TimelineEntry): entry is StructureEntry & { spareHeightM: number } {
  return (
    entry.kind === 'structure' &&
    entry.structure.passage === 'under' &&
    entry.structure.fit === 'passable' &&
    !entry.isBlocking &&
    entry.spareHeightM !== null &&
    entry.spareHeightM >= EASY_SPARE_HEIGHT_M
  );
}

function collapseEasyRuns(entries: readonly TimelineEntry[]): TimelineEntry[] {
  const collapsed: TimelineEntry[] = [];
  let run: (StructureEntry & { spareHeightM: number })[] = [];
  // The last entry is the destination, which ends the last run.
  for (const entry of entries) {
    if (isEasy(entry)) {
      run.push(entry);
      continue;
    }
    if (run.length >= MIN_COLLAPSED_COUNT) {
      const { distanceKm, timeMs } = run[0];
      const minSpareHeightM = Math.min(...run.map(easy => easy.spareHeightM));
      collapsed.push({ kind: 'easyRun', distanceKm, timeMs, entries: run, minSpareHeightM });
    } else {
      collapsed.push(...run);
    }
    collapsed.push(entry);
    run = [];
  }
  return collapsed;
}

/** Lists the stops, structures and overnight stops in route order, with runs of easy bridges collapsed. */
export function createTimeline(route: RouteResponse, timing: RouteTiming, airDraftM: number): TimelineEntry[] {
  const blockedIndexes = new Set(
    route.warnings.filter(warning => warning.isBlocking).map(warning => warning.structureIndex),
  );
  const stops = route.stops.map(({ distanceKm }, stopIndex): TimelineEntry => {
    const isDestination = stopIndex === route.stops.length - 1;
    const timeMs = stopIndex === 0 ? timing.departureMs : getTimeAtDistance(timing, distanceKm);
    return { kind: 'stop', stopIndex, distanceKm, timeMs: isDestination ? (timing.arrivalMs ?? timeMs) : timeMs };
  });
  const overnights = timing.pauses.map(({ distanceKm, arrivalMs, resumeMs }, stageIndex): TimelineEntry => ({
    kind: 'overnight',
    stageIndex,
    distanceKm,
    timeMs: arrivalMs,
    resumeMs,
  }));
  const structures = timing.structures.map(({ structureIndex, arrivalMs, waitMin, isOutOfService }): TimelineEntry => {
    const structure = route.structures[structureIndex];
    return {
      kind: 'structure',
      structure,
      distanceKm: structure.distanceKm,
      timeMs: arrivalMs,
      spareHeightM: getSpareHeightM(structure.clearanceM, airDraftM),
      waitMin,
      isOutOfService,
      isBlocking: blockedIndexes.has(structureIndex),
    };
  });
  // The sort is stable: at one distance a stop comes before a structure, and the destination comes last.
  const entries = [...stops.slice(0, -1), ...overnights, ...structures, ...stops.slice(-1)];
  return collapseEasyRuns(entries.sort((first, second) => first.distanceKm - second.distanceKm));
}
