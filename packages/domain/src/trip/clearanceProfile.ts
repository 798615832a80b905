import type { RouteResponse, RouteStructure } from '../route';

/** In descending order of importance. */
const BAR_STATUSES = ['blocked', 'unknown', 'open', 'under'] as const;
export type ClearanceStatus = (typeof BAR_STATUSES)[number];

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
  const unknownIndexes = new Set(dataGaps.filter(({ kind }) => kind === 'clearance').map(gap => gap.structureIndex));
  return structures.flatMap((structure, index): ClearanceBar[] => {
    if (tooLowIndexes.has(index)) {
      return [{ structure, status: 'blocked', heightM: structure.clearanceM }];
    }
    if (unknownIndexes.has(index)) {
      return [{ structure, status: 'unknown', heightM: null }];
    }
    if (structure.passage === 'open') {
      return [{ structure, status: 'open', heightM: structure.closedClearanceM }];
    }
    return structure.clearanceM === null ? [] : [{ structure, status: 'under', heightM: structure.clearanceM }];
  });
}

function compareImportance(first: ClearanceBar, second: ClearanceBar): number {
  return (
    BAR_STATUSES.indexOf(first.status) - BAR_STATUSES.indexOf(second.status) ||
    (first.heightM ?? 0) - (second.heightM ?? 0)
  );
}

/**
 * Returns the route's overhead structures in route order. Of those closer together than `minSpacingKm`, it keeps the
 * one that matters most, so a chart never hides a problem behind an easy bridge.
 */
export function createClearanceProfile(route: RouteResponse, minSpacingKm: number): ClearanceBar[] {
  const keptBars: ClearanceBar[] = [];
  for (const bar of listBars(route).sort(compareImportance)) {
    if (keptBars.every(kept => Math.abs(kept.structure.distanceKm - bar.structure.distanceKm) >= minSpacingKm)) {
      keptBars.push(bar);
    }
  }
  return keptBars.sort((first, second) => first.structure.distanceKm - second.structure.distanceKm);
}
