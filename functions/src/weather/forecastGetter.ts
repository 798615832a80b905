import { type LatLng, roundPosition } from '@keelway/domain/geo';
import { formatInstant, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';
import { type Conditions, type Forecast, MAX_FORECAST_HOURS } from '@keelway/domain/weather';
import { findTimeZone, getUtcOffsetPeriods } from '@keelway/router/time-zone';
import { LRUCache } from 'lru-cache';

import type { Dependencies } from '../dependencies';
import { catchFeedFailure } from '../feeds/feedClient';
import { createForecastFeed, createMarineFeed, type ForecastSeries, type MarineSeries } from '../feeds/openMeteo';

/** Positions in one cell, about 2 km high, share a forecast. */
const CELL_SIZE_DEG = 0.02;
const MAX_CACHED_CELL_COUNT = 500;
const FRESH_AGE_MS = 15 * MS_PER_MINUTE;
/** A forecast without waves because the marine feed failed is fetched again sooner. */
const INCOMPLETE_FRESH_AGE_MS = MS_PER_MINUTE;
/** While the feed fails, a cached forecast is served up to this age, with its own `fetchedAt`. */
const MAX_FALLBACK_AGE_MS = 6 * MS_PER_HOUR;
/** The series start at the current hour, so covering a period takes up to two more steps than it has hours. */
const EXTRA_STEP_COUNT = 2;

const UNKNOWN_CONDITIONS: Omit<Conditions, 'timeMs'> = {
  temperatureC: null,
  windKmh: null,
  gustKmh: null,
  windFromDeg: null,
  weatherCode: null,
  visibilityM: null,
  waveHeightM: null,
  wavePeriodSec: null,
};

/** Returns one forecast for each position, or throws FEED_UNAVAILABLE. */
type GetForecasts = (positions: LatLng[], forecastHours: number) => Promise<Forecast[]>;

function getCellKey(position: LatLng): string {
  const { lat, lon } = roundPosition(position, CELL_SIZE_DEG);
  return `${lat},${lon}`;
}

function getWaveStatus(marine: MarineSeries | undefined): Forecast['waveStatus'] {
  if (!marine) {
    return 'unavailable';
  }
  return marine.hourly.some(step => step.waveHeightM !== null) ? 'available' : 'notCovered';
}

function mergeSeries(
  position: LatLng,
  weather: ForecastSeries,
  marine: MarineSeries | undefined,
  nowMs: number,
): Forecast {
  const wavesByTime = new Map(marine?.hourly.map(step => [step.timeMs, step]));
  const period = { startMs: nowMs - MS_PER_DAY, endMs: nowMs + MAX_FORECAST_HOURS * MS_PER_HOUR + MS_PER_DAY };
  return {
    position,
    fetchedAt: formatInstant(nowMs),
    utcOffsets: getUtcOffsetPeriods(findTimeZone(position), period),
    current: { ...UNKNOWN_CONDITIONS, timeMs: nowMs, ...marine?.current, ...weather.current },
    hourly: weather.hourly.map(step => ({ ...UNKNOWN_CONDITIONS, ...wavesByTime.get(step.timeMs), ...step })),
    waveStatus: getWaveStatus(marine),
  };
}

/** Creates a getter with its own cache, so create it once per instance. */
export function createForecastGetter({
  getSetting,
  getNowMs,
}: Pick<Dependencies, 'getSetting' | 'getNowMs'>): GetForecasts {
  const apiKey = getSetting('WEATHER_API_KEY');
  const fetchWeather = createForecastFeed({ baseUrl: getSetting('WEATHER_BASE_URL'), apiKey, getNowMs });
  const fetchMarine = createMarineFeed({ baseUrl: getSetting('MARINE_BASE_URL'), apiKey, getNowMs });
  const forecastByCell = new LRUCache<string, Forecast>({ max: MAX_CACHED_CELL_COUNT });

  function getAgeMs(forecast: Forecast): number {
    return getNowMs() - Date.parse(forecast.fetchedAt);
  }

  function isFresh(forecast: Forecast): boolean {
    return getAgeMs(forecast) < (forecast.waveStatus === 'unavailable' ? INCOMPLETE_FRESH_AGE_MS : FRESH_AGE_MS);
  }

  /** Reads all `positions` with one request to each feed. */
  async function fetchForecasts(positions: LatLng[]): Promise<Forecast[]> {
    const centers = positions.map(position => roundPosition(position, CELL_SIZE_DEG));
    const stepCount = MAX_FORECAST_HOURS + EXTRA_STEP_COUNT;
    const [weather, marine] = await Promise.all([
      fetchWeather(centers, stepCount),
      catchFeedFailure(fetchMarine(centers, stepCount)),
    ]);
    const forecasts = centers.map((center, index) => mergeSeries(center, weather[index], marine?.[index], getNowMs()));
    forecasts.forEach(forecast => forecastByCell.set(getCellKey(forecast.position), forecast));
    return forecasts;
  }

  async function loadForecasts(positions: LatLng[]): Promise<Forecast[]> {
    const cached = positions.flatMap(position => forecastByCell.get(getCellKey(position)) ?? []);
    const isCacheComplete = cached.length === positions.length;
    if (isCacheComplete && cached.every(isFresh)) {
      return cached;
    }
    if (isCacheComplete && cached.every(forecast => getAgeMs(forecast) <= MAX_FALLBACK_AGE_MS)) {
      return (await catchFeedFailure(fetchForecasts(positions))) ?? cached;
    }
    return fetchForecasts(positions);
  }

  return async (positions, forecastHours) => {
    const endMs = getNowMs() + (forecastHours + 1) * MS_PER_HOUR;
    const forecasts = await loadForecasts(positions);
    return forecasts.map((forecast, index) => ({
      ...forecast,
      position: positions[index],
      hourly: forecast.hourly.filter(step => step.timeMs < endMs),
    }));
  };
}
