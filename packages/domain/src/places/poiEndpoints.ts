import { z } from 'zod';

import type { Endpoint } from '../api';
import { boundsSchema, latLngSchema } from '../geo';
import { structureLimitsSchema } from '../navigability';
import { intervalSchema, utcOffsetPeriodsSchema } from '../time';
import { POI_TYPES, poiSchema } from './poi';

// The `pois` function answers three queries, told apart by `kind`. Clients call it through the endpoint of one query.
const FUNCTION_NAME = 'pois';

/** From this zoom on, an area query returns every POI individually. */
export const UNCLUSTERED_ZOOM = 16;
/** The longest side of an area query's bounds, in points at its zoom. */
export const MAX_AREA_SIZE_POINTS = 2048;
const MAX_CORRIDOR_RADIUS_M = 5000;
export const MAX_CORRIDOR_POI_COUNT = 5000;
export const MAX_ENCODED_GEOMETRY_LENGTH = 1_000_000;
const MAX_POI_ID_LENGTH = 200;

const poiTypesSchema = z
  .array(z.enum(POI_TYPES))
  .max(POI_TYPES.length)
  .default([...POI_TYPES]);

/** Several POIs that are too close to show individually, positioned at their centroid. */
const poiClusterSchema = latLngSchema.extend({
  id: z.string(),
  poiCount: z.number().int(),
  /** The lowest, narrowest and shortest structure among them; absent on a map of a whole region. */
  tightestLimits: z.array(structureLimitsSchema).optional(),
});

const areaPoisSchema = z.object({ pois: z.array(poiSchema), clusters: z.array(poiClusterSchema) });
export type AreaPois = z.infer<typeof areaPoisSchema>;

export const areaPoisEndpoint = {
  name: FUNCTION_NAME,
  requestSchema: z.object({
    kind: z.literal('area'),
    bounds: boundsSchema,
    zoom: z.number().int().min(0).max(UNCLUSTERED_ZOOM),
    types: poiTypesSchema,
  }),
  responseSchema: areaPoisSchema,
} satisfies Endpoint;

const poiScheduleSchema = z.object({
  /** Consecutive local days, from midnight to midnight; the first is the day of the request. */
  days: z.array(intervalSchema).min(1),
  openIntervals: z.array(intervalSchema),
  /** False when the hours have an open end or a condition, such as "on request". */
  isCertain: z.boolean(),
  utcOffsets: utcOffsetPeriodsSchema,
});
export type PoiSchedule = z.infer<typeof poiScheduleSchema>;

const poiDetailSchema = z.object({
  poi: poiSchema,
  waterwayName: z.string().nullable(),
  locality: z.string().nullable(),
  /** Null when the POI has no hours, or they do not parse. */
  schedule: poiScheduleSchema.nullable(),
});
export type PoiDetail = z.infer<typeof poiDetailSchema>;

export const poiDetailEndpoint = {
  name: FUNCTION_NAME,
  requestSchema: z.object({
    kind: z.literal('detail'),
    // Ids change when the network is rebuilt, and a device keeps them. So the type and position identify the POI,
    // and the id only tells POIs at one position apart.
    type: z.enum(POI_TYPES),
    position: latLngSchema,
    id: z.string().max(MAX_POI_ID_LENGTH),
  }),
  responseSchema: poiDetailSchema,
} satisfies Endpoint;

export const corridorPoiSchema = poiSchema.extend({
  /** Distance along the geometry to its point nearest the POI. */
  distanceKm: z.number(),
  /** Distance from that point to the POI. */
  offsetM: z.number(),
});
export type CorridorPoi = z.infer<typeof corridorPoiSchema>;

const corridorPoisSchema = z.object({
  /** In ascending order of `distanceKm`. */
  pois: z.array(corridorPoiSchema),
  /** The corridor has more than MAX_CORRIDOR_POI_COUNT POIs, and those farthest from the geometry are omitted. */
  isTruncated: z.boolean(),
});
export type CorridorPois = z.infer<typeof corridorPoisSchema>;

export const corridorPoisEndpoint = {
  name: FUNCTION_NAME,
  requestSchema: z.object({
    kind: z.literal('corridor'),
    encodedGeometry: z.string().min(1).max(MAX_ENCODED_GEOMETRY_LENGTH),
    radiusM: z.number().positive().max(MAX_CORRIDOR_RADIUS_M),
    types: poiTypesSchema,
  }),
  responseSchema: corridorPoisSchema,
} satisfies Endpoint;

/** The server's view of the function: any of the three queries. */
export const poisEndpoint = {
  name: FUNCTION_NAME,
  requestSchema: z.discriminatedUnion('kind', [
    areaPoisEndpoint.requestSchema,
    poiDetailEndpoint.requestSchema,
    corridorPoisEndpoint.requestSchema,
  ]),
  responseSchema: z.union([areaPoisSchema, poiDetailSchema, corridorPoisSchema]),
} satisfies Endpoint;
