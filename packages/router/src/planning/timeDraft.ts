import type { NoticeVerdict, Violation } from '@keelway/domain/navigability';
import { type Interval, MS_PER_DAY } from '@keelway/domain/time';
import {
  type ActiveNotice,
  listActiveNotices,
  MAX_SERVICE_WAIT_MS,
  type RouteTiming,
  type StructureTiming,
  timeRoute,
} from '@keelway/domain/timing';

import type { RouteDraft, StructureDraft } from '../assembly/draft';
import {
  addVerdict,
  type Findings,
  getSegmentLocation,
  getStructureLocation,
  listPermanentFindings,
  mergeWarnings,
} from '../assembly/findings';
import { getServiceHours, type ServiceHours } from '../hours';
import type { LineStep } from '../search/steps';

/** How far to look, before and after an arrival, for the service of a structure that is out of service. */
const SERVICE_LOOKAROUND_MS = 7 * MS_PER_DAY;

const NO_SERVICE: Violation = { code: 'CLOSED', reason: 'noService', required: null, available: null };

/** Something that blocks the boat at the time that it gets there. */
export interface MetClosure {
  legIndexes: number[];
  /** A structure of the network, or a stretch. */
  subject: number | readonly LineStep[];
  /** The period in which it blocks the boat, relative to the time at which the boat gets there. */
  relativePeriod: Interval;
}

/** A path, timed for the requested departure. */
export interface TimedRoute extends Findings {
  draft: RouteDraft;
  timing: RouteTiming;
  closures: MetClosure[];
  /** The notices that apply, with their effects. */
  notices: (ActiveNotice & { verdict: NoticeVerdict })[];
}

/** Returns null if the structure need not operate, has no hours, or has hours that do not parse. */
export function getDraftHours({ hours, routeStructure }: StructureDraft, window: Interval): ServiceHours | null {
  return hours === null ? null : getServiceHours(hours, routeStructure.position, window);
}

function getStructureSubject({ passage }: StructureDraft): Pick<MetClosure, 'legIndexes' | 'subject'> {
  return { legIndexes: [passage.firstLegIndex, passage.lastLegIndex], subject: passage.structure };
}

function addServiceClosure(timed: TimedRoute, { structureIndex, arrivalMs }: StructureTiming): void {
  const structure = timed.draft.structures[structureIndex];
  const window = { startMs: arrivalMs - SERVICE_LOOKAROUND_MS, endMs: arrivalMs + SERVICE_LOOKAROUND_MS };
  const intervals = getDraftHours(structure, window)?.intervals ?? [];
  const previousEndMs = intervals.findLast(({ endMs }) => endMs <= arrivalMs)?.endMs ?? window.startMs;
  const nextStartMs = intervals.find(({ startMs }) => startMs > arrivalMs)?.startMs ?? window.endMs;
  addVerdict(timed, { violations: [NO_SERVICE], gaps: [] }, getStructureLocation(timed.draft, structureIndex));
  timed.closures.push({
    ...getStructureSubject(structure),
    relativePeriod: { startMs: previousEndMs - arrivalMs, endMs: nextStartMs - MAX_SERVICE_WAIT_MS - arrivalMs },
  });
}

/** Returns the effects of a notice at its location, each with what a search must avoid to get round it. */
function listEffects(
  draft: RouteDraft,
  { period, segmentIndex, structureIndex }: ActiveNotice,
): (Omit<MetClosure, 'relativePeriod'> & { verdict: NoticeVerdict })[] {
  if (structureIndex === null) {
    const { effects, legIndex } = draft.segments[segmentIndex];
    return effects
      .filter(({ notice }) => notice.id === period.noticeId)
      .map(({ verdict, steps }) => ({ verdict, legIndexes: [legIndex], subject: steps }));
  }
  const structure = draft.structures[structureIndex];
  return structure.effects
    .filter(({ notice }) => notice.id === period.noticeId)
    .map(({ verdict }) => ({ verdict, ...getStructureSubject(structure) }));
}

function addNotice(timed: TimedRoute, notice: ActiveNotice): void {
  const { period, segmentIndex, structureIndex, reachedMs } = notice;
  const location =
    structureIndex === null
      ? getSegmentLocation(timed.draft, segmentIndex)
      : getStructureLocation(timed.draft, structureIndex);
  for (const { verdict, legIndexes, subject } of listEffects(timed.draft, notice)) {
    addVerdict(timed, verdict, location, period.noticeId);
    timed.notices.push({ ...notice, verdict });
    if (verdict.violations.length > 0) {
      const relativePeriod = { startMs: period.startMs - reachedMs, endMs: period.endMs - reachedMs };
      timed.closures.push({ legIndexes, subject, relativePeriod });
    }
  }
}

/** Applies service hours and notices at the times at which the boat gets to them. The warnings are merged. */
export function timeDraft(draft: RouteDraft, departureMs: number): TimedRoute {
  const timing = timeRoute(draft.route, { departureMs }, (structureIndex, arrivalMs) => {
    const window = { startMs: arrivalMs, endMs: arrivalMs + MAX_SERVICE_WAIT_MS + 1 };
    return getDraftHours(draft.structures[structureIndex], window)?.intervals ?? null;
  });
  const timed: TimedRoute = { draft, timing, closures: [], notices: [], ...listPermanentFindings(draft) };
  timing.structures.filter(passage => passage.isOutOfService).forEach(passage => addServiceClosure(timed, passage));
  listActiveNotices(draft.route, timing).forEach(notice => addNotice(timed, notice));
  return { ...timed, warnings: mergeWarnings(timed.warnings) };
}
