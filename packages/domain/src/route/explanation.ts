import { z } from 'zod';

import { STRUCTURE_KINDS, warningSchema } from './findings';

export const MAX_LISTED_OBSTACLE_COUNT = 5;

/** Something on the direct way that would block the boat. */
const avoidedObstacleSchema = warningSchema
  .pick({ code: true, reason: true, name: true, position: true, required: true, available: true, noticeId: true })
  .extend({ structureKind: z.enum(STRUCTURE_KINDS).nullable() });
export type AvoidedObstacle = z.infer<typeof avoidedObstacleSchema>;

/** Compares the route with the direct way, which a very small boat would take with nothing closed. */
export const detourSchema = z.object({
  /** Negative when the detour is shorter but slower. */
  extraKm: z.number(),
  /** The difference in `durationMin`; null when either way has none. */
  extraMin: z.number().nullable(),
  /** The first few obstacles, closures before the others. Empty when only unknown heights are avoided. */
  obstacles: z.array(avoidedObstacleSchema).max(MAX_LISTED_OBSTACLE_COUNT),
  obstacleCount: z.number().int(),
  /** Overhead structures of unknown height that the route avoids. */
  unknownClearanceCount: z.number().int(),
});
export type Detour = z.infer<typeof detourSchema>;

/** The largest boat that passes this route, margins deducted; null for a dimension that already fits. */
export const passingDimensionsSchema = z.object({
  airDraftM: z.number().nullable(),
  draftM: z.number().nullable(),
  beamM: z.number().nullable(),
  lengthM: z.number().nullable(),
});
export type PassingDimensions = z.infer<typeof passingDimensionsSchema>;
