import type { BoatProfile } from '@keelway/domain/boat';
import { findEdgeIndex } from '@keelway/domain/geo';
import { assessStructure, type Verdict } from '@keelway/domain/navigability';
import type { RouteStructure } from '@keelway/domain/route';
import type { TimeableRoute } from '@keelway/domain/timing';

import type { NoticeIndex } from '../notices/NoticeIndex';
import { getNoticePeriods, listNoticeEffect, type NoticeEffect } from './noticeEffects';
import { listPassages, type Passage } from './passages';
import { buildSegments, type SegmentDraft } from './segments';
import { toRouteKm, type Track } from './Track';

export interface StructureDraft {
  /** Its service fields are null until the route is timed. */
  routeStructure: RouteStructure;
  passage: Passage;
  verdict: Verdict;
  /** The `opening_hours` text, if the structure has one and must operate. */
  hours: string | null;
  effects: NoticeEffect[];
}

/** All that is known about a route before it is timed. */
export interface RouteDraft {
  track: Track;
  segments: SegmentDraft[];
  structures: StructureDraft[];
  /** The same segments and structures, as the timing pass takes them. */
  route: TimeableRoute;
}

export function buildDraft(track: Track, boat: BoatProfile, noticeIndex: NoticeIndex): RouteDraft {
  const { waterways } = track;
  const distanceKm = toRouteKm(track.lengthM);
  const segments = buildSegments(track, boat, noticeIndex);
  const segmentBoundsKm = Float64Array.from([...segments.map(({ segment }) => segment.startKm), distanceKm]);

  function createStructureDraft(passage: Passage): StructureDraft {
    const limits = waterways.getStructureLimits(passage.structure);
    const { name, position, vhf } = waterways.getStructureDetails(passage.structure);
    const verdict = assessStructure(limits, boat);
    const mustOperate = verdict.passage !== 'under';
    const effects = noticeIndex
      .getStructureNotices(passage.structure)
      .flatMap(notice => listNoticeEffect(notice, boat, mustOperate));
    // Rounding must not move a structure onto the destination, where the timing pass would skip it.
    const entryKm = toRouteKm(Math.max(0, Math.min(passage.startM, track.lengthM - 1)));
    const routeStructure: RouteStructure = {
      id: String(passage.structure),
      kind: limits.kind,
      name,
      position,
      distanceKm: entryKm,
      segmentIndex: findEdgeIndex(segmentBoundsKm, entryKm),
      passage: verdict.passage,
      fit: verdict.fit,
      isMovable: verdict.isMovable,
      clearanceM: verdict.clearanceM,
      closedClearanceM: verdict.closedClearanceM,
      widthM: verdict.widthM,
      lengthM: verdict.lengthM,
      vhf,
      serviceIntervals: null,
      serviceWindow: null,
      ...getNoticePeriods(effects),
    };
    const hours = mustOperate ? waterways.getStructureHours(passage.structure) : null;
    return { routeStructure, passage, verdict, hours, effects };
  }

  const structures = listPassages(track).map(createStructureDraft);
  const route = {
    distanceKm,
    segments: segments.map(({ segment }) => segment),
    structures: structures.map(({ routeStructure }) => routeStructure),
  };
  return { track, segments, structures, route };
}
