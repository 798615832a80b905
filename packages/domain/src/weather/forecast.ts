import { z } from 'zod';

import type { Endpoint } from '../api';
import { latLngSchema } from '../geo';
import { findFirstIndex } from '../sorted';
import { instantSchema, MS_PER_HOUR, utcOffsetPeriodsSchema } from '../time';

export const MAX_WEATHER_POSITION_COUNT = 12;
export const DEFAULT_FORECAST_HOURS = 48;
export const MAX_FORECAST_HOURS = 168;

/** The weather at one instant. A null value is unknown, never zero. */
const conditionsSchema = z.object({
  timeMs: z.number(),
  temperatureC: z.number().nullable(),
  windKmh: z.number().nullable(),
  gustKmh: z.number().nullable(),
  /** The true direction that the wind comes from. */
  windFromDeg: z.number().nullable(),
  /** WMO weather interpretation code. */
  weatherCode: z.number().nullable(),
  visibilityM: z.number().nullable(),
  waveHeightM: z.number().nullable(),
  wavePeriodSec: z.number().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const forecastSchema = z.object({
  /** The requested position. */
  position: latLngSchema,
  /** When the server read the feed. */
  fetchedAt: instantSchema,
  utcOffsets: utcOffsetPeriodsSchema,
  current: conditionsSchema,
  /** Ascending, from the start of the hour of `fetchedAt`. */
  hourly: z.array(conditionsSchema),
  /** `notCovered` is outside the wave model, as inland; `unavailable` means that the marine feed gave no answer. */
  waveStatus: z.enum(['available', 'notCovered', 'unavailable']),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** Returns one forecast for each position, in the same order. */
export const weatherEndpoint = {
  name: 'weather',
  requestSchema: z.object({
    positions: z.array(latLngSchema).min(1).max(MAX_WEATHER_POSITION_COUNT),
    forecastHours: z.number().int().min(1).max(MAX_FORECAST_HOURS).default(DEFAULT_FORECAST_HOURS),
  }),
  responseSchema: z.object({ forecasts: z.array(forecastSchema) }),
} satisfies Endpoint;

/** Returns the hourly step nearest to `timeMs`, or null outside the forecast period. */
export function findHourlyConditions({ hourly }: Forecast, timeMs: number): Conditions | null {
  const stepAtOrAfter = hourly.at(findFirstIndex(hourly, step => step.timeMs >= timeMs - MS_PER_HOUR / 2));
  return stepAtOrAfter && stepAtOrAfter.timeMs - timeMs <= MS_PER_HOUR / 2 ? stepAtOrAfter : null;
}

/** Returns the conditions at `nowMs`. A cached forecast answers from its hourly steps, and with null after its end. */
export function findCurrentConditions(forecast: Forecast, nowMs: number): Conditions | null {
  const isCurrent = Math.abs(nowMs - forecast.current.timeMs) <= MS_PER_HOUR / 2;
  return isCurrent ? forecast.current : findHourlyConditions(forecast, nowMs);
}
