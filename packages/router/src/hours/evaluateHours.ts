import { type Interval, MS_PER_MINUTE } from '@keelway/domain/time';
import OpeningHours from 'opening_hours';

// `opening_hours` reads dates in the process's time zone. It is therefore given dates whose local fields show the
// structure's wall clock, and its results are converted back.

const MINUTES_PER_LONGITUDE_DEG = 4;

/** Everything besides the text that hours depend on. */
export interface HoursLocale {
  lat: number;
  lon: number;
  /** Lower-case ISO 3166-1 code; empty at sea. */
  countryCode: string;
  /** The part of the country that has its own holidays, such as Scotland. */
  region: string;
}

export interface OpenInterval extends Interval {
  /** False where the text has an open end or a condition, such as "on request". */
  isCertain: boolean;
}

function toWallClockDate(epochMs: number, offsetMin: number): Date {
  // An ISO date and time without a zone is parsed as local time.
  return new Date(new Date(epochMs + offsetMin * MS_PER_MINUTE).toISOString().slice(0, -1));
}

function fromWallClockDate(date: Date, offsetMin: number): number {
  return date.getTime() - (date.getTimezoneOffset() + offsetMin) * MS_PER_MINUTE;
}

/** Returns the longitude whose sun times in the process's zone equal those of `lon` at `offsetMin`. */
export function getEquivalentSunLongitude(lon: number, offsetMin: number, epochMs: number): number {
  return lon - (offsetMin + new Date(epochMs).getTimezoneOffset()) / MINUTES_PER_LONGITUDE_DEG;
}

/** Throws a string for text that does not parse, or that needs holidays which the library lacks. */
export function parseHours(text: string, { lat, lon, countryCode, region }: HoursLocale): OpeningHours {
  // The library's types say number, but it computes sun times only from strings.
  const coordinates = { lat: String(lat), lon: String(lon) } as unknown as { lat: number; lon: number };
  return new OpeningHours(text, { ...coordinates, address: { country_code: countryCode, state: region } });
}

/** Evaluates `hours` in a period throughout which the structure's UTC offset is `offsetMin`. */
export function listOpenIntervals(hours: OpeningHours, period: Interval, offsetMin: number): OpenInterval[] {
  return hours
    .getOpenIntervals(toWallClockDate(period.startMs, offsetMin), toWallClockDate(period.endMs, offsetMin))
    .map(([start, end, isUnknown]) => ({
      startMs: fromWallClockDate(start, offsetMin),
      endMs: fromWallClockDate(end, offsetMin),
      isCertain: !isUnknown,
    }));
}
