import { getKnownServiceIntervals } from '@keelway/domain/guidance';
import type { RouteStructure } from '@keelway/domain/route';
import { MS_PER_DAY } from '@keelway/domain/time';
import { LOCK_DURATION_MIN, type StructureTiming } from '@keelway/domain/timing';
import type { TFunction } from 'i18next';

import type { Format } from '../hooks/useFormat';
import type { Trip } from '../stores/tripStore';
import { getFindingName } from './findingText';
import { formatRouteTime } from './guidanceText';
import { formatVhfChannels } from './placeLabels';

interface StructureText {
  name: string;
  /** How the boat gets through, its spare height, the hours and the VHF channel. */
  details: string;
  /** When the boat gets there; null until the trip is next timed. */
  arrivalTime: string | null;
  /** The boat is not known to fit, or the structure is closed when it gets there. */
  needsAttention: boolean;
}

function isClosed({ closures }: RouteStructure, { isOutOfService, passageMs }: StructureTiming): boolean {
  return isOutOfService || closures.some(({ startMs, endMs }) => startMs <= passageMs && passageMs < endMs);
}

function describeFit(t: TFunction, format: Format, structure: RouteStructure, airDraftM: number): string | null {
  if (structure.fit === 'unverified') {
    return t(structure.kind === 'lock' ? 'live.structure.sizeUnknown' : 'live.structure.heightUnknown');
  }
  return structure.clearanceM === null
    ? null
    : t('result.spareHeight', { height: format.formatLimit(structure.clearanceM - airDraftM).text });
}

function describeHours(t: TFunction, format: Format, trip: Trip, timing: StructureTiming): string | null {
  const structure = trip.route.response.structures[timing.structureIndex];
  const formatTime = (epochMs: number): string => formatRouteTime(format, trip, structure.distanceKm, epochMs).text;
  if (isClosed(structure, timing)) {
    return t('live.structure.closed');
  }
  if (structure.passage === 'under') {
    return null;
  }
  if (timing.passageMs > timing.arrivalMs) {
    return t('live.structure.opensAt', { time: formatTime(timing.passageMs) });
  }
  const interval = getKnownServiceIntervals(structure, timing.arrivalMs)?.find(({ endMs }) => endMs > timing.arrivalMs);
  if (!interval) {
    return t('live.structure.hoursUnknown');
  }
  return interval.endMs - timing.arrivalMs >= MS_PER_DAY
    ? t('live.structure.openAllDay')
    : t('live.structure.openUntil', { time: formatTime(interval.endMs) });
}

export function describeStructure(t: TFunction, format: Format, trip: Trip, structureIndex: number): StructureText {
  const structure = trip.route.response.structures[structureIndex];
  const timing = trip.timing.structures.find(passage => passage.structureIndex === structureIndex);
  const passageTexts = {
    lock: t('live.structure.lock', { minutes: LOCK_DURATION_MIN }),
    open: t('live.structure.mustOpen'),
    under: null,
  };
  const details = [
    passageTexts[structure.passage],
    describeFit(t, format, structure, trip.plan.boat.airDraftM),
    timing && describeHours(t, format, trip, timing),
    structure.vhf && t('live.structure.vhf', { channel: formatVhfChannels(structure.vhf) }),
  ];
  return {
    name: getFindingName(t, structure.name, structure.kind),
    details: details.filter(Boolean).join(' · '),
    arrivalTime: timing ? formatRouteTime(format, trip, structure.distanceKm, timing.arrivalMs).text : null,
    needsAttention: structure.fit !== 'passable' || (timing !== undefined && isClosed(structure, timing)),
  };
}
