import type { BoatProfile } from '../boat';
import type { DataGapKind, Navigability, Warning, WarningReason } from '../route';

/** A boat needs this much above its air draft and below its draft. */
export const SAFETY_MARGIN_M = 0.3;

const CENTIMETERS_PER_METER = 100;

/** A rule that the boat fails. */
export interface Violation extends Pick<Warning, 'code' | 'required' | 'available'> {
  reason: Exclude<WarningReason, 'darkArrival' | 'darkUnderway'>;
}

export interface Verdict {
  /** Each one blocks the boat. */
  violations: Violation[];
  gaps: DataGapKind[];
}

export type Dimension = 'height' | 'depth' | 'width' | 'length';

const DIMENSION_RULES = {
  height: { code: 'CLEARANCE', boatField: 'airDraftM', marginM: SAFETY_MARGIN_M },
  depth: { code: 'DRAFT', boatField: 'draftM', marginM: SAFETY_MARGIN_M },
  width: { code: 'BEAM', boatField: 'beamM', marginM: 0 },
  length: { code: 'BEAM', boatField: 'lengthM', marginM: 0 },
} as const;

export function toCentimeters(meters: number): number {
  return Math.round(meters * CENTIMETERS_PER_METER);
}

/** Returns the room that the boat needs in one dimension, margin included, in whole centimetres as metres. */
export function getRequiredM(boat: BoatProfile, dimension: Dimension): number {
  const { boatField, marginM } = DIMENSION_RULES[dimension];
  return (toCentimeters(boat[boatField]) + toCentimeters(marginM)) / CENTIMETERS_PER_METER;
}

/** Returns the largest boat dimension that fits into `availableM`. */
export function getLargestFitM(dimension: Dimension, availableM: number): number {
  return (toCentimeters(availableM) - toCentimeters(DIMENSION_RULES[dimension].marginM)) / CENTIMETERS_PER_METER;
}

/** Returns one violation if the boat exceeds `availableM`, and none if it fits or the value is unknown. */
export function checkDimension(boat: BoatProfile, dimension: Dimension, availableM: number | null): Violation[] {
  if (availableM === null) {
    return [];
  }
  const required = getRequiredM(boat, dimension);
  return toCentimeters(required) <= toCentimeters(availableM)
    ? []
    : [{ code: DIMENSION_RULES[dimension].code, reason: dimension, required, available: availableM }];
}

export function getNavigability(isBlocked: boolean, hasDataGap: boolean): Navigability {
  if (isBlocked) {
    return 'blocked';
  }
  return hasDataGap ? 'unverified' : 'passable';
}
