import { z } from 'zod';

import { latLngSchema } from '../geo';

/** One position report of the device. */
export const locationFixSchema = z.object({
  position: latLngSchema,
  /** Radius of the horizontal uncertainty. */
  accuracyM: z.number(),
  /** Course over ground, clockwise from true north; null when unknown or stationary. */
  headingDeg: z.number().nullable(),
  /** Speed over ground; null when unknown. */
  speedKmh: z.number().nullable(),
  timestampMs: z.number(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;
