import { ApiError } from '@keelway/domain/api';

import type { Leg } from '../search/steps';
import type { Snap } from './snapCandidates';

/** The snapped stops, and the leg after each but the last. */
export interface Path {
  snaps: Snap[];
  legs: Leg[];
}

type LegFinder = (from: Snap, to: Snap) => Leg | null;

function createNoRouteError(legIndex: number): ApiError {
  return new ApiError('NO_ROUTE', `No waterway leads from stop ${legIndex + 1} to stop ${legIndex + 2}`, { legIndex });
}

/** Returns the components that every stop can snap to, by ascending sum of the gaps. */
function rankSharedComponents(candidatesByStop: Snap[][]): number[] {
  let totals = [...new Set(candidatesByStop[0].map(snap => snap.component))].map(component => ({ component, gapM: 0 }));
  candidatesByStop.forEach((candidates, stopIndex) => {
    totals = totals.flatMap(({ component, gapM }) => {
      const nearest = candidates.find(snap => snap.component === component);
      return nearest === undefined ? [] : [{ component, gapM: gapM + nearest.gapM }];
    });
    if (totals.length === 0) {
      throw createNoRouteError(stopIndex - 1);
    }
  });
  return totals.sort((first, second) => first.gapM - second.gapM).map(total => total.component);
}

/**
 * Snaps each stop to its nearest candidate from which the route can be completed, and finds the legs.
 * `candidatesByStop` lists each stop's candidates nearest first. Throws POINT_OFF_WATERWAY or NO_ROUTE.
 */
export function connectStops(candidatesByStop: Snap[][], findLeg: LegFinder): Path {
  const stopIndex = candidatesByStop.findIndex(candidates => candidates.length === 0);
  if (stopIndex >= 0) {
    throw new ApiError('POINT_OFF_WATERWAY', 'Point is not on a navigable waterway', { stopIndex });
  }

  const deadEnds = new Set<Snap>();
  let failedLegIndex = 0;

  function completePath(from: Snap, legIndex: number): Path | null {
    if (legIndex === candidatesByStop.length - 1) {
      return { snaps: [from], legs: [] };
    }
    for (const to of candidatesByStop[legIndex + 1]) {
      const leg = to.component === from.component && !deadEnds.has(to) ? findLeg(from, to) : null;
      const rest = leg && completePath(to, legIndex + 1);
      if (leg && rest) {
        return { snaps: [from, ...rest.snaps], legs: [leg, ...rest.legs] };
      }
    }
    deadEnds.add(from);
    failedLegIndex = Math.max(failedLegIndex, legIndex);
    return null;
  }

  for (const component of rankSharedComponents(candidatesByStop)) {
    for (const start of candidatesByStop[0].filter(snap => snap.component === component)) {
      const path = completePath(start, 0);
      if (path !== null) {
        return path;
      }
    }
  }
  throw createNoRouteError(failedLegIndex);
}
