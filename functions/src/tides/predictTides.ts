import type { LatLng } from '@keelway/domain/geo';
import { MAX_TIDE_STATION_DISTANCE_KM, type TidePrediction, type TideSample } from '@keelway/domain/tide';
import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';
import { getUtcOffsetPeriods } from '@keelway/router/time-zone';
import { nearest, type Station } from '@neaps/tide-database';
import { useStation as createStationPredictor } from '@neaps/tide-predictor';

// This module takes about 150 MB once loaded: import it only with import(), in a handler that needs tides.

const LOOKBACK_MS = 6 * MS_PER_HOUR;
const LOOKAHEAD_MS = 7 * MS_PER_DAY;
const CURVE_STEP_SEC = 30 * 60;
/** The level that a prediction refers to when its station has no chart datum. */
const MEAN_SEA_LEVEL = 'MSL';

function isUsableStation(station: Station): boolean {
  return station.kind === 'tide' && station.license.commercial_use && station.harmonic_constituents.length > 0;
}

function toSample({ time, level }: { time: Date; level: number }): TideSample {
  return { timeMs: time.getTime(), heightM: Math.round(level * 100) / 100 };
}

/** Predicts the tide at the nearest usable station; null without one within `MAX_TIDE_STATION_DISTANCE_KM`. */
export function predictTides(position: LatLng, nowMs: number): TidePrediction | null {
  const match = nearest({ ...position, maxDistance: MAX_TIDE_STATION_DISTANCE_KM, filter: isUsableStation });
  if (!match) {
    return null;
  }
  const [station, distanceKm] = match;
  const predictor = createStationPredictor({ ...station, disclaimers: station.disclaimers ?? '' });
  const period = { startMs: nowMs - LOOKBACK_MS, endMs: nowMs + LOOKAHEAD_MS };
  const timeSpan = { start: new Date(period.startMs), end: new Date(period.endMs) };
  const { extremes, datum } = predictor.getExtremesPrediction(timeSpan);
  const { timeline } = predictor.getTimelinePrediction({ ...timeSpan, timeFidelity: CURVE_STEP_SEC });

  return {
    station: {
      name: station.name,
      area: station.context ?? null,
      position: { lat: station.latitude, lon: station.longitude },
      distanceKm,
      datum: datum ?? MEAN_SEA_LEVEL,
      attribution: station.attribution,
      utcOffsets: getUtcOffsetPeriods(station.timezone, period),
    },
    extremes: extremes.map(extreme => ({ ...toSample(extreme), type: extreme.high ? 'high' : 'low' })),
    curve: timeline.map(toSample),
  };
}
