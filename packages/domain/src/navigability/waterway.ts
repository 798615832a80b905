import type { BoatProfile } from '../boat';
import type { DataGapKind } from '../route';
import type { WaterwayLimits } from './limits';
import { checkDimension, toCentimeters, type Verdict, type Violation } from './verdict';

/** CEMT class I and higher admit at least this draft. */
const CEMT_CONFIRMED_DRAFT_M = 1.8;

const NO_ACCESS: Violation = { code: 'CLOSED', reason: 'noAccess', required: null, available: null };

/** Decides whether the boat may use a stretch of water. The current is judged by `assessCurrent`. */
export function assessWaterway(limits: WaterwayLimits, boat: BoatProfile): Verdict {
  const access = boat.type === 'row' ? limits.canoeAccess : limits.motorboatAccess;
  const isDepthConfirmed = limits.hasCemtDepth && toCentimeters(boat.draftM) <= toCentimeters(CEMT_CONFIRMED_DRAFT_M);
  const gaps: DataGapKind[] = [];
  if (limits.maxDraftM === null && !isDepthConfirmed) {
    gaps.push('depth');
  }
  if (access === 'unknown') {
    gaps.push('access');
  }
  const violations: Violation[] = [];
  checkDimension(violations, boat, 'height', limits.clearanceM);
  checkDimension(violations, boat, 'depth', limits.maxDraftM);
  checkDimension(violations, boat, 'width', limits.maxWidthM);
  checkDimension(violations, boat, 'length', limits.maxLengthM);
  if (access === 'denied') {
    violations.push(NO_ACCESS);
  }
  return { violations, gaps };
}
