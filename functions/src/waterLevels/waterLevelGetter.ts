import { getDistanceM, type LatLng, METERS_PER_KM } from '@keelway/domain/geo';
import { MS_PER_DAY } from '@keelway/domain/time';
import { isReadingOutdated, type WaterLevel, waterLevelSchema } from '@keelway/domain/waterLevel';

import type { Dependencies } from '../dependencies';
import { catchFeedFailure } from '../feeds/feedClient';
import type { Gauge, GaugeFeed } from '../feeds/gaugeFeed';
import { createPegelonlineFeed } from '../feeds/pegelonline';
import { createUsgsFeed } from '../feeds/usgs';
import { computeTrend } from './trend';

const MAX_LEVEL_COUNT = 3;
/** A gauge that has been silent for longer counts as discontinued. */
const MAX_READING_AGE_MS = 30 * MS_PER_DAY;
/** USGS serves positions west of this meridian, and PEGELONLINE those east of it. */
const MID_ATLANTIC_LON = -30;

/** Returns the nearest gauges within `radiusKm`, or throws FEED_UNAVAILABLE. */
type GetWaterLevels = (position: LatLng, radiusKm: number) => Promise<WaterLevel[]>;

async function findWaterLevels<FeedGauge extends Gauge>(
  feed: GaugeFeed<FeedGauge>,
  position: LatLng,
  radiusKm: number,
  nowMs: number,
): Promise<WaterLevel[]> {
  const nearestGauges = (await feed.listGauges(position))
    .map(gauge => ({ gauge, distanceKm: getDistanceM(position, gauge.position) / METERS_PER_KM }))
    .filter(
      ({ gauge, distanceKm }) => distanceKm <= radiusKm && nowMs - Date.parse(gauge.measuredAt) <= MAX_READING_AGE_MS,
    )
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MAX_LEVEL_COUNT);

  return Promise.all(
    nearestGauges.map(async ({ gauge, distanceKm }) => {
      const [name, history] = await Promise.all([
        catchFeedFailure(feed.getName(gauge)),
        isReadingOutdated(gauge.measuredAt, nowMs) ? null : catchFeedFailure(feed.listReadings(gauge)),
      ]);
      const trend = history && computeTrend({ timeMs: Date.parse(gauge.measuredAt), valueCm: gauge.valueCm }, history);
      // Parsing drops the fields that only the feed needs.
      return waterLevelSchema.parse({ ...gauge, name, distanceKm, trend });
    }),
  );
}

/** Creates a getter with its own cache, so create it once per instance. */
export function createWaterLevelGetter({
  getSetting,
  getNowMs,
}: Pick<Dependencies, 'getSetting' | 'getNowMs'>): GetWaterLevels {
  const pegelonline = createPegelonlineFeed({ baseUrl: getSetting('PEGELONLINE_BASE_URL'), getNowMs });
  const usgs = createUsgsFeed({ baseUrl: getSetting('USGS_BASE_URL'), apiKey: getSetting('USGS_API_KEY'), getNowMs });

  return (position, radiusKm) =>
    position.lon < MID_ATLANTIC_LON
      ? findWaterLevels(usgs, position, radiusKm, getNowMs())
      : findWaterLevels(pegelonline, position, radiusKm, getNowMs());
}
