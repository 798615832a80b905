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

const WARNING_CODES = { height: 'CLEARANCE', depth: 'DRAFT', width: 'BEAM', length: 'BEAM' } as const;

export function toCentimeters(meters: number): number {
  return Math.round(meters * CENTIMETERS_PER_METER);
}

function getBoatSizeM(boat: BoatProfile, dimension: Dimension): number {
  switch (dimension) {
    case 'height':
      return boat.airDraftM;
    case 'depth':
      return boat.draftM;
    case 'width':
      return boat.beamM;
    case 'length':
      return boat.lengthM;
  }
}

function getMarginCm(dimension: Dimension): number {
  return dimension === 'height' || dimension === 'depth' ? toCentimeters(SAFETY_MARGIN_M) : 0;
}

function getRequiredCm(boat: BoatProfile, dimension: Dimension): number {
  return toCentimeters(getBoatSizeM(boat, dimension)) + getMarginCm(dimension);
}

/** Subtracts in whole centimetres, so that 4.1 - 2.4 is exactly 1.7. */
export function subtractLengthM(lengthM: number, subtrahendM: number): number {
  return (toCentimeters(lengthM) - toCentimeters(subtrahendM)) / CENTIMETERS_PER_METER;
}

/** Returns the room that the boat needs in one dimension, margin included, in whole centimetres as metres. */
export function getRequiredM(boat: BoatProfile, dimension: Dimension): number {
  return getRequiredCm(boat, dimension) / CENTIMETERS_PER_METER;
}

/** Returns the largest boat dimension that fits into `availableM`. */
export function getLargestFitM(dimension: Dimension, availableM: number): number {
  return (toCentimeters(availableM) - getMarginCm(dimension)) / CENTIMETERS_PER_METER;
}

export function exceedsLimit(boat: BoatProfile, dimension: Dimension, availableM: number): boolean {
  return getRequiredCm(boat, dimension) > toCentimeters(availableM);
}

/**
 * Adds a violation if the boat exceeds `availableM`, and none if it fits or the value is unknown. A search checks
 * thousands of limits, and joining a returned array for each would cost more than the rules do.
 */
export function checkDimension(
  violations: Violation[],
  boat: BoatProfile,
  dimension: Dimension,
  availableM: number | null,
): void {
  if (availableM !== null && exceedsLimit(boat, dimension, availableM)) {
    const required = getRequiredM(boat, dimension);
    violations.push({ code: WARNING_CODES[dimension], reason: dimension, required, available: availableM });
  }
}

export function getNavigability(isBlocked: boolean, hasDataGap: boolean): Navigability {
  if (isBlocked) {
    return 'blocked';
  }
  return hasDataGap ? 'unverified' : 'passable';
}
