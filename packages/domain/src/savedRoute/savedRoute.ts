import { z } from 'zod';

import type { Endpoint } from '../api';
import { boatProfileSchema, boatSchema } from '../boat';
import { documentIdSchema } from '../storage';
import { instantSchema } from '../time';
import { routeContentSchema } from './content';
import { routeSummarySchema } from './summary';

export const MAX_ROUTE_NAME_LENGTH = 60;

export const routeNameSchema = z.string().trim().min(1).max(MAX_ROUTE_NAME_LENGTH);

const plannedBoatFields = {
  /** Null for a preset boat. */
  boatId: documentIdSchema.nullable(),
  /** The boat's name when the route was saved; null for a preset boat. */
  boatName: boatSchema.shape.name.nullable(),
  /** The dimensions that the route was planned with, which its verdict applies to. */
  boatProfile: boatProfileSchema,
};

/** A saved route as the list shows it. Its geometry, warnings and structures are in its `RouteContent`. */
export const savedRouteSchema = routeSummarySchema.extend({
  id: z.string(),
  userId: z.string(),
  name: routeNameSchema,
  ...plannedBoatFields,
  /** Set only by `createOfflinePack`. */
  offline: z.boolean(),
  createdAt: instantSchema,
  /** The number of documents that hold the encoded content; their ids count from 0. */
  chunkCount: z.number().int().positive(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export const saveRouteEndpoint = {
  name: 'saveRoute',
  requestSchema: z.object({
    /** Chosen by the client, so that a retried request saves one route. */
    id: documentIdSchema,
    name: routeNameSchema,
    ...plannedBoatFields,
    content: routeContentSchema,
    /** A saved route that is deleted in the same transaction, and whose slot the new route takes. */
    replacedRouteId: documentIdSchema.optional(),
  }),
  responseSchema: z.object({ route: savedRouteSchema }),
} satisfies Endpoint;
