import type { LatLng } from '@keelway/domain/geo';
import type { Verdict, Violation } from '@keelway/domain/navigability';
import type { DataGap, Warning } from '@keelway/domain/route';

import type { RouteDraft } from './draft';
import type { SegmentDraft } from './segments';

/** Findings of one kind merge across an interruption up to this long, such as a lock chamber. */
const MAX_INTERRUPTION_KM = 0.25;

type FindingLocation = Pick<Warning, 'segmentIndex' | 'structureIndex' | 'startKm' | 'endKm' | 'name'>;
/** NIGHT warnings come complete from the timing pass. */
export type WarningDraft = Omit<Warning, 'position' | 'message' | 'reason'> & Pick<Violation, 'reason'>;
export type GapDraft = Omit<DataGap, 'position'>;

export interface Findings {
  warnings: WarningDraft[];
  gaps: GapDraft[];
}

const TIDAL_WATER: Violation = { code: 'TIDE', reason: 'tidalWater', required: null, available: null };

export function getSegmentLocation({ route }: RouteDraft, segmentIndex: number): FindingLocation {
  const { startKm, endKm, name } = route.segments[segmentIndex];
  return { segmentIndex, structureIndex: null, startKm, endKm, name };
}

export function getStructureLocation({ route }: RouteDraft, structureIndex: number): FindingLocation {
  const { segmentIndex, distanceKm, name } = route.structures[structureIndex];
  return { segmentIndex, structureIndex, startKm: distanceKm, endKm: distanceKm, name };
}

/** Returns the position of a finding's structure, or the middle of its stretch. */
export function getFindingPosition({ route, track }: RouteDraft, location: FindingLocation): LatLng {
  return location.structureIndex === null
    ? track.getPosition((location.startKm + location.endKm) / 2)
    : route.structures[location.structureIndex].position;
}

export function addVerdict(
  findings: Findings,
  { violations, gaps }: Verdict,
  location: FindingLocation,
  noticeId: string | null = null,
): void {
  violations.forEach(violation => findings.warnings.push({ isBlocking: true, noticeId, ...violation, ...location }));
  gaps.forEach(kind => findings.gaps.push({ kind, noticeId, ...location }));
}

function addWaterWarnings({ warnings }: Findings, { segment, current }: SegmentDraft, location: FindingLocation): void {
  if (current.headway !== 'normal') {
    warnings.push({
      code: 'CURRENT',
      reason: current.headway === 'none' ? 'noHeadway' : 'slowHeadway',
      required: Math.max(0, -segment.flowKmh),
      available: current.waterSpeedKmh,
      isBlocking: current.headway === 'none',
      noticeId: null,
      ...location,
    });
  }
  if (segment.isTidal) {
    warnings.push({ isBlocking: false, noticeId: null, ...TIDAL_WATER, ...location });
  }
}

/** Lists the findings that do not depend on the time of the trip, one for each segment and structure. */
export function listPermanentFindings(draft: RouteDraft): Findings {
  const findings: Findings = { warnings: [], gaps: [] };
  draft.segments.forEach((segmentDraft, index) => {
    const location = getSegmentLocation(draft, index);
    addVerdict(findings, segmentDraft.verdict, location);
    addWaterWarnings(findings, segmentDraft, location);
  });
  draft.structures.forEach(({ verdict }, index) => addVerdict(findings, verdict, getStructureLocation(draft, index)));
  return findings;
}

/** Sorts findings along the route, and joins neighbouring stretches that have the same key. */
function mergeStretches<Finding extends FindingLocation>(
  findings: readonly Finding[],
  getKey: (finding: Finding) => string,
  selectWorse: (first: Finding, second: Finding) => Finding,
): Finding[] {
  const merged: Finding[] = [];
  const latestIndexesByKey = new Map<string, number>();
  for (const finding of findings.toSorted((first, second) => first.startKm - second.startKm)) {
    if (finding.structureIndex !== null) {
      merged.push(finding);
      continue;
    }
    const key = getKey(finding);
    const index = latestIndexesByKey.get(key);
    if (index === undefined || finding.startKm - merged[index].endKm > MAX_INTERRUPTION_KM) {
      latestIndexesByKey.set(key, merged.length);
      merged.push(finding);
      continue;
    }
    const previous = merged[index];
    const { segmentIndex, startKm } = previous;
    merged[index] = { ...selectWorse(previous, finding), segmentIndex, startKm, endKm: finding.endKm };
  }
  return merged;
}

function getShortfall({ required, available }: WarningDraft): number {
  return (required ?? 0) - (available ?? 0);
}

/** A merged warning has the values and name of its worst segment. */
export function mergeWarnings(warnings: readonly WarningDraft[]): WarningDraft[] {
  return mergeStretches(
    warnings,
    ({ reason, noticeId }) => `${reason} ${noticeId}`,
    (first, second) => (getShortfall(second) > getShortfall(first) ? second : first),
  );
}

/** A merged gap has a name only if all of its segments have the same one. */
export function mergeGaps(gaps: readonly GapDraft[]): GapDraft[] {
  return mergeStretches(
    gaps,
    ({ kind, noticeId }) => `${kind} ${noticeId}`,
    (first, second) => (first.name === second.name ? first : { ...first, name: null }),
  );
}
