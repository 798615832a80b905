import { MS_PER_HOUR } from '../time';
import type { RetimedRoute } from '../timing';
import type { WindAssessment } from './routeWind';

const COMPARISON_HOURS = 48;
const STEP_HOURS = 2;
/** Over a trip of several days, two hours change little. */
const LONG_TRIP_STEP_HOURS = 6;
const LONG_TRIP_MIN = 24 * 60;

/** A minute in the dark counts as this many minutes of waiting. */
const DARKNESS_WEIGHT = 3;
/** A later departure must save at least this much to be the better one. */
const MIN_SAVING_MIN = 10;

export interface DepartureOption {
  departureMs: number;
  arrivalMs: number;
  waitMin: number;
  darkMin: number;
  /** Null when the wind is unknown for a part of the trip. */
  maxWindKmh: number | null;
  hasWeatherCaution: boolean;
  /** Closures differ at this time, so the figures hold only after a new route. */
  needsNewRoute: boolean;
}

/** Returns the departures to compare: from the next full hour, over 48 hours. */
export function listDepartureTimesMs(nowMs: number, durationMin: number): number[] {
  const stepHours = durationMin > LONG_TRIP_MIN ? LONG_TRIP_STEP_HOURS : STEP_HOURS;
  const firstMs = Math.ceil(nowMs / MS_PER_HOUR) * MS_PER_HOUR;
  return Array.from({ length: COMPARISON_HOURS / stepHours }, (_, index) => firstMs + index * stepHours * MS_PER_HOUR);
}

/** `trip` must have headway. `wind` is null without a forecast. */
export function summarizeDeparture(
  { timing, darkStretches, needsNewRoute }: RetimedRoute,
  wind: WindAssessment | null,
): DepartureOption {
  const windPeak = wind?.isComplete ? wind.peaks.find(peak => peak.factor === 'windKmh') : undefined;
  return {
    departureMs: timing.departureMs,
    arrivalMs: timing.arrivalMs ?? timing.departureMs,
    waitMin: timing.waitMin,
    darkMin: darkStretches.reduce((sum, stretch) => sum + stretch.durationMin, 0),
    maxWindKmh: windPeak?.value ?? null,
    hasWeatherCaution: wind?.peaks.some(peak => peak.isCaution) ?? false,
    needsNewRoute,
  };
}

/**
 * Returns the earliest departure that has about the least darkness and waiting, among those without a weather caution
 * or a changed closure. One with unknown wind is chosen only when the wind is unknown for all. Null if none qualifies.
 */
export function findBestDeparture(options: readonly DepartureOption[]): DepartureOption | null {
  const isWindKnown = options.some(option => option.maxWindKmh !== null);
  const candidates = options.filter(
    option => !option.needsNewRoute && !option.hasWeatherCaution && (option.maxWindKmh !== null || !isWindKnown),
  );
  const getCostMin = (option: DepartureOption): number => option.waitMin + DARKNESS_WEIGHT * option.darkMin;
  const minCostMin = Math.min(...candidates.map(getCostMin));
  return candidates.find(option => getCostMin(option) < minCostMin + MIN_SAVING_MIN) ?? null;
}
