import { formatInstant, instantSchema } from '@keelway/domain/time';
import { z } from 'zod';

import { createCachedLoader } from '../cachedLoader';
import { createFeedClient, type FeedOptions } from './feedClient';
import { type Gauge, GAUGE_CACHE_LIMITS, type GaugeFeed, HISTORY_PERIOD } from './gaugeFeed';

const WATER_LEVEL_SERIES = 'W';
const HIGHEST_NAVIGABLE_LEVEL = 'HSW';

const LEVEL_UNITS: Record<string, { centimetersPerUnit: number; datum: Gauge['datum'] } | undefined> = {
  cm: { centimetersPerUnit: 1, datum: 'gaugeZero' },
  'm+PNP': { centimetersPerUnit: 100, datum: 'gaugeZero' },
  'm+NN': { centimetersPerUnit: 100, datum: 'seaLevel' },
};

const measurementSchema = z.object({ timestamp: instantSchema, value: z.number().nullish() });

const timeseriesSchema = z.object({
  shortname: z.string(),
  unit: z.string(),
  currentMeasurement: measurementSchema.nullish(),
  characteristicValues: z
    .array(z.object({ shortname: z.string(), unit: z.string().nullish(), value: z.number().nullish() }))
    .nullish(),
});

const stationSchema = z.object({
  uuid: z.string(),
  longname: z.string(),
  latitude: z.number().nullish(),
  longitude: z.number().nullish(),
  water: z.object({ longname: z.string() }).nullish(),
  timeseries: z.array(timeseriesSchema).nullish(),
});

type PegelonlineGauge = Gauge & { centimetersPerUnit: number };

/** The format gives most names in capitals. */
function toTitleCase(name: string): string {
  return name.replace(/\p{Lu}{2,}/gu, word => word[0] + word.slice(1).toLowerCase());
}

/** Returns null for a station without coordinates or without a level in a known unit. */
function toGauge(station: z.infer<typeof stationSchema>): PegelonlineGauge | null {
  const { latitude, longitude } = station;
  const series = station.timeseries?.find(({ shortname }) => shortname === WATER_LEVEL_SERIES);
  const unit = series && LEVEL_UNITS[series.unit];
  const measurement = series?.currentMeasurement;
  if (
    typeof latitude !== 'number' ||
    typeof longitude !== 'number' ||
    !unit ||
    typeof measurement?.value !== 'number'
  ) {
    return null;
  }
  const highestNavigable = series.characteristicValues?.find(
    characteristic => characteristic.shortname === HIGHEST_NAVIGABLE_LEVEL && characteristic.unit === series.unit,
  )?.value;
  return {
    gaugeId: station.uuid,
    name: toTitleCase(station.longname),
    waterwayName: station.water ? toTitleCase(station.water.longname) : null,
    position: { lat: latitude, lon: longitude },
    valueCm: Math.round(measurement.value * unit.centimetersPerUnit),
    measuredAt: formatInstant(Date.parse(measurement.timestamp)),
    highestNavigableCm:
      typeof highestNavigable === 'number' ? Math.round(highestNavigable * unit.centimetersPerUnit) : null,
    source: 'PEGELONLINE',
    ...unit,
  };
}

/** Reads the PEGELONLINE REST v2 format. */
export function createPegelonlineFeed(options: FeedOptions): GaugeFeed<PegelonlineGauge> {
  const fetchJson = createFeedClient('PEGELONLINE', options);

  const fetchGauges = createCachedLoader(GAUGE_CACHE_LIMITS, async path => {
    const parameters = { includeTimeseries: true, includeCurrentMeasurement: true, includeCharacteristicValues: true };
    const stations = await fetchJson(path, parameters, z.array(stationSchema));
    return stations.map(toGauge).filter(gauge => gauge !== null);
  });

  const fetchMeasurements = createCachedLoader(GAUGE_CACHE_LIMITS, uuid =>
    fetchJson(
      `stations/${encodeURIComponent(uuid)}/${WATER_LEVEL_SERIES}/measurements.json`,
      { start: HISTORY_PERIOD },
      z.array(measurementSchema),
    ),
  );

  return {
    listGauges: () => fetchGauges('stations.json'),
    listReadings: async ({ gaugeId, centimetersPerUnit }) =>
      (await fetchMeasurements(gaugeId)).flatMap(({ timestamp, value }) =>
        typeof value === 'number'
          ? { timeMs: Date.parse(timestamp), valueCm: Math.round(value * centimetersPerUnit) }
          : [],
      ),
    getName: async gauge => gauge.name,
  };
}
