import { z } from 'zod';

import type { Endpoint } from '../api';
import { latLngSchema } from '../geo';
import { instantSchema, intervalSchema, utcOffsetPeriodsSchema } from '../time';
import { detourSchema, passingDimensionsSchema } from './explanation';
import { dataGapSchema, navigabilitySchema, STRUCTURE_KINDS, warningSchema } from './findings';
import { routeRequestSchema } from './request';

// Every `...Km` position is a distance along the geometry from its first point.

/** A period in which a notice stops this boat at a structure or on a segment. */
const closureSchema = intervalSchema.extend({ noticeId: z.string() });
export type Closure = z.infer<typeof closureSchema>;

/** The periods in which a notice lowers the clearance or sets an unknown limit, without stopping this boat. */
const restrictionsSchema = z.array(closureSchema);

/** A stretch of the route with uniform attributes. */
export const routeSegmentSchema = z.object({
  kind: z.enum(['waterway', 'openWater']),
  name: z.string().nullable(),
  startKm: z.number(),
  endKm: z.number(),
  /** Positive in the direction of travel. */
  flowKmh: z.number(),
  /** `typical` comes from the table of typical river flows, not from the map data. */
  flowSource: z.enum(['none', 'mapped', 'typical']),
  speedLimitKmh: z.number().nullable(),
  /** The lesser of cruise speed and speed limit, plus `flowKmh`. */
  effectiveSpeedKmh: z.number(),
  maxDraftM: z.number().nullable(),
  isTidal: z.boolean(),
  closures: z.array(closureSchema),
  restrictions: restrictionsSchema,
});
export type RouteSegment = z.infer<typeof routeSegmentSchema>;

export const routeStructureSchema = z.object({
  /** Identifies the structure in the network; a route that passes it twice lists it twice. */
  id: z.string(),
  kind: z.enum(STRUCTURE_KINDS),
  name: z.string().nullable(),
  position: latLngSchema,
  distanceKm: z.number(),
  segmentIndex: z.number().int(),
  /** How the boat gets through: beneath it, after it opens, or by locking. */
  passage: z.enum(['under', 'open', 'lock']),
  /** Whether the boat's dimensions fit. */
  fit: navigabilitySchema,
  isMovable: z.boolean(),
  /** The height as passed (an opened span's open height); null when unknown or unlimited. */
  clearanceM: z.number().nullable(),
  /** The height of a movable span while closed. */
  closedClearanceM: z.number().nullable(),
  widthM: z.number().nullable(),
  lengthM: z.number().nullable(),
  vhf: z.string().nullable(),
  /** Operating periods within `serviceWindow`; null when no hours are known or the structure need not operate. */
  serviceIntervals: z.array(intervalSchema).nullable(),
  /** The part of `scheduleWindow` that `serviceIntervals` cover: all of it, except on a trip of several weeks. */
  serviceWindow: intervalSchema.nullable(),
  closures: z.array(closureSchema),
  restrictions: restrictionsSchema,
});
export type RouteStructure = z.infer<typeof routeStructureSchema>;

export const MANEUVER_TYPES = [
  'depart',
  'continue',
  'keepLeft',
  'keepRight',
  'turnLeft',
  'turnRight',
  'turnAround',
  'steerCourse',
  'reachVia',
  'arrive',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const maneuverSchema = z.object({
  type: z.enum(MANEUVER_TYPES),
  position: latLngSchema,
  distanceKm: z.number(),
  /** Distance to the next manoeuvre. */
  lengthKm: z.number(),
  /** True course after the manoeuvre. */
  courseDeg: z.number(),
  /** The waterway after the manoeuvre. */
  name: z.string().nullable(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

/** The start, a via point or the destination. */
export const routeStopSchema = z.object({
  requested: latLngSchema,
  snapped: latLngSchema,
  /** Distance from `requested` to `snapped`; not part of the geometry, distance or duration. */
  gapM: z.number(),
  distanceKm: z.number(),
  waterwayName: z.string().nullable(),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

export const routeResponseSchema = z.object({
  /** Encoded polyline, precision 5. */
  encodedGeometry: z.string(),
  distanceKm: z.number(),
  /** Length over effective speed, plus 20 minutes a lock; null when an effective speed is 0 or less. */
  durationMin: z.number().nullable(),
  lockCount: z.number().int(),
  openingCount: z.number().int(),
  waitMin: z.number(),
  departureAt: instantSchema,
  departureUtcOffsetMin: z.number(),
  /** Departure plus duration plus waits; null without a duration. */
  arrivalAt: instantSchema.nullable(),
  arrivalUtcOffsetMin: z.number(),
  minClearanceM: z.number().nullable(),
  navigability: navigabilitySchema,
  warnings: z.array(warningSchema),
  dataGaps: z.array(dataGapSchema),
  stops: z.array(routeStopSchema).min(2),
  segments: z.array(routeSegmentSchema),
  structures: z.array(routeStructureSchema),
  maneuvers: z.array(maneuverSchema),
  /** The period that `closures`, `restrictions` and `timeZones` cover. */
  scheduleWindow: intervalSchema,
  /** The departures for which the closures that this route goes round still apply. */
  departureWindow: intervalSchema,
  /** The time zones that the route passes, in order; each holds from its `startKm`. */
  timeZones: z.array(z.object({ startKm: z.number(), utcOffsets: utcOffsetPeriodsSchema })).min(1),
  /** Null when the route is the direct way. */
  detour: detourSchema.nullable(),
  /** Null unless the route is blocked, and only by the boat's size. */
  passingDimensions: passingDimensionsSchema.nullable(),
  isSampleData: z.boolean(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

export const routeEndpoint = {
  name: 'route',
  requestSchema: routeRequestSchema,
  responseSchema: routeResponseSchema,
} satisfies Endpoint;
