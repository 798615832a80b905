import type { LatLng } from '@keelway/domain/geo';
import { type Interval, MS_PER_DAY } from '@keelway/domain/time';
import { feature as findRegion, iso1A2Code as findCountryCode } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';

import { findTimeZone, getUtcOffsetPeriods } from '../time-zone';
import {
  getEquivalentSunLongitude,
  type HoursLocale,
  listOpenIntervals,
  type OpenInterval,
  parseHours,
} from './evaluateHours';
import { omitHolidayRules } from './holidayRules';

/** Hours are evaluated and cached in blocks of this length, counted from the epoch. */
const BLOCK_LENGTH_MS = 4 * MS_PER_DAY;
/** A parser holds about 60 kB and takes milliseconds to create; the Netherlands alone have 500 distinct texts. */
const MAX_CACHED_PARSER_COUNT = 1000;
const MAX_CACHED_BLOCK_COUNT = 20_000;

const HOLIDAY_PATTERN = /\b[PS]H\b|holiday|feiertag/i;
const SUN_EVENT_PATTERN = /sun(rise|set|up|down)|dawn|dusk|daylight|daytime/i;

export interface ServiceHours {
  /** The operating periods in order, clipped to the window. */
  intervals: Interval[];
  /** False if a period has an open end or a condition, such as "on request". */
  isCertain: boolean;
}

/** Hours with only the parts of their location that they depend on, so that equal schedules share the caches. */
interface Schedule extends HoursLocale {
  text: string;
  timeZone: string;
  followsSun: boolean;
}

const parsers = new LRUCache<string, OpeningHours>({ max: MAX_CACHED_PARSER_COUNT });
/** `intervals` is null for text that does not parse. */
const blocks = new LRUCache<string, { intervals: OpenInterval[] | null }>({ max: MAX_CACHED_BLOCK_COUNT });

function createSchedule(text: string, position: LatLng): Schedule {
  const followsSun = SUN_EVENT_PATTERN.test(text);
  const point: [number, number] | null = HOLIDAY_PATTERN.test(text) ? [position.lon, position.lat] : null;
  return {
    text,
    timeZone: findTimeZone(position),
    followsSun,
    ...(followsSun ? position : { lat: 0, lon: 0 }),
    countryCode: (point && findCountryCode(point)?.toLowerCase()) ?? '',
    region: (point && findRegion(point, { level: 'territory' })?.properties.nameEn) ?? '',
  };
}

function getParser(schedule: Schedule, offsetMin: number, epochMs: number): OpeningHours {
  const lon = schedule.followsSun ? getEquivalentSunLongitude(schedule.lon, offsetMin, epochMs) : schedule.lon;
  const locale = { ...schedule, lon };
  const key = JSON.stringify(locale);
  const parser = parsers.get(key) ?? parseHours(schedule.text, locale);
  parsers.set(key, parser);
  return parser;
}

/** The library recomputes a year's holidays for each rule and step, so those rules are left out where none applies. */
function simplifySchedule(schedule: Schedule, { startMs, endMs }: Interval): Schedule {
  const text = omitHolidayRules(schedule.text);
  if (text === schedule.text) {
    return schedule;
  }
  const holidays = evaluateSchedule({ ...schedule, text: 'PH' }, { startMs: startMs - MS_PER_DAY, endMs });
  return holidays?.intervals.length === 0 ? { ...schedule, text } : schedule;
}

function evaluateBlock(schedule: Schedule, block: Interval): OpenInterval[] | null {
  const periods = getUtcOffsetPeriods(schedule.timeZone, block);
  try {
    return periods.flatMap(({ startMs, offsetMin }, index) => {
      const endMs = periods[index + 1]?.startMs ?? block.endMs;
      return listOpenIntervals(getParser(schedule, offsetMin, startMs), { startMs, endMs }, offsetMin);
    });
  } catch {
    return null;
  }
}

function appendInterval(intervals: Interval[], { startMs, endMs }: Interval): void {
  const previous = intervals.at(-1);
  if (previous !== undefined && startMs <= previous.endMs) {
    previous.endMs = Math.max(previous.endMs, endMs);
  } else {
    intervals.push({ startMs, endMs });
  }
}

function evaluateSchedule(schedule: Schedule, window: Interval): ServiceHours | null {
  const scheduleKey = JSON.stringify(schedule);
  const hours: ServiceHours = { intervals: [], isCertain: true };
  const firstBlockMs = Math.floor(window.startMs / BLOCK_LENGTH_MS) * BLOCK_LENGTH_MS;
  for (let blockMs = firstBlockMs; blockMs < window.endMs; blockMs += BLOCK_LENGTH_MS) {
    const key = `${blockMs} ${scheduleKey}`;
    const period = { startMs: blockMs, endMs: blockMs + BLOCK_LENGTH_MS };
    const block = blocks.get(key) ?? { intervals: evaluateBlock(simplifySchedule(schedule, period), period) };
    blocks.set(key, block);
    if (block.intervals === null) {
      return null;
    }
    for (const interval of block.intervals) {
      const startMs = Math.max(interval.startMs, window.startMs);
      const endMs = Math.min(interval.endMs, window.endMs);
      if (startMs < endMs) {
        appendInterval(hours.intervals, { startMs, endMs });
        hours.isCertain &&= interval.isCertain;
      }
    }
  }
  return hours;
}

/** Evaluates `opening_hours` text in the time zone and country of `position`; null if it does not parse. */
export function getServiceHours(text: string, position: LatLng, window: Interval): ServiceHours | null {
  return evaluateSchedule(createSchedule(text, position), window);
}
