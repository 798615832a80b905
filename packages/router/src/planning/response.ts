import { encodeCoordinates, type LatLng } from '@keelway/domain/geo';
import { getNavigability, getPassingDimensions } from '@keelway/domain/navigability';
import type { DataGap, RouteResponse, RouteStop, RouteStructure, Warning } from '@keelway/domain/route';
import type { Interval } from '@keelway/domain/time';
import { findDarkStretches, getDurationMin, getTripTimes, listNightWarnings } from '@keelway/domain/timing';

import { type GapDraft, getFindingPosition, getStructureLocation, mergeGaps } from '../assembly/findings';
import { buildManeuvers } from '../assembly/maneuvers';
import { formatWarningMessage } from '../assembly/messages';
import { buildGeometry } from '../assembly/stepGeometry';
import { toRouteKm, type Track } from '../assembly/Track';
import { COORDINATE_SCALE } from '../format/waterwayLayout';
import { clipNoticePeriods, getScheduleWindow, getServiceWindow, listTimeZones } from './schedule';
import { getDraftHours, type TimedRoute } from './timeDraft';

function getLowestM(heightsM: readonly (number | null)[]): number | null {
  const lowestM = heightsM.reduce<number>((lowest, heightM) => Math.min(lowest, heightM ?? Infinity), Infinity);
  return lowestM === Infinity ? null : lowestM;
}

/** Completes each structure with its hours and the notices in force, and lists the hours that are not certain. */
function completeStructures(
  { draft, timing, notices }: TimedRoute,
  scheduleWindow: Interval,
): { structures: RouteStructure[]; hoursGaps: GapDraft[] } {
  const hoursGaps: GapDraft[] = [];
  const structures = draft.route.structures.map(structure => clipNoticePeriods(structure, scheduleWindow));
  for (const { structureIndex, arrivalMs } of timing.structures) {
    const serviceWindow = getServiceWindow(scheduleWindow, arrivalMs);
    const hours = getDraftHours(draft.structures[structureIndex], serviceWindow);
    if (hours !== null) {
      Object.assign(structures[structureIndex], { serviceIntervals: hours.intervals, serviceWindow });
    }
    if (draft.structures[structureIndex].hours !== null && !hours?.isCertain) {
      hoursGaps.push({ kind: 'hours', noticeId: null, ...getStructureLocation(draft, structureIndex) });
    }
  }
  for (const { structureIndex, verdict } of notices) {
    if (structureIndex !== null) {
      const structure = structures[structureIndex];
      const isTooSmall = structure.fit === 'blocked' || verdict.violations.some(({ code }) => code !== 'CLOSED');
      structure.fit = getNavigability(isTooSmall, structure.fit === 'unverified' || verdict.gaps.length > 0);
      structure.clearanceM = getLowestM([structure.clearanceM, verdict.clearanceM]);
    }
  }
  return { structures, hoursGaps };
}

function completeWarnings({ draft, timing, warnings }: TimedRoute): Warning[] {
  const getPosition = (distanceKm: number): LatLng => draft.track.getPosition(distanceKm);
  return [
    ...warnings.map(warning => ({
      ...warning,
      message: formatWarningMessage(warning),
      position: getFindingPosition(draft, warning),
    })),
    ...listNightWarnings(draft.route, timing, findDarkStretches(timing, getPosition), getPosition),
  ];
}

function buildStops(track: Track, requestedStops: readonly LatLng[]): RouteStop[] {
  return track.path.snaps.map(({ position, gapM }, stopIndex) => ({
    requested: requestedStops[stopIndex],
    snapped: position,
    gapM: Math.round(gapM),
    distanceKm: toRouteKm(track.stopDistancesM[stopIndex]),
    waterwayName: track.getStopName(stopIndex),
  }));
}

/** Returns the fields of the response that describe one route alone. */
export function describeRoute(
  timed: TimedRoute,
  requestedStops: readonly LatLng[],
): Omit<RouteResponse, 'departureWindow' | 'detour' | 'isSampleData'> {
  const { draft, timing } = timed;
  const { track, route } = draft;
  const steps = track.steps.map(({ step }) => step);
  const geometry = buildGeometry(track.waterways, track.path.snaps[0].position, steps);
  const scheduleWindow = getScheduleWindow(timed);
  const timeZones = listTimeZones(track, scheduleWindow);
  const { structures, hoursGaps } = completeStructures(timed, scheduleWindow);
  const warnings = completeWarnings(timed);
  const dataGaps: DataGap[] = mergeGaps([...timed.gaps, ...hoursGaps]).map(gap => ({
    ...gap,
    position: getFindingPosition(draft, gap),
  }));
  const heights = [...structures, ...draft.segments, ...timed.notices.map(({ verdict }) => verdict)];
  return {
    encodedGeometry: encodeCoordinates(geometry, COORDINATE_SCALE),
    distanceKm: route.distanceKm,
    durationMin: getDurationMin(route),
    lockCount: structures.filter(({ passage }) => passage === 'lock').length,
    openingCount: structures.filter(({ passage }) => passage === 'open').length,
    ...getTripTimes({ timeZones, distanceKm: route.distanceKm }, timing),
    minClearanceM: getLowestM(heights.map(({ clearanceM }) => clearanceM)),
    navigability: getNavigability(
      warnings.some(warning => warning.isBlocking),
      dataGaps.length > 0,
    ),
    warnings,
    dataGaps,
    stops: buildStops(track, requestedStops),
    segments: route.segments.map(segment => clipNoticePeriods(segment, scheduleWindow)),
    structures,
    maneuvers: buildManeuvers(track),
    scheduleWindow,
    timeZones,
    passingDimensions: getPassingDimensions(warnings),
  };
}
