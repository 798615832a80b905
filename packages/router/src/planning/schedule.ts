import { isDeepStrictEqual } from 'node:util';

import type { RouteResponse, RouteSegment } from '@keelway/domain/route';
import { type Interval, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type UtcOffsetPeriods } from '@keelway/domain/time';
import { getDurationMin, MAX_SERVICE_WAIT_MS } from '@keelway/domain/timing';

import { toRouteKm, type Track } from '../assembly/Track';
import { findTimeZone, getUtcOffsetPeriods } from '../time-zone';
import type { MetClosure, TimedRoute } from './timeDraft';

// The phone re-times a route from its response, so the response covers more than the requested departure.

const EARLIER_DEPARTURE_MS = MS_PER_DAY;
const LATER_DEPARTURE_MS = 48 * MS_PER_HOUR;
/** The window covers a trip in day stages that are as short as this. */
const MIN_STAGE_MS = 3 * MS_PER_HOUR;

/** On longer trips, a structure's hours are sent for this long only, which bounds the size of the response. */
const MAX_SERVICE_WINDOW_MS = 28 * MS_PER_DAY;
const MAX_EARLY_ARRIVAL_MS = 7 * MS_PER_DAY;

const TIME_ZONE_SAMPLE_STEP_KM = 10;

function intersectIntervals(first: Interval, second: Interval): Interval {
  return { startMs: Math.max(first.startMs, second.startMs), endMs: Math.min(first.endMs, second.endMs) };
}

export function getScheduleWindow({ draft, timing }: TimedRoute): Interval {
  const { departureMs, waitMin, moves } = timing;
  const stageCount = Math.ceil(((getDurationMin(draft.route) ?? 0) * MS_PER_MINUTE) / MIN_STAGE_MS);
  const stagedArrivalMs = departureMs + stageCount * MS_PER_DAY + Math.round(waitMin * MS_PER_MINUTE);
  const arrivalMs = Math.max(stagedArrivalMs, moves.at(-1)?.endMs ?? departureMs);
  return { startMs: departureMs - EARLIER_DEPARTURE_MS, endMs: arrivalMs + LATER_DEPARTURE_MS + MAX_SERVICE_WAIT_MS };
}

export function getServiceWindow(scheduleWindow: Interval, arrivalMs: number): Interval {
  const startMs = Math.max(scheduleWindow.startMs, arrivalMs - MAX_EARLY_ARRIVAL_MS);
  return intersectIntervals(scheduleWindow, { startMs, endMs: startMs + MAX_SERVICE_WINDOW_MS });
}

/** Returns the departures at which each of `closures` would still be met. */
export function getDepartureWindow(scheduleWindow: Interval, departureMs: number, closures: MetClosure[]): Interval {
  return closures
    .map(({ relativePeriod }) => ({
      startMs: departureMs + relativePeriod.startMs,
      endMs: departureMs + relativePeriod.endMs,
    }))
    .reduce(intersectIntervals, scheduleWindow);
}

export function clipNoticePeriods<Subject extends Pick<RouteSegment, 'closures' | 'restrictions'>>(
  subject: Subject,
  window: Interval,
): Subject {
  const [closures, restrictions] = [subject.closures, subject.restrictions].map(periods =>
    periods
      .map(period => ({ ...period, ...intersectIntervals(period, window) }))
      .filter(({ startMs, endMs }) => startMs < endMs),
  );
  return { ...subject, closures, restrictions };
}

/** Lists the points at which the route's UTC offsets change; neighbouring zones with equal offsets are one entry. */
export function listTimeZones(track: Track, window: Interval): RouteResponse['timeZones'] {
  const distanceKm = toRouteKm(track.lengthM);
  const offsetsByZone = new Map<string, UtcOffsetPeriods>();
  const zones: RouteResponse['timeZones'] = [];
  for (let sampleKm = 0; sampleKm < distanceKm + TIME_ZONE_SAMPLE_STEP_KM; sampleKm += TIME_ZONE_SAMPLE_STEP_KM) {
    const startKm = Math.min(sampleKm, distanceKm);
    const timeZone = findTimeZone(track.getPosition(startKm));
    const utcOffsets = offsetsByZone.get(timeZone) ?? getUtcOffsetPeriods(timeZone, window);
    offsetsByZone.set(timeZone, utcOffsets);
    if (!isDeepStrictEqual(utcOffsets, zones.at(-1)?.utcOffsets)) {
      zones.push({ startKm, utcOffsets });
    }
  }
  return zones;
}
