import { boatProfileSchema } from '@keelway/domain/boat';
import { z } from 'zod';

/** The part of a trip that no recalculation changes. */
export const tripPlanSchema = z.object({
  boat: boatProfileSchema,
  destinationName: z.string(),
  /** The saved route whose offline pack the map draws, if the device has one. */
  savedRouteId: z.string().optional(),
});
export type TripPlan = z.infer<typeof tripPlanSchema>;
