import type { LatLng } from '@keelway/domain/geo';
import { MS_PER_MINUTE } from '@keelway/domain/time';
import type { WaterLevel } from '@keelway/domain/waterLevel';

/** The period of readings that a trend is computed from, as an ISO 8601 duration. */
export const HISTORY_PERIOD = 'PT6H';
export const GAUGE_CACHE_LIMITS = { ttlMs: 5 * MS_PER_MINUTE, maxEntryCount: 500 };

/** A gauge with its latest reading. */
export type Gauge = Omit<WaterLevel, 'distanceKm' | 'trend'>;

export interface Reading {
  timeMs: number;
  valueCm: number;
}

/** `FeedGauge` adds what the feed needs to read a gauge's details. */
export interface GaugeFeed<FeedGauge extends Gauge> {
  /** Returns at least the gauges within `MAX_GAUGE_RADIUS_KM` of `position`. */
  listGauges: (position: LatLng) => Promise<FeedGauge[]>;
  /** Returns the readings of the last `HISTORY_PERIOD`, in any order. */
  listReadings: (gauge: FeedGauge) => Promise<Reading[]>;
  getName: (gauge: FeedGauge) => Promise<string | null>;
}
