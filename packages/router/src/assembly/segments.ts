import type { BoatProfile } from '@keelway/domain/boat';
import { assessCurrent, assessWaterway, type CurrentVerdict, type Verdict } from '@keelway/domain/navigability';
import type { RouteSegment } from '@keelway/domain/route';

import { type EdgeFacts, UNKNOWN_EDGE_FACTS } from '../format/model';
import { OFFSET_TOLERANCE_M } from '../format/waterwayLayout';
import type { NoticeIndex, StretchNotice } from '../notices/NoticeIndex';
import { getOverlapM, type LineStep } from '../search/steps';
import { getNoticePeriods, listNoticeEffect, type NoticeEffect } from './noticeEffects';
import { toRouteKm, type Track, type TrackStep } from './Track';

const OPEN_WATER_FACTS: EdgeFacts = {
  ...UNKNOWN_EDGE_FACTS,
  motorboatAccess: 'allowed',
  canoeAccess: 'allowed',
  isOpenWater: true,
};
const TIDAL_OPEN_WATER_FACTS: EdgeFacts = { ...OPEN_WATER_FACTS, isTidal: true };
const CLOSED_OPEN_WATER_FACTS: EdgeFacts = { ...OPEN_WATER_FACTS, motorboatAccess: 'denied', canoeAccess: 'denied' };

/** A part of the route on which nothing changes. */
interface Stretch {
  legIndex: number;
  startM: number;
  endM: number;
  name: string | null;
  /** Equal facts are the same object. */
  facts: EdgeFacts;
  /** Positive in the direction of travel. */
  flowKmh: number;
  notices: readonly StretchNotice[];
}

export interface SegmentDraft {
  segment: RouteSegment;
  legIndex: number;
  verdict: Verdict;
  current: CurrentVerdict;
  /** The waterway's own height limit. */
  clearanceM: number | null;
  effects: (NoticeEffect & StretchNotice)[];
}

function isCoveredByNotice({ steps }: StretchNotice, edge: number, offsetM: number): boolean {
  return steps.some(step => step.edge === edge && getOverlapM(step, offsetM, offsetM) >= 0);
}

/** Splits a step wherever a notice starts or ends. */
function splitLineStep(
  track: Track,
  { step, legIndex, startM, endM }: TrackStep<LineStep>,
  edgeNotices: readonly StretchNotice[],
): Stretch[] {
  const facts = track.waterways.getEdgeFacts(step.edge);
  const direction = step.toM < step.fromM ? -1 : 1;
  const flowKmh = facts.flowKmh === 0 ? 0 : direction * facts.flowKmh;
  const stretch = { legIndex, startM, endM, name: track.getStepName(step), facts, flowKmh, notices: edgeNotices };
  if (edgeNotices.length === 0) {
    return [stretch];
  }
  const cutsM = edgeNotices
    .flatMap(({ steps }) => steps.filter(({ edge }) => edge === step.edge).flatMap(({ fromM, toM }) => [fromM, toM]))
    .map(offsetM => startM + direction * (offsetM - step.fromM))
    .filter(cutM => cutM > startM + OFFSET_TOLERANCE_M && cutM < endM - OFFSET_TOLERANCE_M);
  const boundsM = [startM, ...cutsM.sort((first, second) => first - second), endM];
  return boundsM.slice(1).map((partEndM, index) => {
    const middleOffsetM = step.fromM + direction * ((boundsM[index] + partEndM) / 2 - startM);
    const notices = edgeNotices.filter(notice => isCoveredByNotice(notice, step.edge, middleOffsetM));
    return { ...stretch, startM: boundsM[index], endM: partEndM, notices };
  });
}

function listStepStretches(track: Track, trackStep: TrackStep, noticeIndex: NoticeIndex): Stretch[] {
  const { step, legIndex, startM, endM } = trackStep;
  if (step.kind === 'line') {
    return splitLineStep(track, { step, legIndex, startM, endM }, noticeIndex.getEdgeNotices(step.edge));
  }
  const openFacts = step.isTidal ? TIDAL_OPEN_WATER_FACTS : OPEN_WATER_FACTS;
  const facts = step.isAccessDenied ? CLOSED_OPEN_WATER_FACTS : openFacts;
  return [{ legIndex, startM, endM, name: null, facts, flowKmh: 0, notices: [] }];
}

function isContinuation(previous: Stretch, next: Stretch): boolean {
  return (
    previous.legIndex === next.legIndex &&
    previous.name === next.name &&
    previous.facts === next.facts &&
    previous.flowKmh === next.flowKmh &&
    previous.notices.length === next.notices.length &&
    previous.notices.every(notice => next.notices.includes(notice))
  );
}

function listStretches(track: Track, noticeIndex: NoticeIndex): Stretch[] {
  const stretches: Stretch[] = [];
  for (const trackStep of track.steps) {
    for (const stretch of listStepStretches(track, trackStep, noticeIndex)) {
      const previous = stretches.at(-1);
      if (previous !== undefined && isContinuation(previous, stretch)) {
        previous.endM = stretch.endM;
      } else {
        stretches.push(stretch);
      }
    }
  }
  return stretches;
}

function assessStretch(facts: EdgeFacts, boat: BoatProfile): Verdict {
  const { violations, gaps } = assessWaterway(facts, boat);
  return { violations, gaps: gaps.map(gap => (gap === 'depth' && facts.isOpenWater ? 'openWaterDepth' : gap)) };
}

function createSegmentDraft(stretch: Stretch, boat: BoatProfile): SegmentDraft {
  const { facts, flowKmh } = stretch;
  const current = assessCurrent(boat.cruiseKmh, facts.speedLimitKmh, flowKmh);
  const effects = stretch.notices.flatMap(({ notice, steps }) =>
    listNoticeEffect(notice, boat, false).map(effect => ({ ...effect, steps })),
  );
  const segment: RouteSegment = {
    kind: facts.isOpenWater ? 'openWater' : 'waterway',
    name: stretch.name,
    startKm: toRouteKm(stretch.startM),
    endKm: toRouteKm(stretch.endM),
    flowKmh,
    flowSource: facts.flowSource,
    speedLimitKmh: facts.speedLimitKmh,
    effectiveSpeedKmh: current.effectiveSpeedKmh,
    maxDraftM: facts.maxDraftM,
    isTidal: facts.isTidal,
    ...getNoticePeriods(effects),
  };
  const verdict = assessStretch(facts, boat);
  return { segment, legIndex: stretch.legIndex, verdict, current, clearanceM: facts.clearanceM, effects };
}

/** The stand-in for the segments of a route whose stops all snap to one position. */
const EMPTY_STRETCH: Stretch = {
  legIndex: 0,
  startM: 0,
  endM: 0,
  name: null,
  facts: { ...OPEN_WATER_FACTS, isOpenWater: false },
  flowKmh: 0,
  notices: [],
};

/** Returns at least one segment. */
export function buildSegments(track: Track, boat: BoatProfile, noticeIndex: NoticeIndex): SegmentDraft[] {
  const stretches = listStretches(track, noticeIndex);
  return (stretches.length > 0 ? stretches : [EMPTY_STRETCH]).map(stretch => createSegmentDraft(stretch, boat));
}
