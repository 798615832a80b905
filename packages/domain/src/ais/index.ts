import { z } from 'zod';

import type { Endpoint } from '../api';
import { type Bounds, boundsSchema, latLngSchema } from '../geo';
import { instantSchema, MS_PER_MINUTE, MS_PER_SECOND } from '../time';

export const AIS_POLL_INTERVAL_MS = 15 * MS_PER_SECOND;
const MAX_AIS_SPAN_DEG = 2;
export const MAX_AIS_TARGET_COUNT = 100;
const STALE_AGE_MS = 3 * MS_PER_MINUTE;
const EXPIRED_AGE_MS = 10 * MS_PER_MINUTE;

/** A vessel's last position report. Null stands for a value that the vessel reports as not available. */
export const aisTargetSchema = latLngSchema.extend({
  mmsi: z.string().length(9),
  name: z.string().nullable(),
  sogKn: z.number().nullable(),
  cogDeg: z.number().nullable(),
  headingDeg: z.number().nullable(),
  receivedAt: instantSchema,
});
export type AisTarget = z.infer<typeof aisTargetSchema>;

export function isWithinAisSpan({ west, south, east, north }: Bounds): boolean {
  return east - west <= MAX_AIS_SPAN_DEG && north - south <= MAX_AIS_SPAN_DEG;
}

export const aisEndpoint = {
  name: 'ais',
  requestSchema: z.object({
    bounds: boundsSchema.refine(isWithinAisSpan, { error: `must span at most ${MAX_AIS_SPAN_DEG} degrees each way` }),
  }),
  /** `targets` holds the `MAX_AIS_TARGET_COUNT` of `totalCount` that are nearest to the centre of the bounds. */
  responseSchema: z.object({ targets: z.array(aisTargetSchema), totalCount: z.number().int() }),
} satisfies Endpoint;

type AisFreshness = 'fresh' | 'stale' | 'expired';

export function getAisFreshness(target: Pick<AisTarget, 'receivedAt'>, nowMs: number): AisFreshness {
  const ageMs = nowMs - Date.parse(target.receivedAt);
  if (ageMs > EXPIRED_AGE_MS) {
    return 'expired';
  }
  return ageMs > STALE_AGE_MS ? 'stale' : 'fresh';
}
