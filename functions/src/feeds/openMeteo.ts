import type { LatLng } from '@keelway/domain/geo';
import { MS_PER_SECOND } from '@keelway/domain/time';
import type { Conditions } from '@keelway/domain/weather';
import { z } from 'zod';

import { createFeedClient, type FeedOptions } from './feedClient';

// The field of `Conditions` that each Open-Meteo variable fills. The format's default units are km/h, °C and metres.
const FORECAST_VARIABLES = {
  temperatureC: 'temperature_2m',
  windKmh: 'wind_speed_10m',
  gustKmh: 'wind_gusts_10m',
  windFromDeg: 'wind_direction_10m',
  weatherCode: 'weather_code',
  visibilityM: 'visibility',
} as const;
const MARINE_VARIABLES = { waveHeightM: 'wave_height', wavePeriodSec: 'wave_period' } as const;

type Step<Field extends string> = Pick<Conditions, 'timeMs'> & Record<Field, number | null>;

interface Series<Field extends string> {
  current: Step<Field> | null;
  hourly: Step<Field>[];
}
export type ForecastSeries = Series<keyof typeof FORECAST_VARIABLES>;
export type MarineSeries = Series<keyof typeof MARINE_VARIABLES>;

/** Returns one series for each position, in the same order. */
type FetchSeries<Field extends string> = (positions: LatLng[], hourCount: number) => Promise<Series<Field>[]>;

/** Unix seconds, as requested; or the format's default, a local time without an offset. */
const timeSchema = z.union([z.number(), z.iso.datetime({ local: true })]);
const valueSchema = z.number().nullable();

const locationSchema = z.object({
  utc_offset_seconds: z.number(),
  current: z.object({ time: timeSchema }).catchall(valueSchema).optional(),
  hourly: z.object({ time: z.array(timeSchema) }).catchall(z.array(valueSchema)),
});

function toSeries<Field extends string>(
  { utc_offset_seconds: utcOffsetSec, current, hourly }: z.infer<typeof locationSchema>,
  variables: Record<Field, string>,
): Series<Field> {
  function toStep(time: number | string, getValue: (variable: string) => number | null | undefined): Step<Field> {
    const timeMs =
      typeof time === 'number' ? time * MS_PER_SECOND : Date.parse(`${time}Z`) - utcOffsetSec * MS_PER_SECOND;
    const values = Object.entries<string>(variables).map(([field, variable]) => [field, getValue(variable) ?? null]);
    return { timeMs, ...Object.fromEntries(values) };
  }

  return {
    current: current ? toStep(current.time, variable => current[variable]) : null,
    hourly: hourly.time.map((time, index) => toStep(time, variable => hourly[variable]?.[index])),
  };
}

function createSeriesFeed<Field extends string>(
  feedName: string,
  path: string,
  variables: Record<Field, string>,
  options: FeedOptions,
): FetchSeries<Field> {
  const fetchJson = createFeedClient(feedName, options);
  const variableList = Object.values(variables).join(',');

  return async (positions, hourCount) => {
    // One coordinate returns an object, and several return an array.
    const responseSchema = z.preprocess(body => [body].flat(), z.array(locationSchema).length(positions.length));
    const parameters = {
      latitude: positions.map(position => position.lat).join(','),
      longitude: positions.map(position => position.lon).join(','),
      current: variableList,
      hourly: variableList,
      forecast_hours: hourCount,
      timeformat: 'unixtime',
      apikey: options.apiKey,
    };
    const locations = await fetchJson(path, parameters, responseSchema);
    return locations.map(location => toSeries(location, variables));
  };
}

export function createForecastFeed(options: FeedOptions): FetchSeries<keyof typeof FORECAST_VARIABLES> {
  return createSeriesFeed('weather', 'v1/forecast', FORECAST_VARIABLES, options);
}

export function createMarineFeed(options: FeedOptions): FetchSeries<keyof typeof MARINE_VARIABLES> {
  return createSeriesFeed('marine', 'v1/marine', MARINE_VARIABLES, options);
}
