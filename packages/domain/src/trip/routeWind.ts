import type { BoatType } from '../boat';
import type { RouteSegment } from '../route';
import { findFirstIndex } from '../sorted';
import { getTimeAtDistance, type RetimedRoute, type RouteTiming } from '../timing';
import { type Conditions, findHourlyConditions, type Forecast, MAX_WEATHER_POSITION_COUNT } from '../weather';

const SAMPLE_SPACING_KM = 15;
const CHECK_SPACING_KM = 4;
const MAX_CHECK_COUNT = 120;

export const WEATHER_FACTORS = ['windKmh', 'gustKmh', 'waveHeightM'] as const;
export type WeatherFactor = (typeof WEATHER_FACTORS)[number];

/** The values from which each type of boat gets a caution. 20, 29, 39 and 50 km/h start Beaufort 4, 5, 6 and 7. */
const CAUTION_THRESHOLDS: Record<BoatType, Record<WeatherFactor, number>> = {
  row: { windKmh: 20, gustKmh: 29, waveHeightM: 0.3 },
  motor: { windKmh: 29, gustKmh: 50, waveHeightM: 1 },
  sail: { windKmh: 39, gustKmh: 50, waveHeightM: 1.5 },
};

/** The forecast for a point of the route. */
export interface RouteForecast {
  distanceKm: number;
  forecast: Forecast;
}

export interface RouteConditions {
  distanceKm: number;
  timeMs: number;
  /** Null when the boat gets there outside the forecast period. */
  conditions: Conditions | null;
}

export interface WeatherPeak {
  factor: WeatherFactor;
  value: number;
  distanceKm: number;
  timeMs: number;
  isCaution: boolean;
}

export interface WindAssessment {
  /** The highest known value of each factor along the route. */
  peaks: WeatherPeak[];
  /** False when the wind is unknown for a part of the trip. */
  isComplete: boolean;
  /** True when a part of the trip on open water has a wind forecast and no wave height. */
  hasUnknownWaves: boolean;
}

/** Returns evenly spaced distances that include both ends, at most `spacingKm` apart unless `maxCount` prevents it. */
export function listEvenDistancesKm(distanceKm: number, spacingKm: number, maxCount = Infinity): number[] {
  const intervalCount = Math.min(maxCount - 1, Math.max(1, Math.ceil(distanceKm / spacingKm)));
  return Array.from({ length: intervalCount + 1 }, (_, index) => (distanceKm * index) / intervalCount);
}

/** Returns the distances along a route at which to request forecasts, both ends included. */
export function listForecastDistancesKm(distanceKm: number): number[] {
  return listEvenDistancesKm(distanceKm, SAMPLE_SPACING_KM, MAX_WEATHER_POSITION_COUNT);
}

/** Returns the weather of the nearest forecast point, at the time when the boat reaches `distanceKm`. */
export function getRouteConditions(
  forecasts: readonly RouteForecast[],
  timing: RouteTiming,
  distanceKm: number,
): RouteConditions {
  const getOffsetKm = (candidate: RouteForecast): number => Math.abs(candidate.distanceKm - distanceKm);
  const nearest = forecasts.reduce((best, candidate) =>
    getOffsetKm(candidate) < getOffsetKm(best) ? candidate : best,
  );
  const timeMs = getTimeAtDistance(timing, distanceKm);
  return { distanceKm, timeMs, conditions: findHourlyConditions(nearest.forecast, timeMs) };
}

export function exceedsCautionThreshold(boatType: BoatType, factor: WeatherFactor, value: number | null): boolean {
  return value !== null && value >= CAUTION_THRESHOLDS[boatType][factor];
}

export function isOnOpenWater(segments: readonly RouteSegment[], distanceKm: number): boolean {
  return segments.at(findFirstIndex(segments, segment => segment.endKm >= distanceKm))?.kind === 'openWater';
}

/** Checks the weather every few kilometres, so that a front that passes between two forecast points is not missed. */
export function assessRouteWind(
  forecasts: readonly RouteForecast[],
  { route, timing }: Pick<RetimedRoute, 'route' | 'timing'>,
  boatType: BoatType,
): WindAssessment {
  const checks = listEvenDistancesKm(forecasts[forecasts.length - 1].distanceKm, CHECK_SPACING_KM, MAX_CHECK_COUNT).map(
    distanceKm => getRouteConditions(forecasts, timing, distanceKm),
  );
  const peaks = WEATHER_FACTORS.flatMap(factor =>
    checks
      .flatMap(({ conditions, distanceKm, timeMs }) => {
        const value = conditions?.[factor] ?? null;
        return value === null
          ? []
          : [{ factor, value, distanceKm, timeMs, isCaution: exceedsCautionThreshold(boatType, factor, value) }];
      })
      .sort((first, second) => second.value - first.value)
      .slice(0, 1),
  );
  return {
    peaks,
    isComplete: checks.every(({ conditions }) => (conditions?.windKmh ?? null) !== null),
    hasUnknownWaves: checks.some(
      ({ conditions, distanceKm }) => conditions?.waveHeightM === null && isOnOpenWater(route.segments, distanceKm),
    ),
  };
}
