import { z } from 'zod';

import { boatProfileSchema } from '../boat';
import { latLngSchema } from '../geo';
import { instantSchema } from '../time';

export const MAX_VIA_COUNT = 10;
export const MAX_SNAP_DISTANCE_M = 2000;
export const ROUTE_TIMEOUT_SEC = 20;

/** ISO 8601 allows a time without seconds. */
const departureSchema = z.union([instantSchema, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })], {
  error: 'expected an ISO 8601 date and time with Z or an offset, such as 2027-06-15T09:00+02:00',
});

export const routeRequestSchema = z.object({
  start: latLngSchema,
  end: latLngSchema,
  vias: z.array(latLngSchema).max(MAX_VIA_COUNT).default([]),
  boat: boatProfileSchema,
  /** Defaults to the time of the request. */
  departureAt: departureSchema.optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;
