import type { EdgeFacts } from '@keelway/router/format';

import { getLeast } from '../tags/quantities';
import { type ChainLocation, type ChainRange, createRangeAround, listCoincidentLocations } from './chains';

/** The limits of a point apply this far along each line through it. */
const POINT_LIMIT_RADIUS_M = 10;

/** Limits that a point or an area puts on the lines through it. */
export interface LocalLimits extends Pick<EdgeFacts, 'maxDraftM' | 'clearanceM' | 'maxWidthM'> {
  deniesMotorboats: boolean;
  deniesCanoes: boolean;
}

export const NO_LIMITS: LocalLimits = {
  maxDraftM: null,
  clearanceM: null,
  maxWidthM: null,
  deniesMotorboats: false,
  deniesCanoes: false,
};

/** A range with limits in addition to those of its line, such as the sill of a lock point. */
export interface Restriction extends ChainRange {
  limits: LocalLimits;
}

export function restrictLocation(location: ChainLocation, limits: LocalLimits): Restriction[] {
  return listCoincidentLocations(location).map(coincident => ({
    ...createRangeAround(coincident, POINT_LIMIT_RADIUS_M),
    limits,
  }));
}

export function restrictFacts(facts: EdgeFacts, { limits }: Restriction): EdgeFacts {
  return {
    ...facts,
    maxDraftM: getLeast(facts.maxDraftM, limits.maxDraftM),
    clearanceM: getLeast(facts.clearanceM, limits.clearanceM),
    maxWidthM: getLeast(facts.maxWidthM, limits.maxWidthM),
    motorboatAccess: limits.deniesMotorboats ? 'denied' : facts.motorboatAccess,
    canoeAccess: limits.deniesCanoes ? 'denied' : facts.canoeAccess,
  };
}
