import { z } from 'zod';

import { latLngSchema } from '../geo';

export const STRUCTURE_KINDS = ['lock', 'bridge', 'cable', 'tunnel'] as const;
export type StructureKind = (typeof STRUCTURE_KINDS)[number];

const WARNING_CODES = ['CLEARANCE', 'DRAFT', 'BEAM', 'CURRENT', 'TIDE', 'CLOSED', 'NIGHT'] as const;

/** Refines a warning's code; the app picks its translated text by this value. */
export const WARNING_REASONS = [
  'height', // CLEARANCE
  'depth', // DRAFT
  'width', // BEAM
  'length', // BEAM
  'slowHeadway', // CURRENT: effective speed in (0, 2] km/h
  'noHeadway', // CURRENT: effective speed <= 0
  'tidalWater', // TIDE
  'noAccess', // CLOSED: not permitted for this boat type
  'notice', // CLOSED: a published notice
  'noService', // CLOSED: no service within 72 hours of arrival
  'darkArrival', // NIGHT
  'darkUnderway', // NIGHT
] as const;
export type WarningReason = (typeof WARNING_REASONS)[number];

/** Where a warning or data gap applies. At a structure, `startKm` equals `endKm`. */
const findingLocationSchema = z.object({
  segmentIndex: z.number().int(),
  /** Index into the response's `structures`; null for a stretch of water. */
  structureIndex: z.number().int().nullable(),
  startKm: z.number(),
  endKm: z.number(),
  position: latLngSchema,
  /** Name of the structure or waterway. */
  name: z.string().nullable(),
});

export const warningSchema = findingLocationSchema.extend({
  code: z.enum(WARNING_CODES),
  reason: z.enum(WARNING_REASONS),
  /** English text for API users. */
  message: z.string(),
  isBlocking: z.boolean(),
  /** What the boat needs, margin included, in metres; for CURRENT, the opposing flow in km/h. */
  required: z.number().nullable(),
  /** What the waterway offers, in metres; for CURRENT, the speed through the water in km/h. */
  available: z.number().nullable(),
  /** The published notice that causes this warning. */
  noticeId: z.string().nullable(),
});
export type Warning = z.infer<typeof warningSchema>;

export const DATA_GAP_KINDS = [
  'clearance',
  'lockSize',
  'depth',
  'openWaterDepth',
  'access',
  'hours',
  'noticeLimit',
  'noticesUnavailable', // The published notices could not be read; covers the whole route.
  'stageClosures', // Added on the phone: day stages move the trip into other closures or past `scheduleWindow`.
] as const;
export type DataGapKind = (typeof DATA_GAP_KINDS)[number];

export const dataGapSchema = findingLocationSchema.extend({
  kind: z.enum(DATA_GAP_KINDS),
  noticeId: z.string().nullable(),
});
export type DataGap = z.infer<typeof dataGapSchema>;

export const navigabilitySchema = z.enum(['passable', 'unverified', 'blocked']);
export type Navigability = z.infer<typeof navigabilitySchema>;
