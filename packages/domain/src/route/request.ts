import { z } from 'zod';

import { boatProfileSchema } from '../boat';
import { latLngSchema } from '../geo';
import { inputInstantSchema } from '../time';

export const MAX_VIA_COUNT = 10;
export const MAX_SNAP_DISTANCE_M = 2000;
export const ROUTE_TIMEOUT_SEC = 20;

export const routeRequestSchema = z.object({
  start: latLngSchema,
  end: latLngSchema,
  vias: z.array(latLngSchema).max(MAX_VIA_COUNT).default([]),
  boat: boatProfileSchema,
  /** Defaults to the time of the request. */
  departureAt: inputInstantSchema.optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;
