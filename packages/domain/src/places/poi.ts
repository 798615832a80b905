import { z } from 'zod';

import { latLngSchema } from '../geo';
import { structureLimitsSchema } from '../navigability';

export const POI_TYPES = ['marina', 'anchorage', 'berth', 'lock', 'bridge', 'ramp', 'water', 'fuel', 'gauge'] as const;
export type PoiType = (typeof POI_TYPES)[number];

export function isPoiType(kind: string): kind is PoiType {
  return POI_TYPES.some(type => type === kind);
}

/** A point of interest. An absent field is unknown. */
export const poiSchema = latLngSchema.extend({
  /** Unique in the network. A lock or bridge has the id that it has in a route's `structures`. */
  id: z.string(),
  type: z.enum(POI_TYPES),
  name: z.string().nullable(),
  /** The spans of a bridge or the chamber of a lock, as routing judges them. */
  limits: structureLimitsSchema.optional(),
  /** The `opening_hours` text as tagged. */
  hours: z.string().optional(),
  /** Channels, separated by semicolons. */
  vhf: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
  /** The fuels on sale, as the suffixes of the `fuel:*` tags, such as `diesel` or `octane_95`. */
  fuels: z.array(z.string()).optional(),
});
export type Poi = z.infer<typeof poiSchema>;
