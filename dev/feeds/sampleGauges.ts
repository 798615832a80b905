import type { LatLng } from '@keelway/domain/geo';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@keelway/domain/time';

import { listSamplePoints } from './sampleRegionData';

const READING_INTERVAL_MS = 15 * MS_PER_MINUTE;
const HISTORY_READING_COUNT = 24;
/** A high water at Cuxhaven. The wave arrives later further east, so tidal gauges roughly follow the predictions. */
const CREST = { timeMs: Date.parse('2027-01-10T13:53:00Z'), lon: 8.72, delayMsPerDegree: 2.8 * MS_PER_HOUR };

/** A model-written gauge whose level oscillates around `meanCm`. */
export interface SampleGauge extends LatLng {
  id: string;
  name: string;
  meanCm: number;
  amplitudeCm: number;
  periodHours: number;
}

export interface SampleReading {
  timeMs: number;
  valueCm: number;
}

const TIDAL = { meanCm: 520, amplitudeCm: 160, periodHours: 12.4206 };
const RIVER = { meanCm: 480, amplitudeCm: 60, periodHours: 140 };
const STILL = { meanCm: 502, amplitudeCm: 12, periodHours: 27 };

const REGIMES_BY_NAME: Record<string, typeof STILL | undefined> = {
  'Cuxhaven Steubenhöft': TIDAL,
  'Hamburg St. Pauli': TIDAL,
  Tönning: TIDAL,
  Hohnstorf: RIVER,
};

/** One gauge for each gauge POI of the sample region. */
export const EUROPEAN_GAUGES = listSamplePoints('seamark:type', 'waterway_gauge').map(
  ({ lat, lon, tags }, index): SampleGauge => {
    const name = tags.name.replace('Pegel ', '');
    return { id: `gauge-${index}`, name, lat, lon, ...(REGIMES_BY_NAME[name] ?? STILL) };
  },
);

export const AMERICAN_GAUGES: SampleGauge[] = [
  {
    id: 'st-louis',
    name: 'Mississippi River at St. Louis, MO',
    lat: 38.629,
    lon: -90.18,
    ...RIVER,
  },
];

/** Returns the last six hours' readings, newest first. */
export function simulateReadings(gauge: SampleGauge, nowMs: number): SampleReading[] {
  return Array.from({ length: HISTORY_READING_COUNT }, (_, index) => {
    const timeMs = nowMs - (nowMs % READING_INTERVAL_MS) - index * READING_INTERVAL_MS;
    const crestMs = CREST.timeMs + (gauge.lon - CREST.lon) * CREST.delayMsPerDegree;
    const phase = (2 * Math.PI * (timeMs - crestMs)) / (gauge.periodHours * MS_PER_HOUR);
    return { timeMs, valueCm: Math.round(gauge.meanCm + gauge.amplitudeCm * Math.cos(phase)) };
  });
}
