import { z } from 'zod';

export const BOAT_TYPES = ['motor', 'sail', 'row'] as const;
export type BoatType = (typeof BOAT_TYPES)[number];

export const BOAT_LIMITS = {
  maxLengthM: 60,
  maxBeamM: 60,
  maxDraftM: 5,
  maxAirDraftM: 30,
  minCruiseKmh: 1,
  maxCruiseKmh: 60,
  maxNameLength: 40,
} as const;

/** The part of a boat that routing depends on. */
export const boatProfileSchema = z.object({
  type: z.enum(BOAT_TYPES),
  lengthM: z.number().positive().max(BOAT_LIMITS.maxLengthM),
  beamM: z.number().positive().max(BOAT_LIMITS.maxBeamM),
  draftM: z.number().positive().max(BOAT_LIMITS.maxDraftM),
  airDraftM: z.number().positive().max(BOAT_LIMITS.maxAirDraftM),
  cruiseKmh: z.number().min(BOAT_LIMITS.minCruiseKmh).max(BOAT_LIMITS.maxCruiseKmh),
});
export type BoatProfile = z.infer<typeof boatProfileSchema>;

/** A boat that a user owns. */
export const boatSchema = boatProfileSchema.extend({
  id: z.string(),
  userId: z.string(),
  name: z.string().trim().min(1).max(BOAT_LIMITS.maxNameLength),
  isActive: z.boolean(),
  updatedAt: z.iso.datetime(),
});
export type Boat = z.infer<typeof boatSchema>;

/** The typical boats that a user without a boat of their own plans with. */
export const PRESET_BOATS: Record<BoatType, BoatProfile> = {
  motor: { type: 'motor', lengthM: 10, beamM: 3.4, draftM: 1, airDraftM: 2.8, cruiseKmh: 10 },
  sail: { type: 'sail', lengthM: 10.5, beamM: 3.4, draftM: 1.6, airDraftM: 15, cruiseKmh: 10 },
  row: { type: 'row', lengthM: 8, beamM: 1, draftM: 0.2, airDraftM: 0.9, cruiseKmh: 6 },
};
