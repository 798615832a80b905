import type { BoatProfile } from '../boat';
import type { RouteStructure } from '../route';
import type { Span, StructureLimits } from './limits';
import { checkDimension, getNavigability, type Verdict } from './verdict';

/** How one boat passes one structure. */
export type StructureVerdict = Verdict &
  Pick<RouteStructure, 'fit' | 'passage' | 'isMovable' | 'clearanceM' | 'closedClearanceM' | 'widthM' | 'lengthM'>;

type Passage = Omit<StructureVerdict, 'fit' | 'isMovable'>;

const UNKNOWN_SPAN: Span = { type: 'fixed', clearanceM: null, openClearanceM: null, widthM: null };

function assessLock({ chamberLengthM, chamberWidthM }: StructureLimits, boat: BoatProfile): Passage {
  return {
    violations: [...checkDimension(boat, 'width', chamberWidthM), ...checkDimension(boat, 'length', chamberLengthM)],
    gaps: chamberLengthM === null || chamberWidthM === null ? ['lockSize'] : [],
    passage: 'lock',
    clearanceM: null,
    closedClearanceM: null,
    widthM: chamberWidthM,
    lengthM: chamberLengthM,
  };
}

function assessSpan(span: Span, boat: BoatProfile): Passage {
  const isMovable = span.type !== 'fixed';
  const fitsClosed = span.clearanceM !== null && checkDimension(boat, 'height', span.clearanceM).length === 0;
  const mustOpen = isMovable && !fitsClosed;
  const clearanceM = mustOpen ? span.openClearanceM : span.clearanceM;
  return {
    violations: [...checkDimension(boat, 'height', clearanceM), ...checkDimension(boat, 'width', span.widthM)],
    gaps: clearanceM === null && span.type !== 'opening' ? ['clearance'] : [],
    passage: mustOpen ? 'open' : 'under',
    clearanceM,
    closedClearanceM: isMovable ? span.clearanceM : null,
    widthM: span.widthM,
    lengthM: null,
  };
}

/** Orders spans best first: fitting, then verified, then without an opening, then highest, then widest. */
function comparePassages(first: Passage, second: Passage): number {
  return (
    first.violations.length - second.violations.length ||
    first.gaps.length - second.gaps.length ||
    Number(first.violations.length === 0 && first.passage === 'open') -
      Number(second.violations.length === 0 && second.passage === 'open') ||
    (second.clearanceM ?? 0) - (first.clearanceM ?? 0) ||
    (second.widthM ?? 0) - (first.widthM ?? 0)
  );
}

function assessSpans({ spans }: StructureLimits, boat: BoatProfile): Passage {
  return (spans.length > 0 ? spans : [UNKNOWN_SPAN]).map(span => assessSpan(span, boat)).sort(comparePassages)[0];
}

export function hasMovableSpan({ spans }: StructureLimits): boolean {
  return spans.some(span => span.type !== 'fixed');
}

/** Decides whether and how the boat passes; a bridge is judged by the span that suits the boat best. */
export function assessStructure(limits: StructureLimits, boat: BoatProfile): StructureVerdict {
  const passage = limits.kind === 'lock' ? assessLock(limits, boat) : assessSpans(limits, boat);
  return {
    ...passage,
    fit: getNavigability(passage.violations.length > 0, passage.gaps.length > 0),
    isMovable: hasMovableSpan(limits),
  };
}
