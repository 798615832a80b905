import type { Maneuver, ManeuverType } from '@keelway/domain/route';
import { MS_PER_DAY } from '@keelway/domain/time';
import { getRouteUtcOffsetMin } from '@keelway/domain/timing';
import type { TFunction } from 'i18next';

import type { IconName } from '../components/Icon';
import type { Format } from '../hooks/useFormat';
import type { Recalculation, Trip } from '../stores/tripStore';
import { describeWarning, type FindingText } from './findingText';
import { getStructureKind } from './routeVerdict';

export const UNKNOWN_FIGURE = '–';

export const MANEUVER_ICONS: Record<ManeuverType, IconName> = {
  depart: 'arrow-up',
  continue: 'arrow-up',
  keepLeft: 'arrow-top-left',
  keepRight: 'arrow-top-right',
  turnLeft: 'arrow-left-top',
  turnRight: 'arrow-right-top',
  turnAround: 'arrow-u-down-left',
  steerCourse: 'compass-outline',
  reachVia: 'map-marker-outline',
  arrive: 'flag-checkered',
};

export function describeManeuver(t: TFunction, format: Format, maneuver: Maneuver, destinationName: string): string {
  const { type, name, courseDeg } = maneuver;
  const instruction = t(`live.maneuvers.${type}`, { course: format.formatCourse(courseDeg), destinationName });
  const isNameUseful = name !== null && type !== 'arrive' && type !== 'reachVia' && type !== 'turnAround';
  return isNameUseful ? `${instruction}, ${name}` : instruction;
}

interface RouteTime {
  time: string;
  /** Set when the time is a day or more ahead, where the time of day alone would mislead. */
  weekday?: string;
  text: string;
}

/** Formats an instant in the local time of the route at `distanceKm`. */
export function formatRouteTime(format: Format, trip: Trip, distanceKm: number, epochMs: number): RouteTime {
  const utcOffsetMin = getRouteUtcOffsetMin(trip.route.response, distanceKm, epochMs);
  const time = format.formatTime(epochMs, utcOffsetMin);
  if (epochMs - trip.timing.departureMs < MS_PER_DAY) {
    return { time, text: time };
  }
  const weekday = format.formatWeekday(epochMs, utcOffsetMin);
  return { time, weekday, text: `${weekday} ${time}` };
}

export function formatEta(format: Format, trip: Trip): RouteTime {
  const { arrivalMs } = trip.timing;
  return arrivalMs === null
    ? { time: UNKNOWN_FIGURE, text: UNKNOWN_FIGURE }
    : formatRouteTime(format, trip, trip.route.response.distanceKm, arrivalMs);
}

/** Says that the boat is off route, and what became of the recalculation. */
export function describeRecalculation(t: TFunction, format: Format, recalculation: Recalculation): FindingText {
  if (recalculation.status !== 'blocked') {
    return { title: t('live.offRoute'), message: t(`live.recalculation.${recalculation.status}`) };
  }
  const { response } = recalculation;
  const reasons = response.warnings
    .filter(warning => warning.isBlocking)
    .map(warning => describeWarning(t, format, warning, getStructureKind(response, warning)).title);
  return { title: t('live.blockedFromHere'), message: t('live.recalculation.blocked', { reason: reasons[0] }) };
}
