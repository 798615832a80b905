import { ApiError } from '@keelway/domain/api';
import { type LatLng, METERS_PER_KM, padBounds } from '@keelway/domain/geo';
import { formatInstant, instantSchema } from '@keelway/domain/time';
import { MAX_GAUGE_RADIUS_KM } from '@keelway/domain/waterLevel';
import { z } from 'zod';

import { createCachedLoader } from '../cachedLoader';
import { createFeedClient, type FeedOptions, type QueryParameters } from './feedClient';
import { type Gauge, GAUGE_CACHE_LIMITS, type GaugeFeed, HISTORY_PERIOD, type Reading } from './gaugeFeed';

const GAUGE_HEIGHT_PARAMETER = '00065';
const CENTIMETERS_PER_FOOT = 30.48;
const PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 10;
/** Positions in one cell share a request. */
const CELL_SIZE_DEG = 0.5;

const observationSchema = z.object({
  geometry: z.object({ coordinates: z.array(z.number()).min(2) }).nullish(),
  properties: z.object({
    time_series_id: z.string(),
    monitoring_location_id: z.string(),
    parameter_code: z.string(),
    time: instantSchema,
    unit_of_measure: z.string().nullable(),
    value: z.string().nullable(),
  }),
});
type Observation = z.infer<typeof observationSchema>;

const locationSchema = z.object({ properties: z.object({ monitoring_location_name: z.string().nullable() }) });
const linksSchema = z.array(z.object({ rel: z.string(), href: z.url() })).default([]);

type UsgsGauge = Gauge & { locationId: string };

/** Returns null unless the observation is a gauge height in feet with a value. */
function toReading({ properties }: Observation): Reading | null {
  const valueFt = properties.value?.trim() ? Number(properties.value) : NaN;
  if (
    properties.parameter_code !== GAUGE_HEIGHT_PARAMETER ||
    properties.unit_of_measure !== 'ft' ||
    !Number.isFinite(valueFt)
  ) {
    return null;
  }
  // Hundredths of a foot need one decimal of a centimetre.
  return { timeMs: Date.parse(properties.time), valueCm: Number((valueFt * CENTIMETERS_PER_FOOT).toFixed(1)) };
}

function toGauge(observation: Observation): UsgsGauge | null {
  const reading = toReading(observation);
  if (!reading || !observation.geometry) {
    return null;
  }
  const [lon, lat] = observation.geometry.coordinates;
  return {
    gaugeId: observation.properties.time_series_id,
    locationId: observation.properties.monitoring_location_id,
    name: null,
    waterwayName: null,
    position: { lat, lon },
    valueCm: reading.valueCm,
    datum: 'gaugeZero',
    measuredAt: formatInstant(reading.timeMs),
    highestNavigableCm: null,
    source: 'USGS',
  };
}

/** Returns the `bbox` parameter of the cell that contains `position`, padded by the largest search radius. */
function getCellBbox({ lat, lon }: LatLng): string {
  const south = Math.floor(lat / CELL_SIZE_DEG) * CELL_SIZE_DEG;
  const west = Math.floor(lon / CELL_SIZE_DEG) * CELL_SIZE_DEG;
  const cell = { south, west, north: south + CELL_SIZE_DEG, east: west + CELL_SIZE_DEG };
  const bounds = padBounds(cell, MAX_GAUGE_RADIUS_KM * METERS_PER_KM);
  return [bounds.west, bounds.south, bounds.east, bounds.north].map(degrees => degrees.toFixed(3)).join(',');
}

/** Reads the USGS Water Data OGC API v1 format. */
export function createUsgsFeed(options: FeedOptions): GaugeFeed<UsgsGauge> {
  const fetchJson = createFeedClient('USGS', options);

  async function fetchFeatures<Schema extends z.ZodType>(
    collection: string,
    filter: QueryParameters,
    featureSchema: Schema,
  ): Promise<z.output<Schema>[]> {
    const pageSchema = z.object({ features: z.array(featureSchema), links: linksSchema });
    const features: z.output<Schema>[] = [];
    let parameters: QueryParameters = { ...filter, f: 'json', limit: PAGE_SIZE };
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const page = await fetchJson(
        `collections/${collection}/items`,
        { ...parameters, api_key: options.apiKey },
        pageSchema,
      );
      features.push(...page.features);
      const nextLink = page.links.find(link => link.rel === 'next');
      if (!nextLink) {
        return features;
      }
      // Only the link's query is used, so requests and the API key go to the configured address alone.
      parameters = Object.fromEntries(new URL(nextLink.href).searchParams);
    }
    throw new ApiError('FEED_UNAVAILABLE', `The USGS feed sent more than ${MAX_PAGE_COUNT} pages of ${collection}`);
  }

  const fetchGauges = createCachedLoader(GAUGE_CACHE_LIMITS, async bbox => {
    const filter = { bbox, parameter_code: GAUGE_HEIGHT_PARAMETER };
    const observations = await fetchFeatures('latest-continuous', filter, observationSchema);
    return observations.map(toGauge).filter(gauge => gauge !== null);
  });

  const fetchReadings = createCachedLoader(GAUGE_CACHE_LIMITS, async seriesId => {
    const filter = { time_series_id: seriesId, time: HISTORY_PERIOD };
    const observations = await fetchFeatures('continuous', filter, observationSchema);
    return observations.map(toReading).filter(reading => reading !== null);
  });

  const fetchLocations = createCachedLoader(GAUGE_CACHE_LIMITS, id =>
    fetchFeatures('monitoring-locations', { id }, locationSchema),
  );

  return {
    listGauges: position => fetchGauges(getCellBbox(position)),
    listReadings: gauge => fetchReadings(gauge.gaugeId),
    getName: async gauge => (await fetchLocations(gauge.locationId)).at(0)?.properties.monitoring_location_name ?? null,
  };
}
