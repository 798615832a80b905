import { createSyntheticRoute, type SyntheticRouteOptions } from '../../../../../dev/simulation/syntheticRoute';
import { getDestinationPoint } from '../../geo';
import type { CorridorPoi } from '../../places';
import type { RouteResponse, RouteSegment } from '../../route';
import { MS_PER_DAY, MS_PER_HOUR } from '../../time';
import type { Conditions, Forecast } from '../../weather';

const ORIGIN = { lat: 50, lon: 9 };

/** Central European time: summer time ends at 01:00 UTC on 31 October 2027. */
const UTC_OFFSETS = [
  { startMs: Date.parse('2027-03-28T01:00Z'), offsetMin: 120 },
  { startMs: Date.parse('2027-10-31T01:00Z'), offsetMin: 60 },
];

export const JUNE_MORNING_MS = Date.parse('2027-06-15T09:00+02:00');

/** A route due north from 50° N at 10 km/h. */
export function createRoute(lengthKm: number, options: SyntheticRouteOptions = {}): RouteResponse {
  const departureMs = options.departureMs ?? JUNE_MORNING_MS;
  const route = createSyntheticRoute([ORIGIN, getDestinationPoint(ORIGIN, 0, lengthKm * 1000)], {
    ...options,
    departureMs,
  });
  return {
    ...route,
    distanceKm: lengthKm,
    segments: [{ ...route.segments[0], endKm: lengthKm }],
    stops: [route.stops[0], { ...route.stops[1], distanceKm: lengthKm }],
    timeZones: [{ startKm: 0, utcOffsets: UTC_OFFSETS }],
    scheduleWindow: { startMs: departureMs, endMs: departureMs + 7 * MS_PER_DAY },
  };
}

export function createSegment(startKm: number, endKm: number, overrides: Partial<RouteSegment> = {}): RouteSegment {
  return { ...createRoute(1).segments[0], startKm, endKm, ...overrides };
}

export function createLock(distanceKm: number) {
  return { distanceKm, kind: 'lock', passage: 'lock', clearanceM: null } as const;
}

export function createMooring(distanceKm: number, type: CorridorPoi['type'] = 'marina'): CorridorPoi {
  return {
    ...getDestinationPoint(ORIGIN, 0, distanceKm * 1000),
    id: `${type}-${distanceKm}`,
    type,
    name: null,
    distanceKm,
    offsetM: 0,
  };
}

/** A forecast with one step for each of `hours`, from `JUNE_MORNING_MS`. */
export function createForecast(hours: Partial<Conditions>[]): Forecast {
  const hourly = hours.map((conditions, index) => ({
    timeMs: JUNE_MORNING_MS + index * MS_PER_HOUR,
    temperatureC: null,
    windKmh: 10,
    gustKmh: null,
    windFromDeg: 270,
    weatherCode: null,
    visibilityM: null,
    waveHeightM: null,
    wavePeriodSec: null,
    ...conditions,
  }));
  return {
    position: ORIGIN,
    fetchedAt: '2027-06-15T07:00:00Z',
    utcOffsets: UTC_OFFSETS,
    current: hourly[0],
    hourly,
    waveStatus: 'notCovered',
  };
}
