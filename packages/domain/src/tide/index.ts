import { z } from 'zod';

import type { Endpoint } from '../api';
import { latLngSchema } from '../geo';
import { utcOffsetPeriodsSchema } from '../time';

export const MAX_TIDE_STATION_DISTANCE_KM = 50;

const tideSampleSchema = z.object({ timeMs: z.number(), heightM: z.number() });
export type TideSample = z.infer<typeof tideSampleSchema>;

const tideExtremeSchema = tideSampleSchema.extend({ type: z.enum(['high', 'low']) });
export type TideExtreme = z.infer<typeof tideExtremeSchema>;

/** Astronomical predictions for several days from the request, so that a cached copy stays useful. */
export const tidePredictionSchema = z.object({
  station: z.object({
    name: z.string(),
    /** The bay or town of the station; some station names are only codes. */
    area: z.string().nullable(),
    position: latLngSchema,
    distanceKm: z.number(),
    /** The abbreviation of the level that heights refer to, such as LAT, MLLW or MSL. */
    datum: z.string(),
    attribution: z.string(),
    utcOffsets: utcOffsetPeriodsSchema,
  }),
  extremes: z.array(tideExtremeSchema),
  curve: z.array(tideSampleSchema),
});
export type TidePrediction = z.infer<typeof tidePredictionSchema>;

export const tidesEndpoint = {
  name: 'tides',
  requestSchema: z.object({ position: latLngSchema }),
  /** `prediction` is null without a station within `MAX_TIDE_STATION_DISTANCE_KM`. */
  responseSchema: z.object({ prediction: tidePredictionSchema.nullable() }),
} satisfies Endpoint;

interface TideState {
  heightM: number;
  isRising: boolean;
}

/** Interpolates the curve at `timeMs`; null outside the predicted period. */
export function getTideState({ curve, extremes }: TidePrediction, timeMs: number): TideState | null {
  const nextIndex = curve.findIndex(sample => sample.timeMs > timeMs);
  if (nextIndex < 1) {
    return null;
  }
  const previous = curve[nextIndex - 1];
  const next = curve[nextIndex];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const nextExtreme = extremes.find(extreme => extreme.timeMs > timeMs);
  return {
    heightM: previous.heightM + (next.heightM - previous.heightM) * fraction,
    isRising: nextExtreme ? nextExtreme.type === 'high' : next.heightM > previous.heightM,
  };
}
