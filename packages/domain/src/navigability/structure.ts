import type { BoatProfile } from '../boat';
import type { RouteStructure } from '../route';
import type { Span, StructureLimits } from './limits';
import { checkDimension, exceedsLimit, getNavigability, type Verdict, type Violation } from './verdict';

/** How one boat passes one structure. */
type StructureVerdict = Verdict &
  Pick<RouteStructure, 'fit' | 'passage' | 'isMovable' | 'clearanceM' | 'closedClearanceM' | 'widthM' | 'lengthM'>;

const UNKNOWN_SPAN: Span = { type: 'fixed', clearanceM: null, openClearanceM: null, widthM: null };

function assessLock({ chamberLengthM, chamberWidthM }: StructureLimits, boat: BoatProfile): StructureVerdict {
  const violations: Violation[] = [];
  checkDimension(violations, boat, 'width', chamberWidthM);
  checkDimension(violations, boat, 'length', chamberLengthM);
  const isSizeUnknown = chamberLengthM === null || chamberWidthM === null;
  return {
    violations,
    gaps: isSizeUnknown ? ['lockSize'] : [],
    fit: getNavigability(violations.length > 0, isSizeUnknown),
    passage: 'lock',
    clearanceM: null,
    closedClearanceM: null,
    widthM: chamberWidthM,
    lengthM: chamberLengthM,
    isMovable: false,
  };
}

function assessSpan(span: Span, boat: BoatProfile, isBridgeMovable: boolean): StructureVerdict {
  const isSpanMovable = span.type !== 'fixed';
  const mustOpen = isSpanMovable && (span.clearanceM === null || exceedsLimit(boat, 'height', span.clearanceM));
  const clearanceM = mustOpen ? span.openClearanceM : span.clearanceM;
  const violations: Violation[] = [];
  checkDimension(violations, boat, 'height', clearanceM);
  checkDimension(violations, boat, 'width', span.widthM);
  const isHeightUnknown = clearanceM === null && span.type !== 'opening';
  return {
    violations,
    gaps: isHeightUnknown ? ['clearance'] : [],
    fit: getNavigability(violations.length > 0, isHeightUnknown),
    passage: mustOpen ? 'open' : 'under',
    clearanceM,
    closedClearanceM: isSpanMovable ? span.clearanceM : null,
    widthM: span.widthM,
    lengthM: null,
    isMovable: isBridgeMovable,
  };
}

/** Orders spans best first: fitting, then verified, then without an opening, then highest, then widest. */
function compareSpanVerdicts(first: StructureVerdict, second: StructureVerdict): number {
  return (
    first.violations.length - second.violations.length ||
    first.gaps.length - second.gaps.length ||
    Number(first.violations.length === 0 && first.passage === 'open') -
      Number(second.violations.length === 0 && second.passage === 'open') ||
    (second.clearanceM ?? 0) - (first.clearanceM ?? 0) ||
    (second.widthM ?? 0) - (first.widthM ?? 0)
  );
}

export function hasMovableSpan({ spans }: Pick<StructureLimits, 'spans'>): boolean {
  return spans.some(span => span.type !== 'fixed');
}

/** Decides whether and how the boat passes; a bridge is judged by the span that suits the boat best. */
export function assessStructure(limits: StructureLimits, boat: BoatProfile): StructureVerdict {
  if (limits.kind === 'lock') {
    return assessLock(limits, boat);
  }
  const { spans } = limits;
  const isMovable = hasMovableSpan(limits);
  let best = assessSpan(spans.length > 0 ? spans[0] : UNKNOWN_SPAN, boat, isMovable);
  for (let index = 1; index < spans.length; index += 1) {
    const verdict = assessSpan(spans[index], boat, isMovable);
    best = compareSpanVerdicts(verdict, best) < 0 ? verdict : best;
  }
  return best;
}
