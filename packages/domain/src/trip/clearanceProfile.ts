import type { RouteResponse, RouteStructure } from '../route';

export type ClearanceStatus = 'blocked' | 'unknown' | 'open' | 'under';

const RANKS = { blocked: 0, unknown: 1, lowest: 2, open: 3, under: 4 };

export interface ClearanceBar {
  structure: RouteStructure;
  status: ClearanceStatus;
  /** The closed height of a span that must open; null when unknown. */
  heightM: number | null;
}

function listBars({ structures, warnings, dataGaps }: RouteResponse): ClearanceBar[] {
  const tooLowIndexes = new Set(
    warnings.filter(({ code }) => code === 'CLEARANCE').map(warning => warning.structureIndex),
  );
  // A notice without a figure may have lowered the mapped height.
  const unknownIndexes = new Set(
    dataGaps.filter(({ kind }) => kind === 'clearance' || kind === 'noticeLimit').map(gap => gap.structureIndex),
  );
  return structures.flatMap((structure, index): ClearanceBar[] => {
    if (tooLowIndexes.has(index)) {
      return [{ structure, status: 'blocked', heightM: structure.clearanceM }];
    }
    if (unknownIndexes.has(index) && structure.kind !== 'lock') {
      return [{ structure, status: 'unknown', heightM: null }];
    }
    if (structure.passage === 'open') {
      return [{ structure, status: 'open', heightM: structure.closedClearanceM }];
    }
    return structure.clearanceM === null ? [] : [{ structure, status: 'under', heightM: structure.clearanceM }];
  });
}

function sortByImportance(bars: ClearanceBar[], minClearanceM: number | null): ClearanceBar[] {
  const getRank = ({ status, heightM }: ClearanceBar): number =>
    RANKS[status === 'under' && heightM === minClearanceM ? 'lowest' : status];
  return bars.sort((first, second) => getRank(first) - getRank(second) || (first.heightM ?? 0) - (second.heightM ?? 0));
}

/**
 * Returns the route's overhead structures in route order. Of those closer together than `minSpacingKm`, it keeps the
 * one that matters most, so a chart never hides a problem behind an easy bridge.
 */
export function createClearanceProfile(route: RouteResponse, minSpacingKm: number): ClearanceBar[] {
  const keptBars: ClearanceBar[] = [];
  for (const bar of sortByImportance(listBars(route), route.minClearanceM)) {
    if (keptBars.every(kept => Math.abs(kept.structure.distanceKm - bar.structure.distanceKm) >= minSpacingKm)) {
      keptBars.push(bar);
    }
  }
  return keptBars.sort((first, second) => first.structure.distanceKm - second.structure.distanceKm);
}
