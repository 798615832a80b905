import type { Poi, PoiSchedule } from '@keelway/domain/places';
import {
  fromWallClockMs,
  getUtcOffsetMin,
  type Interval,
  MS_PER_DAY,
  toWallClockMs,
  type UtcOffsetPeriods,
} from '@keelway/domain/time';
import { getServiceHours } from '@keelway/router/hours';
import { findTimeZone, getUtcOffsetPeriods } from '@keelway/router/time-zone';

/** A cached response stays useful for this many days. */
const SCHEDULE_DAY_COUNT = 7;

/** Returns the local days from the one that contains `nowMs`; a day with a change of offset is not 24 hours long. */
function listLocalDays(utcOffsets: UtcOffsetPeriods, nowMs: number): Interval[] {
  const getOffsetMin = (epochMs: number): number => getUtcOffsetMin(utcOffsets, epochMs);
  const firstDayNumber = Math.floor(toWallClockMs(nowMs, getOffsetMin) / MS_PER_DAY);
  const getMidnightMs = (dayIndex: number): number =>
    fromWallClockMs((firstDayNumber + dayIndex) * MS_PER_DAY, getOffsetMin);
  return Array.from({ length: SCHEDULE_DAY_COUNT }, (_, dayIndex) => ({
    startMs: getMidnightMs(dayIndex),
    endMs: getMidnightMs(dayIndex + 1),
  }));
}

/** Evaluates the POI's hours in its own time zone; null without hours that parse. */
export function getPoiSchedule(poi: Poi, nowMs: number): PoiSchedule | null {
  if (poi.hours === undefined) {
    return null;
  }
  const position = { lat: poi.lat, lon: poi.lon };
  const utcOffsets = getUtcOffsetPeriods(findTimeZone(position), {
    startMs: nowMs - 2 * MS_PER_DAY,
    endMs: nowMs + (SCHEDULE_DAY_COUNT + 1) * MS_PER_DAY,
  });
  const days = listLocalDays(utcOffsets, nowMs);
  const hours = getServiceHours(poi.hours, position, { startMs: days[0].startMs, endMs: days[days.length - 1].endMs });
  return hours && { days, openIntervals: hours.intervals, isCertain: hours.isCertain, utcOffsets };
}
