import { z } from 'zod';

import type { Endpoint } from '../api';
import { latLngSchema } from '../geo';
import { instantSchema, MS_PER_HOUR } from '../time';

export const MAX_GAUGE_RADIUS_KM = 50;
/** A dead gauge keeps its last value; a reading older than this is marked as outdated. */
const OUTDATED_READING_AGE_MS = 3 * MS_PER_HOUR;

export const waterLevelSchema = z.object({
  gaugeId: z.string(),
  name: z.string().nullable(),
  waterwayName: z.string().nullable(),
  position: latLngSchema,
  distanceKm: z.number(),
  /** A level above `datum`, not a depth; it can be negative. */
  valueCm: z.number(),
  datum: z.enum(['gaugeZero', 'seaLevel']),
  /** Null when the recent readings are missing. */
  trend: z.enum(['rising', 'falling', 'steady']).nullable(),
  measuredAt: instantSchema,
  highestNavigableCm: z.number().nullable(),
  source: z.enum(['PEGELONLINE', 'USGS']),
});
export type WaterLevel = z.infer<typeof waterLevelSchema>;

/** Returns the nearest gauges within `radiusKm`, nearest first. */
export const waterLevelsEndpoint = {
  name: 'waterLevels',
  requestSchema: z.object({ position: latLngSchema, radiusKm: z.number().positive().max(MAX_GAUGE_RADIUS_KM) }),
  responseSchema: z.object({ levels: z.array(waterLevelSchema) }),
} satisfies Endpoint;

export function isReadingOutdated(measuredAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(measuredAt) > OUTDATED_READING_AGE_MS;
}
