import type { LatLng } from '@keelway/domain/geo';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';

const READING_INTERVAL_MS = 15 * MS_PER_MINUTE;
const HISTORY_READING_COUNT = 24;

/** A model-written gauge whose level oscillates around `meanCm`. */
export interface SampleGauge extends LatLng {
  id: string;
  name: string;
  waterwayName: string;
  meanCm: number;
  amplitudeCm: number;
  periodHours: number;
}

export interface SampleReading {
  timeMs: number;
  valueCm: number;
}

const TIDAL = { meanCm: 520, amplitudeCm: 160, periodHours: 12.42 };
const RIVER = { meanCm: 480, amplitudeCm: 60, periodHours: 140 };
const STILL = { meanCm: 502, amplitudeCm: 12, periodHours: 27 };

export const EUROPEAN_GAUGES: SampleGauge[] = [
  { id: 'kiel', name: 'Kiel-Holtenau', waterwayName: 'Kieler Förde', lat: 54.372, lon: 10.157, ...STILL },
  { id: 'cuxhaven', name: 'Cuxhaven', waterwayName: 'Elbe', lat: 53.868, lon: 8.717, ...TIDAL },
];

export const AMERICAN_GAUGES: SampleGauge[] = [
  {
    id: 'st-louis',
    name: 'Mississippi River at St. Louis, MO',
    waterwayName: 'Mississippi',
    lat: 38.629,
    lon: -90.18,
    ...RIVER,
  },
];

/** Returns the last six hours' readings, newest first. */
export function simulateReadings(gauge: SampleGauge, nowMs: number): SampleReading[] {
  return Array.from({ length: HISTORY_READING_COUNT }, (_, index) => {
    const timeMs = nowMs - (nowMs % READING_INTERVAL_MS) - index * READING_INTERVAL_MS;
    const phase = (2 * Math.PI * timeMs) / (gauge.periodHours * MS_PER_HOUR) - gauge.lon;
    return { timeMs, valueCm: Math.round(gauge.meanCm + gauge.amplitudeCm * Math.sin(phase)) };
  });
}
