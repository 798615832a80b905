import { formatInstant, instantSchema } from '@keelway/domain/time';
import { z } from 'zod';

import { createFeedClient, type FeedOptions } from './feedClient';
import { cacheGaugeData, type Gauge, type GaugeFeed, HISTORY_PERIOD } from './gaugeFeed';

const WATER_LEVEL_SERIES = 'W';
const HIGHEST_NAVIGABLE_LEVEL = 'HSW';

const LEVEL_UNITS: Record<string, { centimetresPerUnit: number; datum: Gauge['datum'] } | undefined> = {
  cm: { centimetresPerUnit: 1, datum: 'gaugeZero' },
  'm+PNP': { centimetresPerUnit: 100, datum: 'gaugeZero' },
  'm+NN': { centimetresPerUnit: 100, datum: 'seaLevel' },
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

type PegelonlineGauge = Gauge & { centimetresPerUnit: number };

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
    valueCm: Math.round(measurement.value * unit.centimetresPerUnit),
    measuredAt: formatInstant(Date.parse(measurement.timestamp)),
    highestNavigableCm:
      typeof highestNavigable === 'number' ? Math.round(highestNavigable * unit.centimetresPerUnit) : null,
    source: 'PEGELONLINE',
    ...unit,
  };
}

/** Reads the PEGELONLINE REST v2 format. */
export function createPegelonlineFeed(options: FeedOptions): GaugeFeed<PegelonlineGauge> {
  const fetchJson = createFeedClient('PEGELONLINE', options);

  const fetchGauges = cacheGaugeData(async path => {
    const parameters = { includeTimeseries: true, includeCurrentMeasurement: true, includeCharacteristicValues: true };
    const stations = await fetchJson(path, parameters, z.array(stationSchema));
    return stations.map(toGauge).filter(gauge => gauge !== null);
  });

  const fetchMeasurements = cacheGaugeData(uuid =>
    fetchJson(
      `stations/${encodeURIComponent(uuid)}/${WATER_LEVEL_SERIES}/measurements.json`,
      { start: HISTORY_PERIOD },
      z.array(measurementSchema),
    ),
  );

  return {
    listGauges: () => fetchGauges('stations.json'),
    listReadings: async ({ gaugeId, centimetresPerUnit }) =>
      (await fetchMeasurements(gaugeId)).flatMap(({ timestamp, value }) =>
        typeof value === 'number'
          ? { timeMs: Date.parse(timestamp), valueCm: Math.round(value * centimetresPerUnit) }
          : [],
      ),
    getName: async gauge => gauge.name,
  };
}
